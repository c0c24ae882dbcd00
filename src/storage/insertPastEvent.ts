import { getAutoResetRange, getPendingResetDay } from '../domain/autoReset';
import type { Counter } from '../domain/counter';
import { getNextSortKey, type CountEvent } from '../domain/countEvent';
import { addDays, type DayRange } from '../domain/localDay';
import type { TimeContext } from '../domain/timeContext';
import { createUserEvent } from '../domain/userEvent';
import { computeDeltaChange } from '../domain/valueChange';
import type { Database } from '../services/Database';
import { readDailyTotals } from './dailyTotalRepository';
import {
  insertEvents,
  readEventsAfter,
  readEventsBefore,
} from './eventRepository';
import { readPastSortKey } from './pastSortKey';
import { buildPeriodReset, findPeriodReset } from './periodReset';
import type { ProgressHandler } from './progress';
import { replayEvents } from './replayEvents';

interface PastEntry {
  /** Not 0. */
  amount: number;
  timestamp: number;
}

/**
 * `sortKey`, or just before the next period's reset if that is earlier, as
 * it can be when the reset was logged in another time zone.
 */
async function limitSortKey(
  database: Database,
  counter: Counter,
  period: DayRange,
  sortKey: number,
): Promise<number> {
  const nextReset = await findPeriodReset(
    database,
    counter,
    addDays(period.lastDay, 1),
  );
  return nextReset ? Math.min(sortKey, nextReset.sortKey - 1) : sortKey;
}

/** The reset that must precede an entry at `timestamp` if it is the first of `period`. */
async function buildMissingReset(
  database: Database,
  counter: Counter,
  period: DayRange,
  timestamp: number,
  context: TimeContext,
): Promise<CountEvent | null> {
  // Today's period starts after every stored event, whatever their timestamps.
  if (period.firstDay === getPendingResetDay(counter, context)) {
    return buildPeriodReset(
      database,
      counter,
      period.firstDay,
      counter.lastSortKey,
      context,
    );
  }
  const sortKey = await limitSortKey(database, counter, period, timestamp);
  const position = { sortKey, id: '' };
  const totals = await readDailyTotals(database, counter.id, period);
  const [nextEvent] = await readEventsAfter(database, counter.id, position, 1);
  // A next event that is no reset dates from before the counter started over.
  const isCumulativeHistory =
    nextEvent !== undefined && nextEvent.origin !== 'period';
  if (totals.length > 0 || isCumulativeHistory) {
    return null;
  }
  const [previousEvent] = await readEventsBefore(
    database,
    counter.id,
    position,
    1,
  );
  return buildPeriodReset(
    database,
    counter,
    period.firstDay,
    previousEvent?.sortKey ?? null,
    context,
  );
}

/** Sorts `event` between the resets of its start-over period and of the next one. */
async function positionEvent(
  database: Database,
  counter: Counter,
  event: CountEvent,
  context: TimeContext,
): Promise<{ sortKey: number; newReset: CountEvent | null }> {
  const period = getAutoResetRange(
    counter,
    event.localDay,
    context.firstWeekday,
  );
  const pastSortKey = await readPastSortKey(database, event, context.timestamp);
  if (period === null) {
    return { sortKey: pastSortKey, newReset: null };
  }
  const newReset = await buildMissingReset(
    database,
    counter,
    period,
    event.timestamp,
    context,
  );
  const reset =
    newReset ?? (await findPeriodReset(database, counter, period.firstDay));
  const limitedSortKey = await limitSortKey(
    database,
    counter,
    period,
    newReset ? event.timestamp : pastSortKey,
  );
  return {
    sortKey: getNextSortKey(reset?.sortKey ?? null, limitedSortKey),
    newReset,
  };
}

/** Logs an entry at its own time. The caller holds a transaction and saves the returned counter. */
export async function insertPastEvent(
  database: Database,
  counter: Counter,
  { amount, timestamp }: PastEntry,
  context: TimeContext,
  onProgress?: ProgressHandler,
): Promise<Counter> {
  // The replay computes the real `valueAfter`.
  const change = computeDeltaChange(0, amount);
  const draftEvent = createUserEvent(
    { counterId: counter.id, change, timestamp, previousSortKey: null },
    context,
  );
  const { sortKey, newReset } = await positionEvent(
    database,
    counter,
    draftEvent,
    context,
  );
  const event = { ...draftEvent, sortKey };
  const firstEvent = newReset ?? event;
  return replayEvents(
    database,
    counter,
    {
      writeEvents: () =>
        insertEvents(database, newReset ? [newReset, event] : [event]),
      firstSortKey: firstEvent.sortKey,
      lastSortKey: event.sortKey,
      days: { firstDay: firstEvent.localDay, lastDay: event.localDay },
      onProgress,
    },
    context.today,
  );
}
