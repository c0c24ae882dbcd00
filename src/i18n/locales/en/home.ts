export const home = {
  title: 'Counters',
  settings: 'Settings',
  newCounter: 'New counter',
  createCounter: 'Create a counter',
  increase: 'Increase {{name}}',
  decrease: 'Decrease {{name}}',
  locked: 'Locked',
  reorderHint: 'Drag the handles to reorder',
  moved: 'Moved to position {{position}}',
  allCategories: 'All',
  addCategory: 'Add category',
  emptyTitle: 'No counters yet',
  emptyMessage: 'Count anything with one tap. Everything stays on your phone.',
  emptyCategoryTitle: 'Nothing in {{name}} yet',
  emptyCategoryMessage:
    'Create a counter here, or edit one and choose this category.',
  templatesLabel: 'Start with an idea',
  startWith: 'Start with {{name}}',
  /** A `name` has at most 40 characters, and a `unit` at most 10. */
  templates: {
    water: { name: 'Water', unit: 'glasses', summary: '8 glasses a day' },
    pushUps: { name: 'Push-ups', unit: 'reps', summary: '10 reps a tap' },
    coffee: { name: 'Coffee', unit: 'cups', summary: 'At most 2 cups a day' },
  },
};
