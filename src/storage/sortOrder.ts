import type { Database } from '../services/Database';

type OrderedTable = 'counters' | 'categories';

/** The `sortOrder` that puts a new row last. */
export async function readNextSortOrder(
  database: Database,
  table: OrderedTable,
): Promise<number> {
  const [row] = await database.execute<{ next_sort_order: number | null }>(
    `SELECT MAX(sort_order) + 1 AS next_sort_order FROM ${table}`,
  );
  return row?.next_sort_order ?? 0;
}

/** Sets each row's `sortOrder` to its index in `orderedIds`. */
export async function saveSortOrder(
  database: Database,
  table: OrderedTable,
  orderedIds: string[],
): Promise<void> {
  await database.execute(
    `UPDATE ${table} SET sort_order = ordered_ids.key
     FROM json_each(?) AS ordered_ids WHERE ${table}.id = ordered_ids.value`,
    [JSON.stringify(orderedIds)],
  );
}
