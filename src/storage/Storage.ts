import { Mutex } from 'async-mutex';
import type { Database } from '../services/Database';
import { migrateDatabase } from './migrations/migrateDatabase';
import { dropStagingTable } from './stagedEvents';
import { runInTransaction } from './transaction';

/** `synchronous = FULL` makes a commit survive a power loss. */
const PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
];

type Operation<Result> = (database: Database) => Promise<Result>;

/**
 * The app's one connection. Operations run one at a time in call order, so an
 * operation that awaits another deadlocks.
 */
export interface Storage {
  /** Runs `operation` outside a transaction. */
  runExclusive<Result>(operation: Operation<Result>): Promise<Result>;
  /** Resolves after the commit. If it rejects, nothing was written. */
  runTransaction<Result>(operation: Operation<Result>): Promise<Result>;
}

async function prepareDatabase(database: Database): Promise<Database> {
  try {
    for (const pragma of PRAGMAS) {
      await database.execute(pragma);
    }
    await migrateDatabase(database);
    // A process that ended during an import leaves it. On a full disk, the next launch retries.
    await dropStagingTable(database).catch(() => undefined);
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}

/** The first operation opens and migrates the database; after a failure, the next one retries. */
export function createStorage(openDatabase: () => Promise<Database>): Storage {
  const mutex = new Mutex();
  let connection: Database | null = null;

  function runExclusive<Result>(operation: Operation<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      connection ??= await prepareDatabase(await openDatabase());
      return operation(connection);
    });
  }

  return {
    runExclusive,
    runTransaction: operation =>
      runExclusive(database => runInTransaction(database, operation)),
  };
}
