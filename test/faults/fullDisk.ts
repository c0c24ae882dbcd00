import type { Database } from '../../src/services/Database';

const TABLES = [
  'categories',
  'counters',
  'count_events',
  'daily_totals',
  'reminders',
  'idempotency_keys',
  'settings',
  'entitlement',
];

const PAGE_BYTE_COUNT = 4096;

/** More than any test writes. */
export const AMPLE_PAGE_COUNT = 100_000;

/** SQLite reports a full disk when the file would grow by more than `freePageCount` pages. */
export async function setFreePageCount(
  database: Database,
  freePageCount: number,
): Promise<void> {
  // It removes the file's unused pages, which a write would reuse.
  await database.execute(`PRAGMA max_page_count = ${AMPLE_PAGE_COUNT}`);
  await database.execute('VACUUM');
  const [row] = await database.execute<{ page_count: number }>(
    'PRAGMA page_count',
  );
  await database.execute(
    `PRAGMA max_page_count = ${row!.page_count + freePageCount}`,
  );
}

/**
 * On a full disk even an UPDATE or a DELETE fails, because it appends to the
 * write-ahead log. `max_page_count` does not limit that log, so these triggers
 * make every changed row take a new page.
 */
export async function allocatePageForEachRowChange(
  database: Database,
): Promise<void> {
  await database.execute('CREATE TABLE padding (content BLOB)');
  for (const table of TABLES) {
    for (const operation of ['INSERT', 'UPDATE', 'DELETE']) {
      await database.execute(
        `CREATE TRIGGER pad_${table}_${operation} BEFORE ${operation} ON ${table}
         BEGIN INSERT INTO padding VALUES (zeroblob(${PAGE_BYTE_COUNT})); END`,
      );
    }
  }
}
