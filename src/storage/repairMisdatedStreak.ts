import type { Counter } from '../domain/counter';
import { ALL_DAYS, type LocalDay } from '../domain/localDay';
import { getLatestValidDay } from '../domain/period';
import { getDisplayedStreak, rebuildStreak } from '../domain/streak';
import type { Database } from '../services/Database';
import { readActiveDays, readLastActiveDays } from './dailyTotalRepository';

/**
 * A clock that was ahead leaves `lastActiveDate` in the future. One that was
 * behind leaves it before other active days, so the streak seems to have lapsed.
 */
function isStreakMisdated(
  { lastActiveDate }: Counter,
  lastRecordedDay: LocalDay | null,
  today: LocalDay,
): boolean {
  if (lastActiveDate !== null && lastActiveDate > today) {
    return lastActiveDate > getLatestValidDay(today);
  }
  return (
    lastRecordedDay !== null &&
    (lastActiveDate === null || lastActiveDate < lastRecordedDay)
  );
}

async function repairStreak(
  database: Database,
  counter: Counter,
  today: LocalDay,
): Promise<Counter> {
  const activeDays = await readActiveDays(database, counter.id, {
    ...ALL_DAYS,
    lastDay: today,
  });
  return {
    ...counter,
    ...rebuildStreak(counter, activeDays, activeDays, today),
  };
}

/** Rebuilds the streaks that were saved on a wrong clock. It writes nothing. */
export async function repairMisdatedStreaks(
  database: Database,
  counters: Counter[],
  today: LocalDay,
): Promise<Counter[]> {
  const lapsedIds = counters
    .filter(counter => getDisplayedStreak(counter, today) === 0)
    .map(counter => counter.id);
  const lastDayById = await readLastActiveDays(database, lapsedIds, today);

  const repairedCounters: Counter[] = [];
  for (const counter of counters) {
    const lastRecordedDay = lastDayById.get(counter.id) ?? null;
    repairedCounters.push(
      isStreakMisdated(counter, lastRecordedDay, today)
        ? await repairStreak(database, counter, today)
        : counter,
    );
  }
  return repairedCounters;
}

export async function repairMisdatedStreak(
  database: Database,
  counter: Counter,
  today: LocalDay,
): Promise<Counter> {
  const [repaired] = await repairMisdatedStreaks(database, [counter], today);
  return repaired ?? counter;
}
