import type { Counter } from '../domain/counter';
import { RejectionError } from '../domain/RejectionError';
import type { Database } from '../services/Database';
import {
  decodeCounter,
  encodeCounter,
  encodeTally,
  type CounterRow,
} from './counterRow';
import { updateRow, upsertRow } from './statements';

/** Every counter in display order, archived ones included. */
export async function readCounters(database: Database): Promise<Counter[]> {
  const rows = await database.execute<CounterRow>(
    'SELECT * FROM counters ORDER BY sort_order, id',
  );
  return rows.map(decodeCounter);
}

/** Throws `RejectionError` if the counter has been deleted. */
export async function readCounter(
  database: Database,
  counterId: string,
): Promise<Counter> {
  const [row] = await database.execute<CounterRow>(
    'SELECT * FROM counters WHERE id = ?',
    [counterId],
    { isCached: true },
  );
  if (!row) {
    throw new RejectionError('counterNotFound');
  }
  return decodeCounter(row);
}

export async function countActiveCounters(database: Database): Promise<number> {
  const [row] = await database.execute<{ counter_count: number }>(
    'SELECT COUNT(*) AS counter_count FROM counters WHERE NOT archived',
  );
  return row?.counter_count ?? 0;
}

/** Inserts the counter or overwrites all its columns. */
export async function saveCounter(
  database: Database,
  counter: Counter,
): Promise<void> {
  await upsertRow(database, 'counters', encodeCounter(counter));
}

/** Writes only the columns that events change. */
export async function saveTally(
  database: Database,
  counter: Counter,
): Promise<void> {
  await updateRow(database, 'counters', counter.id, encodeTally(counter));
}

/** Records `key` for the counter. Returns false if it was recorded before. */
export async function claimIdempotencyKey(
  database: Database,
  counterId: string,
  key: string,
): Promise<boolean> {
  const insertedRows = await database.execute(
    'INSERT INTO idempotency_keys VALUES (?, ?) ON CONFLICT DO NOTHING RETURNING key',
    [counterId, key],
  );
  return insertedRows.length > 0;
}
