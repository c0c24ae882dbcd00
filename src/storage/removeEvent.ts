import type { Counter } from '../domain/counter';
import type { CountEvent } from '../domain/countEvent';
import { getEarlierDay, type LocalDay } from '../domain/localDay';
import type { Database } from '../services/Database';
import {
  deleteEventRow,
  readEventsAfter,
  readEventsBefore,
} from './eventRepository';
import type { ProgressHandler } from './progress';
import { replayEvents } from './replayEvents';

/** The reset that starts the period of `event`, if `event` is that period's only other event. */
async function findOrphanedReset(
  database: Database,
  event: CountEvent,
): Promise<CountEvent | null> {
  const [previousEvent] = await readEventsBefore(
    database,
    event.counterId,
    event,
    1,
  );
  if (previousEvent?.origin !== 'period') {
    return null;
  }
  const [nextEvent] = await readEventsAfter(
    database,
    event.counterId,
    event,
    1,
  );
  return nextEvent === undefined || nextEvent.origin === 'period'
    ? previousEvent
    : null;
}

/** Deletes `event`. The caller holds a transaction and saves the returned counter. */
export async function removeEvent(
  database: Database,
  counter: Counter,
  event: CountEvent,
  today: LocalDay,
  onProgress?: ProgressHandler,
): Promise<Counter> {
  const orphanedReset = await findOrphanedReset(database, event);
  const firstEvent = orphanedReset ?? event;
  return replayEvents(
    database,
    counter,
    {
      writeEvents: async () => {
        await deleteEventRow(database, event.id);
        if (orphanedReset) {
          await deleteEventRow(database, orphanedReset.id);
        }
      },
      firstSortKey: firstEvent.sortKey,
      lastSortKey: event.sortKey,
      days: {
        // After the date moved back, the reset's day is the later one.
        firstDay: getEarlierDay(firstEvent.localDay, event.localDay),
        lastDay: event.localDay,
      },
      onProgress,
    },
    today,
  );
}
