import type { Counter } from '../domain/counter';
import {
  summarizeCounter,
  type CounterSummary,
} from '../domain/counterSummary';
import { getFirstCountingDay, type DailyTotal } from '../domain/dailyTotal';
import {
  advanceGoalStreak,
  canAdvanceGoalStreak,
  createGoalStreak,
} from '../domain/goalStreak';
import { ALL_DAYS, type LocalDay } from '../domain/localDay';
import type { Calendar } from '../domain/period';
import type { Database } from '../services/Database';
import { readCounters } from './counterRepository';
import { readDailyTotals, readDailyTotalsSince } from './dailyTotalRepository';
import { repairMisdatedStreak } from './repairMisdatedStreak';

/** The first day whose total the counter's summary depends on. */
function getFirstRecentDay(counter: Counter, today: LocalDay): LocalDay {
  return counter.goalStreak?.openPeriodStart ?? today;
}

async function buildSummary(
  database: Database,
  counter: Counter,
  recentTotals: DailyTotal[],
  calendar: Calendar,
): Promise<CounterSummary> {
  const { goal, createdDay } = counter;
  if (goal === null) {
    return summarizeCounter(counter, recentTotals, calendar);
  }

  let { goalStreak } = counter;
  let totals = recentTotals;
  if (
    goalStreak === null ||
    !canAdvanceGoalStreak(goalStreak, goal, calendar)
  ) {
    totals = await readDailyTotals(database, counter.id, ALL_DAYS);
    const firstDay = getFirstCountingDay(createdDay, totals);
    goalStreak = createGoalStreak(goal, firstDay, calendar);
  }
  goalStreak = advanceGoalStreak(goalStreak, goal, totals, calendar);
  return summarizeCounter({ ...counter, goalStreak }, totals, calendar);
}

/** The summary's `counter` has its goal streak advanced to today, but not saved. */
export async function readCounterSummary(
  database: Database,
  counter: Counter,
  calendar: Calendar,
): Promise<CounterSummary> {
  const firstDay = getFirstRecentDay(counter, calendar.today);
  const recentTotals = await readDailyTotals(database, counter.id, {
    ...ALL_DAYS,
    firstDay,
  });
  return buildSummary(database, counter, recentTotals, calendar);
}

/** Every counter's summary by id, in display order. It writes nothing, so it works on a full disk. */
export async function readCounterSummaries(
  database: Database,
  calendar: Calendar,
): Promise<Map<string, CounterSummary>> {
  const { today } = calendar;
  const storedCounters = await readCounters(database);
  const totalsByCounterId = await readDailyTotalsSince(
    database,
    new Map(
      storedCounters.map(counter => [
        counter.id,
        getFirstRecentDay(counter, today),
      ]),
    ),
  );

  const summaries = new Map<string, CounterSummary>();
  for (const storedCounter of storedCounters) {
    const counter = await repairMisdatedStreak(database, storedCounter, today);
    const recentTotals = totalsByCounterId.get(counter.id) ?? [];
    summaries.set(
      counter.id,
      await buildSummary(database, counter, recentTotals, calendar),
    );
  }
  return summaries;
}
