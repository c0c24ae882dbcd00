import { toHundredths } from '../domain/amount';
import type { CountEvent, EventPosition } from '../domain/countEvent';
import type { LocalDay } from '../domain/localDay';
import type { Database, SqlValue } from '../services/Database';
import { decodeEvent, encodeEvent, type EventRow } from './eventRow';
import { buildPlaceholders, insertRows } from './statements';

async function selectEvents(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): Promise<CountEvent[]> {
  const rows = await database.execute<EventRow>(
    `SELECT * FROM count_events ${clauses}`,
    parameters,
  );
  return rows.map(decodeEvent);
}

export async function findEvent(
  database: Database,
  eventId: string,
): Promise<CountEvent | undefined> {
  const [event] = await selectEvents(database, 'WHERE id = ?', [eventId]);
  return event;
}

/** The event that the user recorded last on `recordedDay`, whatever its own date. */
export async function findLastRecordedEvent(
  database: Database,
  counterId: string,
  recordedDay: LocalDay,
): Promise<CountEvent | undefined> {
  const [event] = await selectEvents(
    database,
    'WHERE counter_id = ? AND recorded_day = ? ORDER BY sequence DESC LIMIT 1',
    [counterId, recordedDay],
  );
  return event;
}

/** Up to `limit` events after `position`, oldest first. */
export function readEventsAfter(
  database: Database,
  counterId: string,
  position: EventPosition,
  limit: number,
): Promise<CountEvent[]> {
  return selectEvents(
    database,
    'WHERE counter_id = ? AND (sort_key, id) > (?, ?) ORDER BY sort_key, id LIMIT ?',
    [counterId, position.sortKey, position.id, limit],
  );
}

/** Up to `limit` events before `position`, newest first. */
export function readEventsBefore(
  database: Database,
  counterId: string,
  position: EventPosition,
  limit: number,
): Promise<CountEvent[]> {
  return selectEvents(
    database,
    'WHERE counter_id = ? AND (sort_key, id) < (?, ?) ORDER BY sort_key DESC, id DESC LIMIT ?',
    [counterId, position.sortKey, position.id, limit],
  );
}

export async function insertEvents(
  database: Database,
  events: CountEvent[],
): Promise<void> {
  await insertRows(database, 'count_events', events.map(encodeEvent));
}

/** Writes the `delta` and `valueAfter` of up to `BATCH_ROW_COUNT` events. */
export async function updateEventValues(
  database: Database,
  events: CountEvent[],
): Promise<void> {
  if (events.length === 0) {
    return;
  }
  await database.execute(
    `UPDATE count_events SET delta = changes.column2, value_after = changes.column3
     FROM (VALUES ${buildPlaceholders(events.length, 3)}) AS changes
     WHERE count_events.id = changes.column1`,
    events.flatMap(event => [
      event.id,
      toHundredths(event.delta),
      toHundredths(event.valueAfter),
    ]),
  );
}

export async function deleteEventRow(
  database: Database,
  eventId: string,
): Promise<void> {
  await database.execute('DELETE FROM count_events WHERE id = ?', [eventId]);
}
