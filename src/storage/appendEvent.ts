import { getPendingResetDay } from '../domain/autoReset';
import type { Counter } from '../domain/counter';
import { isActiveEvent, type ValueChange } from '../domain/countEvent';
import { ALL_DAYS, type LocalDay } from '../domain/localDay';
import { computeStreak, extendStreak, type Streak } from '../domain/streak';
import type { TimeContext } from '../domain/timeContext';
import { createUserEvent } from '../domain/userEvent';
import type { Database } from '../services/Database';
import { readActiveDays } from './dailyTotalRepository';
import { insertEvents } from './eventRepository';
import { buildPeriodReset } from './periodReset';

/** The streak after an active event was inserted for `today`. */
async function readExtendedStreak(
  database: Database,
  counter: Counter,
  today: LocalDay,
): Promise<Streak> {
  const streak = extendStreak(counter, today);
  if (streak.lastActiveDate === today) {
    return streak;
  }
  // The date moved back, so `today` may be the missed day before the stored run.
  const activeDays = await readActiveDays(database, counter.id, ALL_DAYS);
  const recorded = computeStreak(activeDays, today);
  return {
    ...(recorded.currentStreak > streak.currentStreak ? recorded : streak),
    longestStreak: Math.max(recorded.longestStreak, streak.longestStreak),
  };
}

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
  const streak = isActiveEvent(event)
    ? await readExtendedStreak(database, counter, event.localDay)
    : null;
  return {
    ...counter,
    ...streak,
    value: event.valueAfter,
    lastSortKey: event.sortKey,
    lastEventDay: event.localDay,
  };
}
