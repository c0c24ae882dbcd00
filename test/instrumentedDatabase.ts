import { interceptStatements } from '../dev/interceptStatements';
import type { Database } from '../src/services/Database';

/** A write is a transaction with at least one INSERT, UPDATE or DELETE. */
export interface InstrumentedDatabase extends Database {
  /** The SQL of every statement so far, oldest first. */
  statements: string[];
  /** While true, every write fails as on a full disk. */
  shouldFailWrites: boolean;
  /** Milliseconds that each write waits before it commits. */
  writeDelay: number;
  /** Fails one write at its COMMIT; `ordinal` 1 is the next write. */
  failWrite(ordinal?: number): void;
  /** Fails the `ordinal`th statement from now that matches `pattern`, once. */
  failStatement(pattern: RegExp, ordinal?: number): void;
}

const WRITE_PATTERN =
  /\b(INSERT\b.*\bINTO|UPDATE\s+\S+.*\sSET|DELETE\s+FROM)\b/is;

/** Wraps `database` to record its statements and inject failures and delays. */
export function instrumentDatabase(database: Database): InstrumentedDatabase {
  let hasUncommittedWrite = false;
  let writeCountdown = 0;
  let statementFailure = { pattern: /^$/, countdown: 0 };

  function shouldFailStatement(sql: string, isWriteCommit: boolean): boolean {
    return (
      (instrumented.shouldFailWrites && WRITE_PATTERN.test(sql)) ||
      (isWriteCommit && --writeCountdown === 0) ||
      (statementFailure.pattern.test(sql) && --statementFailure.countdown === 0)
    );
  }

  async function handleStatement(sql: string): Promise<void> {
    instrumented.statements.push(sql);
    const isWriteCommit = hasUncommittedWrite && sql === 'COMMIT';
    hasUncommittedWrite =
      !sql.startsWith('BEGIN') &&
      (hasUncommittedWrite || WRITE_PATTERN.test(sql));
    if (isWriteCommit && instrumented.writeDelay > 0) {
      await new Promise(resolve =>
        setTimeout(resolve, instrumented.writeDelay),
      );
    }
    if (shouldFailStatement(sql, isWriteCommit)) {
      throw new Error('database or disk is full');
    }
  }

  const instrumented: InstrumentedDatabase = {
    ...interceptStatements(database, handleStatement),
    statements: [],
    shouldFailWrites: false,
    writeDelay: 0,
    failWrite(ordinal = 1) {
      writeCountdown = ordinal;
    },
    failStatement(pattern, ordinal = 1) {
      statementFailure = { pattern, countdown: ordinal };
    },
  };
  return instrumented;
}
