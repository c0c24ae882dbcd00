import { buildCategory, buildCounter } from '../../../test/factories';
import { createTestStore } from '../../../test/testStore';
import {
  createCategory,
  deleteCategory,
  renameCategory,
  reorderCategories,
} from '../../state/categories';

const health = buildCategory({ name: 'Health', sortOrder: 0 });
const fitness = buildCategory({ name: 'Fitness', sortOrder: 1 });

describe('createCategory', () => {
  it('adds the category last, with its name trimmed', async () => {
    const { store } = await createTestStore({ categories: [health] });

    await createCategory(store, '  Books ');

    expect(store.getState().categories).toMatchObject([
      { name: 'Health' },
      { name: 'Books' },
    ]);
  });

  it('counts the length of a name in code points', async () => {
    const { store } = await createTestStore();
    const name = '👍'.repeat(30);

    await expect(createCategory(store, name)).resolves.toMatchObject({ name });
  });

  it('creates one category from two concurrent calls with one name', async () => {
    const { store } = await createTestStore();

    await Promise.allSettled([
      createCategory(store, 'Books'),
      createCategory(store, 'Books'),
    ]);

    expect(store.getState().categories).toHaveLength(1);
  });

  it('rejects a name that differs from another only in Unicode composition', async () => {
    const { store } = await createTestStore({
      categories: [buildCategory({ name: 'Caf\u00e9' })],
    });

    await expect(createCategory(store, 'Cafe\u0301')).rejects.toThrow(
      'duplicateName',
    );
  });
});

describe('renameCategory', () => {
  it('accepts a change of case in its own name', async () => {
    const { store } = await createTestStore({ categories: [health] });

    await renameCategory(store, health.id, 'HEALTH');

    expect(store.getState().categories).toMatchObject([{ name: 'HEALTH' }]);
  });

  it('rejects the name of another category', async () => {
    const { store } = await createTestStore({ categories: [health, fitness] });

    await expect(renameCategory(store, health.id, 'fitness')).rejects.toThrow(
      'duplicateName',
    );
  });

  it('sets updatedAt to the time of the edit', async () => {
    const { store, clock } = await createTestStore({ categories: [health] });

    await renameCategory(store, health.id, 'Body');

    const updatedAt = new Date(clock.getTimestamp()).toISOString();
    expect(store.getState().categories).toMatchObject([{ updatedAt }]);
  });
});

describe('deleteCategory', () => {
  it('leaves its counters uncategorised', async () => {
    const counter = buildCounter({ categoryId: health.id });
    const { store } = await createTestStore({
      categories: [health],
      counters: [counter],
    });

    await deleteCategory(store, health.id);

    expect(
      store.getState().summaries.get(counter.id)?.counter.categoryId,
    ).toBeNull();
  });
});

describe('reorderCategories', () => {
  it('changes only sortOrder', async () => {
    const { store } = await createTestStore({ categories: [health, fitness] });

    await reorderCategories(store, [fitness.id, health.id]);

    expect(store.getState().categories).toEqual([
      { ...fitness, sortOrder: 0 },
      { ...health, sortOrder: 1 },
    ]);
  });
});
