export const reminders = {
  title: 'Reminders',
  add: 'Add reminder',
  defaultMessage: 'Time to count {{name}}',
  row: {
    name: 'Reminder at {{time}}',
    switchName: 'Reminder at {{time}}, {{schedule}}',
    everyDay: 'Every day',
    scheduleWithNext: '{{schedule}}\n{{next}}',
    done: 'Done',
    unallocated:
      '{{schedule}}\nYour phone can’t hold more reminders. Turn another one off.',
    failed:
      '{{schedule}}\nCouldn’t be scheduled. Turn it off and on to try again.',
  },
  next: {
    today: 'Next: today',
    tomorrow: 'Next: tomorrow',
    onDay: 'Next: {{day}}',
    none: 'Choose the days below',
  },
  interval_one: 'Every {{count, number}} day',
  interval_other: 'Every {{count, number}} days',
  kinds: { once: 'Once', daily: 'Daily', weekly: 'Weekly', custom: 'Custom' },
  editor: {
    newTitle: 'New reminder',
    editTitle: 'Edit reminder',
    time: 'Time',
    repeat: 'Repeat',
    date: 'Date',
    startDate: 'Starting',
    weekdays: 'Days of the week',
    decreaseInterval: 'Fewer days between reminders',
    increaseInterval: 'More days between reminders',
    message: 'Message (optional)',
    inexactDelivery:
      'To save battery, your phone may show a reminder up to an hour late, or later with battery saver on.',
    save: 'Save reminder',
    delete: 'Delete reminder',
    deleteQuestion: 'Delete this reminder?',
  },
  errors: {
    pastTime: 'Choose a time in the future',
    weekdaysRequired: 'Choose at least one day',
    messageTooLong: 'Use 500 characters or fewer',
  },
  outcome: {
    permissionDenied:
      'This reminder is off. Allow notifications, then turn it on.',
    scheduleFailed: 'Couldn’t schedule this reminder, so it’s saved but off.',
  },
  permission: {
    title: 'Notifications are off',
    message: 'Allow them so that Fivebar can remind you.',
    openSettings: 'Open settings',
    allow: 'Allow notifications',
  },
  notCounted: {
    locked: 'Not counted: this counter is locked.',
    atMax: 'Not counted: this counter is already at its maximum.',
    counterNotFound: 'Not counted: that counter has been deleted.',
    writeFailed:
      'Not counted: it couldn’t be saved. Tap to open Fivebar and try again.',
  },
};
