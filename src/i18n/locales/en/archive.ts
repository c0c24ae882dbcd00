export const archive = {
  title: 'Archive',
  emptyTitle: 'Nothing archived',
  emptyMessage:
    'Archive a counter from its menu to put it away and keep its history.',
  note: 'Archived counters keep their history. Their reminders are paused.',
  restore: 'Restore',
  restoreCounter: 'Restore {{name}}',
  deleteCounter: 'Delete {{name}}',
  restored: '“{{name}}” is back on your list',
  deleteTitle: 'Delete this counter and its history?',
  deleteMessage: '“{{name}}” and its reminders will be gone for good.',
  updatingHistory: 'Updating history',
};
