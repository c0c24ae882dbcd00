import { getPendingResetDay } from '../domain/autoReset';
import type { Counter } from '../domain/counter';
import { isActiveEvent, type ValueChange } from '../domain/countEvent';
import { extendStreak } from '../domain/streak';
import type { TimeContext } from '../domain/timeContext';
import { createUserEvent } from '../domain/userEvent';
import type { Database } from '../services/Database';
import { insertEvents } from './eventRepository';
import { buildPeriodReset } from './periodReset';

/**
 * Logs `change`, computed from the displayed value, as the counter's last
 * event. The caller holds a transaction and saves the returned counter.
 */
export async function appendEvent(
  database: Database,
  counter: Counter,
  change: ValueChange,
  context: TimeContext,
): Promise<Counter> {
  let previousSortKey = counter.lastSortKey;
  const resetDay = getPendingResetDay(counter, context);
  if (resetDay !== null) {
    const reset = await buildPeriodReset(
      database,
      counter,
      resetDay,
      previousSortKey,
      context,
    );
    await insertEvents(database, [reset]);
    previousSortKey = reset.sortKey;
  }

  const event = createUserEvent(
    {
      counterId: counter.id,
      change,
      timestamp: context.timestamp,
      previousSortKey,
    },
    context,
  );
  await insertEvents(database, [event]);
  return {
    ...counter,
    ...(isActiveEvent(event) ? extendStreak(counter, event.localDay) : null),
    value: event.valueAfter,
    lastSortKey: event.sortKey,
    lastEventDay: event.localDay,
  };
}
