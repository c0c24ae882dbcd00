import type { Counter } from '../domain/counter';
import type { DailyTotal } from '../domain/dailyTotal';
import {
  advanceGoalStreak,
  canAdvanceGoalStreak,
  createGoalStreak,
} from '../domain/goalStreak';
import { ALL_DAYS, type LocalDay } from '../domain/localDay';
import { getPeriodStart, type Calendar } from '../domain/period';
import type { Database } from '../services/Database';
import { readDailyTotals, readDailyTotalsSince } from './dailyTotalRepository';
import { readFirstDay } from './firstDay';

/** The `openPeriodStart` of each counter whose goal has completed a period since. */
function getUnevaluatedStarts(
  counters: Counter[],
  { today, firstWeekday }: Calendar,
): Map<string, LocalDay> {
  const startByCounterId = new Map<string, LocalDay>();
  for (const { id, goal, goalStreak } of counters) {
    const start = goalStreak?.openPeriodStart;
    if (
      goal &&
      start &&
      start < getPeriodStart(today, goal.period, firstWeekday)
    ) {
      startByCounterId.set(id, start);
    }
  }
  return startByCounterId;
}

async function advanceCounter(
  database: Database,
  counter: Counter,
  unevaluatedTotals: DailyTotal[],
  calendar: Calendar,
): Promise<Counter> {
  const { goal } = counter;
  if (goal === null) {
    return counter;
  }

  let { goalStreak } = counter;
  let totals = unevaluatedTotals;
  if (
    goalStreak === null ||
    !canAdvanceGoalStreak(goalStreak, goal, calendar)
  ) {
    totals = await readDailyTotals(database, counter.id, ALL_DAYS);
    const firstDay = await readFirstDay(database, counter);
    goalStreak = createGoalStreak(goal, firstDay, calendar);
  }
  goalStreak = advanceGoalStreak(goalStreak, goal, totals, calendar);
  return { ...counter, goalStreak };
}

/** Returns the counters with their goal streaks advanced to today. It writes nothing. */
export async function advanceGoalStreaks(
  database: Database,
  counters: Counter[],
  calendar: Calendar,
): Promise<Counter[]> {
  const totalsByCounterId = await readDailyTotalsSince(
    database,
    getUnevaluatedStarts(counters, calendar),
  );
  const advancedCounters: Counter[] = [];
  for (const counter of counters) {
    const totals = totalsByCounterId.get(counter.id) ?? [];
    advancedCounters.push(
      await advanceCounter(database, counter, totals, calendar),
    );
  }
  return advancedCounters;
}
