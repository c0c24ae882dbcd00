export type SqlValue = string | number | null;

/** One open SQLite connection. Callers serialise access; see `storage/Storage`. */
export interface Database {
  /** Runs one statement with positional `parameters` and returns its rows. */
  execute<Row = Record<string, SqlValue>>(
    sql: string,
    parameters?: SqlValue[],
  ): Promise<Row[]>;
  close(): void;
}
