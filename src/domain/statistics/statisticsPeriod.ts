import {
  addDays,
  addMonths,
  countDaysBetween,
  type DayRange,
  type LocalDay,
} from '../localDay';
import { getPeriodStart, type Calendar } from '../period';

export const STATISTICS_RANGES = [
  'last7Days',
  'last30Days',
  'last12Months',
  'allTime',
] as const;

export type StatisticsRange = (typeof STATISTICS_RANGES)[number];

export function countDays({ firstDay, lastDay }: DayRange): number {
  return countDaysBetween(firstDay, lastDay) + 1;
}

/** Every period ends today. `startDay` is the counter's first day. */
export function getStatisticsPeriod(
  range: StatisticsRange,
  startDay: LocalDay,
  { today, firstWeekday }: Calendar,
): DayRange {
  const firstDayByRange = {
    last7Days: addDays(today, -6),
    last30Days: addDays(today, -29),
    last12Months: addMonths(getPeriodStart(today, 'month', firstWeekday), -11),
    allTime: startDay,
  };
  return { firstDay: firstDayByRange[range], lastDay: today };
}

/** It has as many days as `period`, so an unfinished month does not read as a decline. */
export function getPreviousPeriod(period: DayRange): DayRange {
  return {
    firstDay: addDays(period.firstDay, -countDays(period)),
    lastDay: addDays(period.firstDay, -1),
  };
}
