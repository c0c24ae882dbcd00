import type { Category } from '../domain/category';
import type { Database } from '../services/Database';
import { upsertRow } from './statements';

export function readCategories(database: Database): Promise<Category[]> {
  return database.execute<Category>(
    `SELECT id, name, sort_order AS sortOrder, updated_at AS updatedAt
     FROM categories ORDER BY sort_order, id`,
  );
}

export async function saveCategory(
  database: Database,
  category: Category,
): Promise<void> {
  await upsertRow(database, 'categories', {
    id: category.id,
    name: category.name,
    sort_order: category.sortOrder,
    updated_at: category.updatedAt,
  });
}

/** The category's counters become uncategorised. */
export async function deleteCategoryRow(
  database: Database,
  categoryId: string,
): Promise<void> {
  await database.execute('DELETE FROM categories WHERE id = ?', [categoryId]);
}
