import { getAutoResetRange } from '../domain/autoReset';
import type { Counter } from '../domain/counter';
import type { CountEvent } from '../domain/countEvent';
import type { DayRange } from '../domain/localDay';
import { getEventTime, type TimeContext } from '../domain/timeContext';
import { createUserEvent } from '../domain/userEvent';
import { computeDeltaChange } from '../domain/valueChange';
import type { Database } from '../services/Database';
import { readDailyTotals } from './dailyTotalRepository';
import {
  insertEvents,
  readEventsAfter,
  readEventsBefore,
} from './eventRepository';
import { buildPeriodReset, findPeriodReset } from './periodReset';
import { replayEvents, type ProgressHandler } from './replayEvents';

export interface PastEntry {
  /** Not 0. */
  amount: number;
  timestamp: number;
}

/** The reset that must precede an entry at `timestamp` if it is the first of `period`. */
async function buildMissingReset(
  database: Database,
  counter: Counter,
  period: DayRange,
  timestamp: number,
  context: TimeContext,
): Promise<CountEvent | null> {
  const position = { sortKey: timestamp, id: '' };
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

/** Logs `entry` at its own time. The caller holds a transaction and saves the returned counter. */
export async function insertPastEvent(
  database: Database,
  counter: Counter,
  { amount, timestamp }: PastEntry,
  context: TimeContext,
  onProgress?: ProgressHandler,
): Promise<Counter> {
  const { localDay } = getEventTime(timestamp, context);
  const period = getAutoResetRange(counter, localDay, context.firstWeekday);
  const storedReset =
    period && (await findPeriodReset(database, counter, period.firstDay));
  const newReset =
    period &&
    (await buildMissingReset(database, counter, period, timestamp, context));

  const event = createUserEvent(
    {
      counterId: counter.id,
      // The replay computes the real `valueAfter`.
      change: computeDeltaChange(0, amount),
      timestamp,
      previousSortKey: (storedReset ?? newReset)?.sortKey ?? null,
    },
    context,
  );
  return replayEvents(
    database,
    counter,
    {
      writeEvents: () =>
        insertEvents(database, newReset ? [newReset, event] : [event]),
      firstSortKey: (newReset ?? event).sortKey,
      lastSortKey: event.sortKey,
      days: { firstDay: (newReset ?? event).localDay, lastDay: localDay },
      onProgress,
    },
    context.today,
  );
}
