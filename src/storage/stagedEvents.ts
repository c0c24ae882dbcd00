import { fromHundredths } from '../domain/amount';
import {
  MAX_POSITION,
  MIN_POSITION,
  type CountEvent,
  type EventPosition,
} from '../domain/countEvent';
import type { DayRange } from '../domain/localDay';
import type { Database } from '../services/Database';
import { encodeEvent } from './eventRow';
import { insertRows } from './statements';

const COPY_BATCH_ROW_COUNT = 5000;

const COLUMNS = `id, counter_id, sort_key, timestamp, utc_offset, local_day,
  kind, delta, value_after, origin, recorded_day`;

/** One counter's staged events. */
export interface StagedHistory extends DayRange {
  counterId: string;
  eventCount: number;
  userEventCount: number;
}

export async function dropStagingTable(database: Database): Promise<void> {
  await database.execute('DROP TABLE IF EXISTS staged_events');
}

/**
 * Creates the empty table that holds a file's events until the user applies
 * them. It is not `TEMP`, because op-sqlite keeps those in memory on Android.
 */
export async function createStagingTable(database: Database): Promise<void> {
  await dropStagingTable(database);
  await database.execute(
    `CREATE TABLE staged_events AS SELECT ${COLUMNS} FROM count_events LIMIT 0`,
  );
  await database.execute(
    'CREATE UNIQUE INDEX staged_events_by_id ON staged_events (id)',
  );
  await database.execute(
    'CREATE INDEX staged_events_by_position ON staged_events (counter_id, sort_key, id)',
  );
}

/** Returns the space of a large transaction to the file system. Call it outside a transaction. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
  await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Skips an event whose id is staged already. */
export async function stageEvents(
  database: Database,
  events: CountEvent[],
): Promise<void> {
  await insertRows(
    database,
    'staged_events',
    events.map(encodeEvent),
    'ON CONFLICT DO NOTHING',
  );
}

export function readStagedHistories(
  database: Database,
): Promise<StagedHistory[]> {
  return database.execute<StagedHistory>(
    `SELECT counter_id AS counterId, COUNT(*) AS eventCount, SUM(origin = 'user') AS userEventCount,
       MIN(local_day) AS firstDay, MAX(local_day) AS lastDay
     FROM staged_events GROUP BY counter_id`,
  );
}

/** The value before the counter's first staged event; null with no events. */
export async function readStagedInitialValue(
  database: Database,
  counterId: string,
): Promise<number | null> {
  const [row] = await database.execute<{ initial_value: number }>(
    `SELECT value_after - delta AS initial_value FROM staged_events
     WHERE counter_id = ? ORDER BY sort_key, id LIMIT 1`,
    [counterId],
  );
  return row ? fromHundredths(row.initial_value) : null;
}

/** Counts the user's stored events whose id is not staged. */
export async function countUnstagedUserEvents(
  database: Database,
): Promise<number> {
  const [row] = await database.execute<{ event_count: number }>(
    `SELECT COUNT(*) AS event_count FROM count_events WHERE origin = 'user'
     AND NOT EXISTS (SELECT 1 FROM staged_events WHERE staged_events.id = count_events.id)`,
  );
  return row?.event_count ?? 0;
}

/**
 * Stores the counter's staged events, except those whose id is stored already.
 * `onBatch` receives the number of staged events processed so far.
 */
export async function copyStagedEvents(
  database: Database,
  counterId: string,
  onBatch: (processedCount: number) => void,
): Promise<void> {
  let start: EventPosition | undefined = MIN_POSITION;
  for (let batchIndex = 0; start; batchIndex++) {
    onBatch(batchIndex * COPY_BATCH_ROW_COUNT);
    const [end]: EventPosition[] = await database.execute<EventPosition>(
      `SELECT sort_key AS sortKey, id FROM staged_events
       WHERE counter_id = ? AND (sort_key, id) > (?, ?) ORDER BY sort_key, id LIMIT 1 OFFSET ?`,
      [counterId, start.sortKey, start.id, COPY_BATCH_ROW_COUNT - 1],
    );
    const { sortKey, id } = end ?? MAX_POSITION;
    await database.execute(
      `INSERT INTO count_events (${COLUMNS}) SELECT ${COLUMNS} FROM staged_events
       WHERE counter_id = ? AND (sort_key, id) > (?, ?) AND (sort_key, id) <= (?, ?)
       ORDER BY sort_key, id ON CONFLICT (id) DO NOTHING`,
      [counterId, start.sortKey, start.id, sortKey, id],
    );
    start = end;
  }
}
