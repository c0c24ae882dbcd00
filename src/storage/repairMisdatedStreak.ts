import type { Counter } from '../domain/counter';
import { addDays, ALL_DAYS, type LocalDay } from '../domain/localDay';
import { getLatestValidDay } from '../domain/period';
import { getDisplayedStreak, rebuildStreak } from '../domain/streak';
import type { Database } from '../services/Database';
import { readActiveDays } from './dailyTotalRepository';

/**
 * A clock that was ahead leaves `lastActiveDate` in the future. One that was
 * behind leaves it before other active days, so the streak seems to have lapsed.
 */
async function isStreakMisdated(
  database: Database,
  counter: Counter,
  today: LocalDay,
): Promise<boolean> {
  const { lastActiveDate, lastEventDay } = counter;
  if (lastActiveDate !== null && lastActiveDate > today) {
    return lastActiveDate > getLatestValidDay(today);
  }
  if (lastEventDay === null || getDisplayedStreak(counter, today) > 0) {
    return false;
  }
  const firstDay =
    lastActiveDate === null ? ALL_DAYS.firstDay : addDays(lastActiveDate, 1);
  const laterActiveDays = await readActiveDays(database, counter.id, {
    firstDay,
    lastDay: today,
  });
  return laterActiveDays.length > 0;
}

/** Rebuilds a streak that was saved on a wrong clock. It writes nothing. */
export async function repairMisdatedStreak(
  database: Database,
  counter: Counter,
  today: LocalDay,
): Promise<Counter> {
  if (!(await isStreakMisdated(database, counter, today))) {
    return counter;
  }
  const activeDays = await readActiveDays(database, counter.id, {
    ...ALL_DAYS,
    lastDay: today,
  });
  return {
    ...counter,
    ...rebuildStreak(counter, activeDays, activeDays, today),
  };
}
