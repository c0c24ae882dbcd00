import { millisecondsInHour } from 'date-fns/constants';
import { getPendingResetDay } from '../../src/domain/autoReset';
import type { Counter } from '../../src/domain/counter';
import {
  MAX_POSITION,
  MIN_POSITION,
  type CountEvent,
} from '../../src/domain/countEvent';
import { addDays, ALL_DAYS, getTimestampAt } from '../../src/domain/localDay';
import type { TimeContext } from '../../src/domain/timeContext';
import { createUserEvent } from '../../src/domain/userEvent';
import {
  computeDeltaChange,
  computeSetChange,
} from '../../src/domain/valueChange';
import type { Database } from '../../src/services/Database';
import { saveTally } from '../../src/storage/counterRepository';
import { insertEvents } from '../../src/storage/eventRepository';
import { buildPeriodReset } from '../../src/storage/periodReset';
import { replayEvents } from '../../src/storage/replayEvents';
import { getSeededInteger, type SampleDay } from './SampleData';

const FIRST_EVENT_TIME = '07:00';
const MAX_EVENT_SPAN = 14 * millisecondsInHour;

/** Spreads `eventCount` events over `context.today`, none of them in the future. */
function getEventTimestamp(
  context: TimeContext,
  index: number,
  eventCount: number,
): number {
  const startTimestamp = Math.min(
    getTimestampAt(context.timeZone, context.today, FIRST_EVENT_TIME),
    context.timestamp,
  );
  const span = Math.min(MAX_EVENT_SPAN, context.timestamp - startTimestamp);
  const jitter = getSeededInteger(startTimestamp + index, 0, 99) / 100;
  return Math.floor(startTimestamp + (span * (index + jitter)) / eventCount);
}

/** The events that the app would have stored if `days` had been counted in it. */
async function buildEvents(
  database: Database,
  counter: Counter,
  days: SampleDay[],
  currentContext: TimeContext,
): Promise<CountEvent[]> {
  const events: CountEvent[] = [];
  const getLastSortKey = (): number | null => events.at(-1)?.sortKey ?? null;

  for (const { daysAgo, deltas } of days.filter(day => day.deltas.length > 0)) {
    const context = {
      ...currentContext,
      today: addDays(currentContext.today, -daysAgo),
    };
    const lastEventDay = events.at(-1)?.localDay ?? null;
    const resetDay = getPendingResetDay({ ...counter, lastEventDay }, context);
    if (resetDay !== null) {
      events.push(
        await buildPeriodReset(
          database,
          counter,
          resetDay,
          getLastSortKey(),
          context,
        ),
      );
    }
    for (const [index, delta] of deltas.entries()) {
      const value = events.at(-1)?.valueAfter ?? counter.initialValue;
      const input = {
        counterId: counter.id,
        change:
          delta === 0
            ? computeSetChange(value, value)
            : computeDeltaChange(value, delta),
        timestamp: getEventTimestamp(context, index, deltas.length),
        previousSortKey: getLastSortKey(),
      };
      events.push(createUserEvent(input, context));
    }
  }
  return events;
}

/** `counter` is stored and has no events. The caller holds a transaction. */
export async function writeHistory(
  database: Database,
  counter: Counter,
  days: SampleDay[],
  context: TimeContext,
): Promise<void> {
  const events = await buildEvents(database, counter, days, context);
  const replayedCounter = await replayEvents(
    database,
    counter,
    {
      writeEvents: () => insertEvents(database, events),
      firstSortKey: MIN_POSITION.sortKey,
      lastSortKey: MAX_POSITION.sortKey,
      days: ALL_DAYS,
    },
    context.today,
  );
  await saveTally(database, replayedCounter);
}
