import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../dev/sqlJsDatabase';
import { registerCleanup } from './cleanup';
import {
  instrumentDatabase,
  type InstrumentedDatabase,
} from './instrumentedDatabase';

/**
 * An empty SQLite database. Like a file, it keeps its data when it is closed;
 * it is deleted after the current test.
 */
export async function openMemoryDatabase(): Promise<InstrumentedDatabase> {
  const sqlJs = await initSqlJs();
  const database = createSqlJsDatabase(new sqlJs.Database());
  registerCleanup(() => database.close());
  return instrumentDatabase({ ...database, close() {} });
}
