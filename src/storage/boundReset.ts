import { clampToBounds } from '../domain/bounds';
import type { Counter } from '../domain/counter';
import { MAX_POSITION, type CountEvent } from '../domain/countEvent';
import { deriveId } from '../domain/ids';
import { computeResetChange } from '../domain/valueChange';
import type { Database } from '../services/Database';
import {
  deleteEventRow,
  insertEvents,
  readEventsBefore,
} from './eventRepository';

/**
 * Makes the counter's events end at `value`, with a `reset` that depends only on
 * the last event, so two phones create the same one. The caller holds a
 * transaction and saves the returned counter.
 */
export async function resetToValue(
  database: Database,
  counter: Counter,
  value: number,
): Promise<Counter> {
  const [lastEvent] = await readEventsBefore(
    database,
    counter.id,
    MAX_POSITION,
    1,
  );
  if (!lastEvent) {
    return { ...counter, value, initialValue: value };
  }
  const tally = { value, lastEventDay: lastEvent.localDay };
  if (lastEvent.valueAfter === value) {
    return { ...counter, ...tally, lastSortKey: lastEvent.sortKey };
  }

  const reset: CountEvent = {
    ...lastEvent,
    ...computeResetChange(value),
    id: deriveId('bound', lastEvent.id),
    sortKey: lastEvent.sortKey + 1,
    origin: 'bound',
    recordedDay: null,
  };
  // It exists already if it came from a phone where `lastEvent` sorted earlier.
  await deleteEventRow(database, reset.id);
  await insertEvents(database, [reset]);
  return { ...counter, ...tally, lastSortKey: reset.sortKey };
}

/** Returns a `value` outside the bounds to the bound; see `resetToValue`. */
export function resetToBounds(
  database: Database,
  counter: Counter,
): Promise<Counter> {
  return resetToValue(database, counter, clampToBounds(counter.value, counter));
}
