import type { Database, SqlValue } from '../services/Database';
import type { ProgressHandler } from './progress';

const DELETE_BATCH_ROW_COUNT = 10_000;

/** Deletes the daily totals that match `whereClause`, and every full batch of their events. */
async function deleteEventBatches(
  database: Database,
  whereClause: string,
  parameters: SqlValue[],
  onProgress?: ProgressHandler,
): Promise<void> {
  const [row] = await database.execute<{ event_count: number | null }>(
    `SELECT SUM(event_count) AS event_count FROM daily_totals ${whereClause}`,
    parameters,
  );
  // With the totals gone, the delete trigger has nothing to update for each event.
  await database.execute(`DELETE FROM daily_totals ${whereClause}`, parameters);

  const batchCount = Math.floor(
    (row?.event_count ?? 0) / DELETE_BATCH_ROW_COUNT,
  );
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
    onProgress?.(batchIndex / batchCount);
    await database.execute(
      `DELETE FROM count_events WHERE sequence IN
       (SELECT sequence FROM count_events ${whereClause} LIMIT ?)`,
      [...parameters, DELETE_BATCH_ROW_COUNT],
    );
  }
}

/** Deletes a counter with its events, daily totals and reminders. The caller holds a transaction. */
export async function removeCounter(
  database: Database,
  counterId: string,
  onProgress?: ProgressHandler,
): Promise<void> {
  await deleteEventBatches(
    database,
    'WHERE counter_id = ?',
    [counterId],
    onProgress,
  );
  // This cascades to the remaining events.
  await database.execute('DELETE FROM counters WHERE id = ?', [counterId]);
}

/**
 * The counters' events share pages, so deleting the counters one by one would
 * rewrite each page once for each of them. The caller holds a transaction.
 */
export async function removeAllCounters(
  database: Database,
  onProgress?: ProgressHandler,
): Promise<void> {
  await deleteEventBatches(database, '', [], onProgress);
  await database.execute('DELETE FROM counters');
}
