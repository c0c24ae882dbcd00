import type { Counter } from '../domain/counter';
import {
  summarizeCounter,
  type CounterSummary,
} from '../domain/counterSummary';
import type { DayRange } from '../domain/localDay';
import { getPeriodRange, type Calendar } from '../domain/period';
import type { Database } from '../services/Database';
import { advanceGoalStreaks } from './advanceGoalStreaks';
import { readCounters } from './counterRepository';
import { EMPTY_NETS, readAllCurrentNets, readCurrentNets } from './currentNets';
import { repairMisdatedStreaks } from './repairMisdatedStreak';

function getOpenPeriod(
  { goal }: Counter,
  { today, firstWeekday }: Calendar,
): DayRange {
  return getPeriodRange(today, goal?.period ?? 'day', firstWeekday);
}

/** After a flight west, a goal streak stays as it was on the later date that it reached. */
async function keepLaterGoalStreak(
  database: Database,
  summary: CounterSummary,
  calendar: Calendar,
): Promise<CounterSummary> {
  const { goal, lastActiveDate } = summary.counter;
  if (
    goal === null ||
    lastActiveDate === null ||
    lastActiveDate <= calendar.today
  ) {
    return summary;
  }
  const { streak } = await readCounterSummary(database, summary.counter, {
    ...calendar,
    today: lastActiveDate,
  });
  return { ...summary, streak };
}

/** The summary's `counter` has its goal streak advanced to today, but not saved. */
export async function readCounterSummary(
  database: Database,
  counter: Counter,
  calendar: Calendar,
): Promise<CounterSummary> {
  const [advanced] = await advanceGoalStreaks(database, [counter], calendar);
  const nets = await readCurrentNets(
    database,
    counter.id,
    getOpenPeriod(counter, calendar),
    calendar.today,
  );
  const summary = summarizeCounter(advanced ?? counter, nets, calendar);
  return keepLaterGoalStreak(database, summary, calendar);
}

/**
 * Every counter's summary by id, in display order, from a fixed number of
 * queries. It writes nothing, so it works on a full disk.
 */
export async function readCounterSummaries(
  database: Database,
  calendar: Calendar,
): Promise<Map<string, CounterSummary>> {
  const { today } = calendar;
  const stored = await readCounters(database);
  const repaired = await repairMisdatedStreaks(database, stored, today);
  const counters = await advanceGoalStreaks(database, repaired, calendar);
  const netsByCounterId = await readAllCurrentNets(
    database,
    Object.fromEntries(
      counters.map(counter => [counter.id, getOpenPeriod(counter, calendar)]),
    ),
    today,
  );

  const summaries = new Map<string, CounterSummary>();
  for (const counter of counters) {
    const nets = netsByCounterId.get(counter.id) ?? EMPTY_NETS;
    const summary = summarizeCounter(counter, nets, calendar);
    summaries.set(
      counter.id,
      await keepLaterGoalStreak(database, summary, calendar),
    );
  }
  return summaries;
}
