export type SqlValue = string | number | null;

export interface StatementOptions {
  /**
   * Keeps the compiled statement for the next call with the same SQL. Use it for
   * frequent statements with few rows: op-sqlite reads their columns more slowly.
   */
  isCached?: boolean;
}

/** One open SQLite connection. Callers serialise access; see `storage/Storage`. */
export interface Database {
  /** Runs one statement with positional `parameters` and returns its rows. */
  execute<Row = Record<string, SqlValue>>(
    sql: string,
    parameters?: SqlValue[],
    options?: StatementOptions,
  ): Promise<Row[]>;
  close(): void;
}
