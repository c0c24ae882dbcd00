import type {
  Database,
  SqlValue,
  StatementOptions,
} from '../src/services/Database';

/** Awaits `handleStatement` before each statement. If it throws, the statement fails. */
export function interceptStatements(
  database: Database,
  handleStatement: (sql: string) => void | Promise<void>,
): Database {
  return {
    async execute<Row>(
      sql: string,
      parameters?: SqlValue[],
      options?: StatementOptions,
    ) {
      await handleStatement(sql);
      return database.execute<Row>(sql, parameters, options);
    },
    close: () => database.close(),
  };
}
