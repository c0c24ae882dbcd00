import type { Database } from '../../services/Database';
import { runInTransaction } from '../transaction';
import { INITIAL_SCHEMA } from './001-initialSchema';

/** The statements at index n upgrade `user_version` n to n + 1. Never edit a released one. */
const MIGRATIONS: string[][] = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** A later release wrote the database. */
export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  let version = row?.user_version ?? 0;
  if (version > SCHEMA_VERSION) {
    throw new NewerDatabaseError(
      `user_version ${version} is above the supported version ${SCHEMA_VERSION}`,
    );
  }
  for (const statements of MIGRATIONS.slice(version)) {
    version += 1;
    await runInTransaction(database, async () => {
      for (const statement of statements) {
        await database.execute(statement);
      }
      await database.execute(`PRAGMA user_version = ${version}`);
    });
  }
}
