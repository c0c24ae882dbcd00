import { get, set } from 'idb-keyval';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Database, SqlValue } from '../../src/services/Database';
import { interceptStatements } from '../interceptStatements';
import { createSqlJsDatabase } from '../sqlJsDatabase';

const STORAGE_KEY = 'database';

/** Milliseconds of consecutive statements after which the page may paint. */
const MAX_BLOCKING_DURATION = 40;

/** sql.js is synchronous, so a long import would otherwise freeze the page. */
function addYielding(database: Database): Database {
  let lastYieldTime = performance.now();
  return interceptStatements(database, async () => {
    if (performance.now() - lastYieldTime > MAX_BLOCKING_DURATION) {
      await new Promise(resolve => setTimeout(resolve));
      lastYieldTime = performance.now();
    }
  });
}

/**
 * Exports a copy, because `export` reopens its connection, which resets pragmas
 * and drops temporary tables.
 */
async function exportSnapshot(
  sqlJs: SqlJsStatic,
  database: Database,
): Promise<Uint8Array> {
  const copy = new sqlJs.Database();
  try {
    const [files] = copy.exec('SELECT file FROM pragma_database_list');
    await database.execute('VACUUM INTO ?', [String(files?.values[0])]);
    return copy.export();
  } finally {
    copy.close();
  }
}

/** A COMMIT resolves once IndexedDB has the data, as it does with a file. */
function addPersistence(sqlJs: SqlJsStatic, database: Database): Database {
  return {
    ...database,
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const rows = await database.execute<Row>(sql, parameters);
      if (sql === 'COMMIT') {
        await set(STORAGE_KEY, await exportSnapshot(sqlJs, database));
      }
      return rows;
    },
  };
}

function loadSqlJs(): Promise<SqlJsStatic> {
  return initSqlJs({ locateFile: () => sqlWasmUrl });
}

/** The database that is kept across page loads. */
export async function openSavedDatabase(): Promise<Database> {
  const sqlJs = await loadSqlJs();
  const connection = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  return addYielding(addPersistence(sqlJs, createSqlJsDatabase(connection)));
}

/** An empty database that lasts for one page load. */
export async function openTemporaryDatabase(): Promise<Database> {
  const sqlJs = await loadSqlJs();
  return addYielding(createSqlJsDatabase(new sqlJs.Database()));
}
