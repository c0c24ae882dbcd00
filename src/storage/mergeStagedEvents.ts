import type { Counter } from '../domain/counter';
import { ALL_DAYS, type LocalDay } from '../domain/localDay';
import type { Database } from '../services/Database';
import { type ProgressHandler, scaleProgress } from './progress';
import { replayEvents } from './replayEvents';
import { copyStagedEvents } from './stagedEvents';

type EventTable = 'count_events' | 'staged_events';

/**
 * The SQL condition under which the row of `winner` replaces the row of `loser`
 * with the same id. It ignores which phone holds which, so two phones converge.
 * - Of two automatic resets the earlier wins, as it precedes both phones' taps.
 * - Of two totals for one day, imported from Loop, the greater wins.
 */
function buildSupersedesCondition(
  winner: EventTable,
  loser: EventTable,
): string {
  const listRankColumns = (table: EventTable): string =>
    ['sort_key', 'timestamp', 'utc_offset', 'local_day', 'value_after']
      .map(column => `${table}.${column}`)
      .join(', ');
  return `(${winner}.counter_id = ${loser}.counter_id
    AND ${winner}.origin = ${loser}.origin AND ${winner}.kind = ${loser}.kind
    AND IIF(
      ${winner}.origin = 'user',
      ${winner}.kind = 'inc' AND ${winner}.delta > ${loser}.delta,
      (${listRankColumns(winner)}) < (${listRankColumns(loser)})
    ))`;
}

/** The lowest and highest `sortKey` of what `source` would contribute to `target`; empty if nothing. */
async function readContributedSortKeys(
  database: Database,
  counterId: string,
  source: EventTable,
  target: EventTable,
): Promise<number[]> {
  const rows = await database.execute<{ lowest: number; highest: number }>(
    `SELECT MIN(sort_key) AS lowest, MAX(sort_key) AS highest FROM ${source}
     WHERE counter_id = ? AND NOT EXISTS (
       SELECT 1 FROM ${target}
       WHERE ${target}.id = ${source}.id AND NOT ${buildSupersedesCondition(source, target)}
     ) GROUP BY counter_id`,
    [counterId],
  );
  return rows.flatMap(row => [row.lowest, row.highest]);
}

async function deleteSupersededEvents(
  database: Database,
  counterId: string,
  firstSortKey: number,
): Promise<void> {
  await database.execute(
    `DELETE FROM count_events WHERE sequence IN (
       SELECT sequence FROM staged_events CROSS JOIN count_events USING (id)
       WHERE staged_events.counter_id = ? AND staged_events.sort_key >= ?
         AND ${buildSupersedesCondition('staged_events', 'count_events')}
     )`,
    [counterId, firstSortKey],
  );
}

/**
 * Unites the counter's stored and staged events and replays from their first
 * difference. Returns null if there is none. The caller holds a transaction and
 * saves the returned counter.
 */
export async function mergeStagedEvents(
  database: Database,
  counter: Counter,
  stagedEventCount: number,
  today: LocalDay,
  onProgress: ProgressHandler,
): Promise<Counter | null> {
  const { id } = counter;
  const stagedKeys = await readContributedSortKeys(
    database,
    id,
    'staged_events',
    'count_events',
  );
  const storedKeys = await readContributedSortKeys(
    database,
    id,
    'count_events',
    'staged_events',
  );
  const sortKeys = [...stagedKeys, ...storedKeys];
  if (sortKeys.length === 0) {
    return null;
  }

  async function writeEvents(): Promise<void> {
    if (stagedKeys.length > 0) {
      const onCopyProgress = scaleProgress(onProgress, 0, 0.5);
      await deleteSupersededEvents(database, id, Math.min(...stagedKeys));
      await copyStagedEvents(database, id, processedCount =>
        onCopyProgress(processedCount / stagedEventCount),
      );
    }
  }

  return replayEvents(
    database,
    counter,
    {
      writeEvents,
      firstSortKey: Math.min(...sortKeys),
      lastSortKey: Math.max(...sortKeys),
      days: ALL_DAYS,
      onProgress: scaleProgress(onProgress, 0.5, 1),
    },
    today,
  );
}
