export const backup = {
  counts: {
    counters: 'Counters',
    entries: 'Entries',
    categories: 'Categories',
    reminders: 'Reminders',
  },
  counterCount_one: '{{count, number}} counter',
  counterCount_other: '{{count, number}} counters',
  entryCount_one: '{{count, number}} entry',
  entryCount_other: '{{count, number}} entries',
  export: {
    title: 'Export',
    contents: 'On this phone',
    progress: 'Exporting…',
    backup: {
      title: 'Backup',
      message:
        'Everything in one file, to restore here or on a new phone. Keep it somewhere other than this phone.',
      action: 'Export backup',
      success: 'Backup exported',
    },
    spreadsheet: {
      title: 'Spreadsheet',
      message:
        'Every entry as a CSV file for Excel, Numbers or Google Sheets. It can’t be imported again.',
      action: 'Export for spreadsheets',
      success: 'Spreadsheet exported',
    },
    failed: 'Couldn’t export',
    problems: {
      writeFailed: 'Check your phone’s free space and try again.',
      tooLarge:
        'The backup would be over 1 GB, more than Fivebar can import. Export for spreadsheets to keep your history, then delete a counter you no longer need.',
    },
  },
  import: {
    title: 'Import',
    heading: 'Bring in your counters',
    message: 'Nothing changes until you’ve seen what’s in the file.',
    sources: 'What you can import',
    sourceTitle: 'Fivebar backup',
    sourceHint: 'The .json file from Export',
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    readProgress: 'Reading the file…',
    applyProgress: 'Importing…',
    failedTitle: 'Couldn’t import',
    failedMessage:
      'Nothing has changed. Check your phone’s free space and try again.',
  },
  summary: {
    exportTime: 'Exported {{day}} at {{time}}',
    history: 'History',
    dayRange: '{{firstDay}} – {{lastDay}}',
    archived: 'Archived',
    showMore_one: 'Show {{count, number}} more',
    showMore_other: 'Show {{count, number}} more',
    emptyTitle: 'This file has no counters',
    choices: 'Two ways to import it',
    merge: 'Merge',
    mergeMessage:
      'Adds the file to what’s on this phone and keeps the newer edits. Anything you deleted that is still in the file comes back.',
    replace: 'Replace all',
    replaceMessage:
      'Erases what’s on this phone and restores the backup, settings included.',
  },
  confirm: {
    title: 'Replace everything on this phone?',
    action: 'Replace',
    message:
      'Your counters, categories, reminders and settings will be as they are in the backup. No entries will be lost.',
    lossMessage:
      'You will lose what isn’t in the backup: {{items}}. Categories, reminders and settings are replaced too. This can’t be undone.',
  },
  result: {
    replace: { title: 'Backup restored', message: 'You now have {{items}}.' },
    merge: { title: 'Import complete', message: 'Added {{items}}.' },
    nothingAdded: 'There were no counters or entries to add.',
    showCounters: 'Show my counters',
  },
  problemTitles: {
    notRecognized: 'File not recognised',
    newerVersion: 'Update Fivebar',
    tooLarge: 'File too large',
    readFailed: 'Couldn’t read the file',
  },
  problems: {
    emptyFile: 'The file is empty.',
    unknownFormat:
      'It isn’t a Fivebar backup, or an export from BetterCounter or Loop.',
    invalidEncoding:
      'It isn’t text that Fivebar can read. If you edited it, save it again as UTF-8.',
    invalidJson: 'The file is damaged: it isn’t valid JSON.',
    truncatedFile: 'The file is incomplete. Download or copy it again.',
    invalidField: 'The value of {{path}} is missing or invalid.',
    duplicateId: 'Two of its records have the same id.',
    missingCounter:
      'It has entries or reminders for a counter that isn’t in the file.',
    spreadsheetExport:
      'This is a spreadsheet export, not a backup. Choose the file that ends in .json.',
    newerVersion:
      'This backup was made by a newer version. Update the app, then import it again.',
    fileTooLarge: 'Fivebar imports backups of up to 1 GB.',
    recordTooLarge: 'One of its records is over the limit of 4 MB.',
    peerFileTooLarge: 'A file from another app can be up to 50 MB, unpacked.',
    invalidZip: 'The zip file is damaged. Download or export it again.',
    invalidBetterCounterRow:
      'Row {{rowNumber, number}} isn’t a name followed by times, as BetterCounter writes it.',
    reformattedTimestamps:
      'A spreadsheet has changed its times. Export from BetterCounter again, and import that file without opening it.',
    invalidLoopRow:
      'Row {{rowNumber, number}} of {{path}} isn’t as Loop writes it. Export from Loop again, and import the zip file as it is.',
    readFailed:
      'Check that the file has finished downloading and that your phone has free space.',
  },
};
