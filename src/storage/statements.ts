import type { Database, SqlValue } from '../services/Database';

// Table and column names in this module come from source code, never from input.

/** Values by column name. */
export type Row = Record<string, SqlValue>;

/** Rows per statement. It keeps the widest table below SQLite's 32,766 parameters. */
export const BATCH_ROW_COUNT = 1000;

/** `(?, ?), (?, ?)` for 2 rows of 2 columns. */
export function buildPlaceholders(
  rowCount: number,
  columnCount: number,
): string {
  const tuple = `(${Array(columnCount).fill('?').join(', ')})`;
  return Array(rowCount).fill(tuple).join(', ');
}

/** Every row has the same columns in the same order. */
export async function insertRows(
  database: Database,
  table: string,
  rows: Row[],
  conflictClause = '',
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    const batch = rows.slice(offset, offset + BATCH_ROW_COUNT);
    await database.execute(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${buildPlaceholders(batch.length, columns.length)} ${conflictClause}`,
      batch.flatMap(row => Object.values(row)),
      { isCached: batch.length === 1 },
    );
  }
}

/** Not `INSERT OR REPLACE`, which deletes the old row and cascades to its children. */
export async function upsertRow(
  database: Database,
  table: string,
  row: Row,
): Promise<void> {
  // Assigning `id` would make SQLite scan the child rows that reference it.
  const assignments = Object.keys(row)
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  await insertRows(
    database,
    table,
    [row],
    `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
  );
}

export async function updateRow(
  database: Database,
  table: string,
  id: string,
  values: Row,
): Promise<void> {
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  await database.execute(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(values), id],
    { isCached: true },
  );
}
