import type { Counter } from '../domain/counter';
import { getNextSortKey, type CountEvent } from '../domain/countEvent';
import { deriveId } from '../domain/ids';
import { getDayStartTimestamp, type LocalDay } from '../domain/localDay';
import type { TimeContext } from '../domain/timeContext';
import { computeResetChange } from '../domain/valueChange';
import type { Database } from '../services/Database';
import { findEvent } from './eventRepository';

/** Two phones derive the same id, so a merge keeps one reset for each period. */
function getPeriodResetId(counter: Counter, periodStart: LocalDay): string {
  return deriveId('period', counter.id, periodStart);
}

export function findPeriodReset(
  database: Database,
  counter: Counter,
  periodStart: LocalDay,
): Promise<CountEvent | undefined> {
  return findEvent(database, getPeriodResetId(counter, periodStart));
}

/** The unsaved `reset` that starts a period over, sorted after `previousSortKey`. */
export async function buildPeriodReset(
  database: Database,
  counter: Counter,
  periodStart: LocalDay,
  previousSortKey: number | null,
  { timeZone, dayStartHour }: TimeContext,
): Promise<CountEvent> {
  const timestamp = getDayStartTimestamp(timeZone, periodStart, dayStartHour);
  const sortKey = getNextSortKey(previousSortKey, timestamp);
  const id = getPeriodResetId(counter, periodStart);
  // A period starts twice if the date moved back, as after a flight west.
  const isRepeated = (await findEvent(database, id)) !== undefined;
  return {
    ...computeResetChange(counter.startValue),
    id: isRepeated ? deriveId(id, sortKey) : id,
    counterId: counter.id,
    sortKey,
    timestamp,
    utcOffset: timeZone.getUtcOffset(timestamp),
    localDay: periodStart,
    origin: 'period',
    recordedDay: null,
  };
}
