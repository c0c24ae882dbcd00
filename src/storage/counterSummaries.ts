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
  return summarizeCounter(advanced ?? counter, nets, calendar);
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
  return new Map(
    counters.map(counter => {
      const nets = netsByCounterId.get(counter.id) ?? EMPTY_NETS;
      return [counter.id, summarizeCounter(counter, nets, calendar)];
    }),
  );
}
