import { MIN_POSITION } from '../domain/countEvent';
import type { Database } from '../services/Database';
import { estimateEventCountSince } from './dailyTotalRepository';
import type { ProgressHandler } from './replayEvents';

const DELETE_BATCH_ROW_COUNT = 10_000;

/** Deletes a counter with its events, daily totals and reminders. The caller holds a transaction. */
export async function removeCounter(
  database: Database,
  counterId: string,
  onProgress?: ProgressHandler,
): Promise<void> {
  const eventCount = await estimateEventCountSince(
    database,
    counterId,
    MIN_POSITION.sortKey,
  );
  // With the totals gone, the delete trigger has nothing to update for each event.
  await database.execute('DELETE FROM daily_totals WHERE counter_id = ?', [
    counterId,
  ]);

  const batchCount = Math.floor(eventCount / DELETE_BATCH_ROW_COUNT);
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
    onProgress?.(batchIndex / batchCount);
    await database.execute(
      `DELETE FROM count_events WHERE sequence IN
       (SELECT sequence FROM count_events WHERE counter_id = ? LIMIT ?)`,
      [counterId, DELETE_BATCH_ROW_COUNT],
    );
  }
  // This cascades to the remaining events.
  await database.execute('DELETE FROM counters WHERE id = ?', [counterId]);
}
