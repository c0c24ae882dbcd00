import sqlite from 'node-sqlite3-wasm';
import type {
  Database,
  SqlValue,
  StatementOptions,
} from '../src/services/Database';

/**
 * SQLite on a real file, for benchmarks and crash tests. Its lock is the
 * directory `<filePath>.lock`, which a killed process leaves behind.
 */
export function openFileDatabase(filePath: string): Database {
  const connection = new sqlite.Database(filePath);
  // This build has no shared memory, so WAL needs an exclusive lock.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  const cachedStatements = new Map<string, sqlite.Statement>();

  function executeCached(sql: string, parameters?: SqlValue[]): unknown[] {
    const statement = cachedStatements.get(sql) ?? connection.prepare(sql);
    cachedStatements.set(sql, statement);
    try {
      return statement.all(parameters);
    } catch (error) {
      // This library cannot run a statement again after it has failed.
      cachedStatements.delete(sql);
      statement.finalize();
      throw error;
    }
  }

  return {
    async execute<Row>(
      sql: string,
      parameters?: SqlValue[],
      options?: StatementOptions,
    ) {
      const rows = options?.isCached
        ? executeCached(sql, parameters)
        : connection.all(sql, parameters);
      return rows as Row[];
    },
    close() {
      cachedStatements.forEach(statement => statement.finalize());
      cachedStatements.clear();
      connection.close();
    },
  };
}
