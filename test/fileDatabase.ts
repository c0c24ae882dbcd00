import sqlite from 'node-sqlite3-wasm';
import type { Database, SqlValue } from '../src/services/Database';

/**
 * SQLite on a real file, for benchmarks and crash tests. Its lock is the
 * directory `<filePath>.lock`, which a killed process leaves behind.
 */
export function openFileDatabase(filePath: string): Database {
  const connection = new sqlite.Database(filePath);
  // This build has no shared memory, so WAL needs an exclusive lock.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      return connection.all(sql, parameters) as Row[];
    },
    close: () => connection.close(),
  };
}
