export const errors = {
  writeFailed: 'Couldn’t save. Check your phone’s free space and try again.',
  rejection: {
    locked: 'Locked',
    atMin: 'Already at the minimum of {{bound}}',
    atMax: 'Already at the maximum of {{bound}}',
    belowMin: 'That would go below the minimum of {{bound}}',
    aboveMax: 'That would go above the maximum of {{bound}}',
    futureEntry: 'That time is still in the future',
    pastReminder: 'That time has already passed',
    nothingToUndo: 'Nothing to undo today',
    counterNotFound: 'This counter has been deleted',
  },
  field: {
    nameRequired: 'Enter a name',
    counterNameTooLong: 'Use 40 characters or fewer',
    categoryNameTooLong: 'Use 30 characters or fewer',
    suffixTooLong: 'Use 10 characters or fewer',
    amountRequired: 'Enter a number',
    notANumber: 'This isn’t a number',
    tooManyDecimals: 'Use at most 2 decimals',
    tooLarge: 'Use at most 9 digits before the decimals',
    notPositive: 'Must be more than 0',
    negative: 'Must be 0 or more',
    zero: 'Can’t be 0',
    negativeMin: 'Leave this empty to allow negative values',
    maxNotAboveMin: 'Must be more than the minimum',
    belowMin: 'Can’t be below the minimum',
    aboveMax: 'Can’t be above the maximum',
    minAboveValue: 'Can’t be above the current value',
    maxBelowValue: 'Can’t be below the current value',
  },
  openFailed: {
    title: 'Couldn’t open your counters',
    message:
      'Nothing has been erased. Check that your phone has free space, then try again.',
  },
  newerDatabase: {
    title: 'Update Fivebar',
    message:
      'Your counters were saved by a newer version. They are safe, and will open once you update.',
  },
  renderFailed: {
    title: 'Something went wrong',
    message: 'Everything you counted is saved.',
  },
};
