export const categories = {
  title: 'Categories',
  category: 'Category',
  emptyTitle: 'No categories yet',
  emptyMessage:
    'Sort your counters into groups, such as Health or Hobbies, and see one at a time.',
  hint: 'Tap a category to rename it. Drag its handle to reorder.',
  counterCount_one: '{{count, number}} counter',
  counterCount_other: '{{count, number}} counters',
  noCounters: 'No counters',
  create: 'New category',
  rename: 'Rename category',
  name: 'Category name',
  namePlaceholder: 'Health',
  duplicateName: 'You already have a category with this name',
  deleteLabel: 'Delete {{name}}',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage: 'Its counters are kept, with no category.',
};
