import type { Category } from '../domain/category';
import { findCategoryNameError } from '../domain/categoryName';
import type { Database } from '../services/Database';
import { readCategories, saveCategory } from '../storage/categoryRepository';
import { readNextSortOrder } from '../storage/sortOrder';
import { indexById, isNewer } from './recordVersions';

function haveSameName(left: Category, right: Category): boolean {
  return findCategoryNameError(left.name, [right]) === 'duplicateName';
}

async function applyRenames(
  database: Database,
  categories: Category[],
): Promise<void> {
  const localById = indexById(await readCategories(database));
  for (const category of categories) {
    const local = localById.get(category.id);
    if (local && isNewer(category, local)) {
      await saveCategory(database, { ...category, sortOrder: local.sortOrder });
    }
  }
}

/**
 * New categories go last, in the file's order, unless a stored one has their
 * name. Returns a map from each known category id to its stored id.
 */
export async function mergeCategories(
  database: Database,
  categories: Category[],
): Promise<Map<string, string>> {
  await applyRenames(database, categories);
  const localCategories = await readCategories(database);
  const storedIds = new Map(localCategories.map(({ id }) => [id, id]));
  const newCategories = categories
    .filter(({ id }) => !storedIds.has(id))
    .sort((left, right) => left.sortOrder - right.sortOrder);

  for (const category of newCategories) {
    const duplicate = localCategories.find(local =>
      haveSameName(category, local),
    );
    storedIds.set(category.id, (duplicate ?? category).id);
    if (!duplicate) {
      const sortOrder = await readNextSortOrder(database, 'categories');
      await saveCategory(database, { ...category, sortOrder });
    }
  }
  return storedIds;
}
