import type { Database, SqlValue } from '../src/services/Database';

/** Awaits `handleStatement` before each statement. If it throws, the statement fails. */
export function interceptStatements(
  database: Database,
  handleStatement: (sql: string) => void | Promise<void>,
): Database {
  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      await handleStatement(sql);
      return database.execute<Row>(sql, parameters);
    },
    close: () => database.close(),
  };
}
