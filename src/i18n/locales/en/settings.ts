export const settings = {
  title: 'Settings',
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark', system: 'System' },
  pureBlack: 'Pure black',
  pureBlackUnavailable: 'For the dark theme',
  wallpaperColors: 'Wallpaper colours',
  language: 'Language',
  systemLanguage: 'System',
  restartTitle: 'Restart Fivebar to finish',
  restartMessage:
    'This language is written in the other direction. Close the app fully and open it again to switch the layout.',
  counting: 'Counting',
  haptics: 'Haptics',
  dayStart: 'Day starts at',
  dayStartMessage:
    'Up late? Anything counted earlier than this belongs to the day before. Past entries keep their day.',
  midnight: 'Midnight',
  data: 'Your data',
  archive: 'Archive',
  export: 'Export',
  import: 'Import',
  support: 'Support',
  feedback: {
    title: 'Send feedback',
    subject: 'Fivebar {{version}} feedback',
    noMailAppTitle: 'No mail app found',
    noMailAppMessage:
      'Write to us from anywhere, and mention version {{version}}.',
  },
  about: {
    title: 'About and privacy',
    version: 'Version {{version}}',
    tagline: 'Count anything with one tap.',
    privacy: 'Privacy',
    storageTitle: 'Everything stays on your phone',
    storageMessage:
      'There is no account and no cloud. Reminders work without a connection.',
    trackingTitle: 'No tracking',
    trackingMessage:
      'Fivebar collects nothing about you. The only ad is our own, and your app store handles the purchase.',
    backupTitle: 'Backups are in your hands',
    backupMessage:
      'Your counters are not part of your phone’s backup, and uninstalling erases them. Export, in Pro, saves a copy.',
    credits: 'Made with',
    fontTitle: 'Inter typeface',
    fontLicense: 'SIL Open Font License',
    iconsTitle: 'Lucide icons',
    iconsLicense: 'ISC License',
  },
};
