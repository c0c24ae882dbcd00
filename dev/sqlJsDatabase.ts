import type { Database as SqlJsConnection } from 'sql.js';
import type { Database, SqlValue } from '../src/services/Database';

/** SQLite compiled to WebAssembly, in memory. Tests and the preview share it. */
export function createSqlJsDatabase(connection: SqlJsConnection): Database {
  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const statement = connection.prepare(sql);
      try {
        statement.bind(parameters);
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    close: () => connection.close(),
  };
}
