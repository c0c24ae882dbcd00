import type { Database } from '../services/Database';

/** Commits if `operation` resolves, and rolls back if it or the commit rejects. */
export async function runInTransaction<Result>(
  database: Database,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  await database.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(database);
    await database.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite may have rolled back already, and ROLLBACK then fails.
    await database.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
