import * as v from 'valibot';
import { type Category, categoryNameSchema } from '../domain/category';
import { findCategoryNameError } from '../domain/categoryName';
import { createId } from '../domain/ids';
import { reorderSubset } from '../domain/reorder';
import { getNextUpdatedAt } from '../domain/updatedAt';
import type { Database } from '../services/Database';
import {
  deleteCategoryRow,
  readCategories,
  saveCategory,
} from '../storage/categoryRepository';
import { readNextSortOrder, saveSortOrder } from '../storage/sortOrder';
import { loadState } from './loadState';
import type { StateStore } from './StateStore';

/** Runs `change` on the stored categories in one transaction, then publishes them. */
async function changeCategories<Result>(
  store: StateStore,
  change: (database: Database, categories: Category[]) => Promise<Result>,
): Promise<Result> {
  const result = await store.storage.runTransaction(async database =>
    change(database, await readCategories(database)),
  );
  await loadState(store);
  return result;
}

function parseName(
  name: string,
  categories: Category[],
  categoryId?: string,
): string {
  const error = findCategoryNameError(name, categories, categoryId);
  if (error !== null) {
    throw new Error(`Invalid category name: error=${error}`);
  }
  return v.parse(categoryNameSchema, name);
}

/** Adds the category last. Rejects an invalid or duplicate `name`. */
export function createCategory(
  store: StateStore,
  name: string,
): Promise<Category> {
  return changeCategories(store, async (database, categories) => {
    const category: Category = {
      id: createId(),
      name: parseName(name, categories),
      sortOrder: await readNextSortOrder(database, 'categories'),
      updatedAt: new Date(store.services.clock.getTimestamp()).toISOString(),
    };
    await saveCategory(database, category);
    return category;
  });
}

/** Rejects an invalid or duplicate `name`. */
export function renameCategory(
  store: StateStore,
  categoryId: string,
  name: string,
): Promise<void> {
  return changeCategories(store, async (database, categories) => {
    const category = categories.find(({ id }) => id === categoryId);
    if (category === undefined) {
      throw new Error(`No category has categoryId ${categoryId}`);
    }
    await saveCategory(database, {
      ...category,
      name: parseName(name, categories, categoryId),
      updatedAt: getNextUpdatedAt(
        category.updatedAt,
        store.services.clock.getTimestamp(),
      ),
    });
  });
}

/** The category's counters become uncategorised. */
export function deleteCategory(
  store: StateStore,
  categoryId: string,
): Promise<void> {
  return changeCategories(store, database =>
    deleteCategoryRow(database, categoryId),
  );
}

export function reorderCategories(
  store: StateStore,
  orderedIds: string[],
): Promise<void> {
  return changeCategories(store, (database, categories) => {
    const ids = categories.map(({ id }) => id);
    return saveSortOrder(
      database,
      'categories',
      reorderSubset(ids, orderedIds),
    );
  });
}
