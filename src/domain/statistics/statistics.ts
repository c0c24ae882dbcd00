import { roundAmount, sumAmounts } from '../amount';
import { getDailyNet, type DailyTotal } from '../dailyTotal';
import {
  addDays,
  countDaysBetween,
  type DayRange,
  type LocalDay,
} from '../localDay';
import { countDays } from './statisticsPeriod';
import { computeWeekdayAverages } from './weekdayAverages';

/** A daily total that an integer identifies, so that no date is parsed per day. */
export interface IndexedTotal extends Omit<
  DailyTotal,
  'localDay' | 'activeEventCount'
> {
  /** Days since the first day of the period. */
  dayIndex: number;
}

interface StatisticsInput {
  period: DayRange;
  /** The earliest of the creation day, the first event's day and today. */
  startDay: LocalDay;
  /** The period's totals, in any order. */
  totals: IndexedTotal[];
  /** The latest closing before the period, or the counter's `initialValue`. */
  opening: Closing;
  /** The net of the previous period. */
  previousNet: number;
}

export type Closing = Pick<DailyTotal, 'closingValue' | 'closingSortKey'>;

export interface Statistics {
  period: DayRange;
  /** One for each day of `period`; null where the user recorded nothing. */
  dailyNets: (number | null)[];
  /** The value at the end of each day of `period`. */
  runningValues: number[];
  /** The value before the first day of `period`. */
  openingValue: number;
  /** Whether the user recorded an event in `period`, even if its net is 0. */
  hasActivity: boolean;
  /** 0 or more. */
  added: number;
  /** 0 or less. */
  removed: number;
  net: number;
  dailyAverage: number;
  /** Null unless the counter is younger than `period`. */
  averageSinceStart: number | null;
  /** The recorded day with the highest net, the latest on a tie. */
  bestDay: { day: LocalDay; net: number } | null;
  /** 0.5 for +50%. Null when the previous period's net is 0. */
  trend: number | null;
  /** Monday first. Days before the counter started are left out. */
  weekdayAverages: (number | null)[];
}

function computeRunningValues(
  totalsByDay: (IndexedTotal | null)[],
  opening: Closing,
): number[] {
  let latest = opening;
  return totalsByDay.map(total => {
    if (total && total.closingSortKey >= latest.closingSortKey) {
      latest = total;
    }
    return latest.closingValue;
  });
}

function findBestDay(
  dailyNets: Statistics['dailyNets'],
  firstDay: LocalDay,
): Statistics['bestDay'] {
  const net = dailyNets.reduce<number>(
    (maxNet, dailyNet) => Math.max(maxNet, dailyNet ?? -Infinity),
    -Infinity,
  );
  const dayIndex = dailyNets.lastIndexOf(net);
  return dayIndex === -1 ? null : { day: addDays(firstDay, dayIndex), net };
}

export function computeStatistics({
  period,
  startDay,
  totals,
  opening,
  previousNet,
}: StatisticsInput): Statistics {
  const dayCount = countDays(period);
  const totalsByDay = Array<IndexedTotal | null>(dayCount).fill(null);
  for (const total of totals) {
    totalsByDay[total.dayIndex] = total;
  }
  const dailyNets = totalsByDay.map(total =>
    total && total.userEventCount > 0 ? getDailyNet(total) : null,
  );
  const added = sumAmounts(totals.map(total => total.positiveDeltaSum));
  const removed = sumAmounts(totals.map(total => total.negativeDeltaSum));
  const net = roundAmount(added + removed);
  const startIndex = Math.max(countDaysBetween(period.firstDay, startDay), 0);

  return {
    period,
    dailyNets,
    runningValues: computeRunningValues(totalsByDay, opening),
    openingValue: opening.closingValue,
    hasActivity: dailyNets.some(dailyNet => dailyNet !== null),
    added,
    removed,
    net,
    dailyAverage: net / dayCount,
    averageSinceStart: startIndex > 0 ? net / (dayCount - startIndex) : null,
    bestDay: findBestDay(dailyNets, period.firstDay),
    trend:
      previousNet === 0 ? null : (net - previousNet) / Math.abs(previousNet),
    weekdayAverages: computeWeekdayAverages(
      dailyNets.slice(startIndex),
      addDays(period.firstDay, startIndex),
    ),
  };
}
