/** Every `value` includes the counter's unit. */
export const detail = {
  fullScreen: 'Full screen',
  tapAnywhere: 'Tap anywhere to count',
  moreActions: 'More actions',
  undone: 'Last entry undone',
  lock: {
    lock: 'Lock',
    lockHint: 'Prevents changes by accident',
    unlock: 'Unlock',
    notice: 'This counter is locked',
    unlockFirst: 'Unlock the counter first',
  },
  reset: {
    action: 'Reset to start value',
    title: 'Reset to {{value}}?',
    hint: 'Keeps its history',
    message: 'Your history and your streak stay as they are.',
    messageWithGoal:
      'Your history, your streak and your progress towards the goal stay as they are.',
    confirm: 'Reset',
    done: 'Reset to {{value}}',
  },
  archive: {
    action: 'Archive',
    hint: 'Hides it and pauses its reminders',
    done: '“{{name}}” is now in Settings, under Archive',
  },
  longestStreak: {
    day_one: 'Longest {{count, number}} day',
    day_other: 'Longest {{count, number}} days',
    week_one: 'Longest {{count, number}} week',
    week_other: 'Longest {{count, number}} weeks',
    month_one: 'Longest {{count, number}} month',
    month_other: 'Longest {{count, number}} months',
  },
  /** The label under today's dot: about 5 characters fit. */
  todayLabel: 'Today',
  /** Read by screen readers. `period` is a date, `weekOf` or a month. */
  dot: {
    weekOf: 'Week of {{day}}',
    hint: 'Adds an entry',
    withoutGoal: {
      met: '{{period}}, counted',
      missed: '{{period}}, not counted',
      open: '{{period}}, not counted yet',
    },
    withGoal: {
      met: '{{period}}, goal met',
      missed: '{{period}}, goal missed',
      open: '{{period}}, in progress',
    },
    exceeded: '{{period}}, over the limit',
    untracked: '{{period}}, before you started',
  },
  setValue: {
    title: 'Set value',
    label: 'New value',
    range: 'From {{min}} to {{max}}',
    atLeast: '{{min}} or more',
    atMost: '{{max}} or less',
    done: 'Set to {{value}}',
  },
  addEntry: {
    title: 'Add entry',
    amount: 'Amount',
    amountHint: 'A negative amount subtracts',
    when: 'When',
    now: 'Now',
    earlier: 'Earlier',
    justNow: 'Just now',
    day: 'Day',
    time: 'Time',
    dayAndTime: '{{day}} at {{time}}',
    afterMidnight:
      'Your day starts at {{dayStart}}, so this is {{time}} in the early hours of {{calendarDay}}.',
    save: 'Save entry',
    done: 'Entry added',
  },
};
