export const peers = {
  betterCounter: {
    title: 'BetterCounter',
    hint: 'The .csv file that it exports',
  },
  loop: {
    title: 'Loop Habit Tracker',
    hint: 'The .zip file from “Export as CSV”',
  },
  noticesTitle: 'Good to know',
  mergeMessage:
    'Adds these counters to yours, and never adds an entry twice. Anything you deleted that is still in the file comes back.',
  notices: {
    betterCounterOmissions: {
      title: 'Not carried over',
      message:
        'BetterCounter doesn’t export colours, goals or intervals. You can set them here afterwards.',
    },
    loopOmissions: {
      title: 'Not carried over',
      message:
        'Notes, questions, descriptions, skipped days, scores and reminders.',
    },
    nameShortened: {
      title: 'Long names are shortened',
      message: 'A name can have up to 40 characters.',
    },
    unitShortened: {
      title: 'Long units are shortened',
      message: 'A unit can have up to 10 characters.',
    },
    amountRounded: {
      title: 'Some amounts are rounded',
      message: 'An amount can have up to 2 decimals.',
    },
    goalOmitted: {
      title: 'Some targets are left out',
      message: 'They aren’t in the file, or aren’t daily, weekly or monthly.',
    },
  },
};
