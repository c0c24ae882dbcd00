import type { CountEvent, EventPosition } from '../domain/countEvent';
import type { Database } from '../services/Database';

/**
 * The `sortKey` that puts a past `event` after the events that precede it in
 * time. That is its timestamp, unless a tap misdated into the future pushed the
 * keys of all later events beyond `currentTimestamp`.
 */
export async function readPastSortKey(
  database: Database,
  event: CountEvent,
  currentTimestamp: number,
): Promise<number> {
  const [previous] = await database.execute<EventPosition>(
    `SELECT sort_key AS sortKey, id FROM count_events
     WHERE counter_id = ? AND sort_key > ? AND timestamp <= ?
     ORDER BY sort_key DESC, id DESC LIMIT 1`,
    [event.counterId, currentTimestamp, event.timestamp],
  );
  if (!previous) {
    return event.timestamp;
  }
  // Those keys are consecutive, so only a tie can come between two of them.
  return event.id > previous.id ? previous.sortKey : previous.sortKey + 1;
}
