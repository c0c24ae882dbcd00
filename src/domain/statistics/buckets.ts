import { sumAmounts } from '../amount';
import {
  countDaysBetween,
  getEarlierDay,
  type DayRange,
  type Weekday,
} from '../localDay';
import {
  addPeriods,
  getPeriodIndex,
  getPeriodRange,
  type Period,
} from '../period';

/** A division of `period` into days, calendar weeks or calendar months. */
export interface Bucketing {
  period: DayRange;
  unit: Period;
  firstWeekday: Weekday;
}

export function countBuckets({
  period,
  unit,
  firstWeekday,
}: Bucketing): number {
  return (
    getPeriodIndex(period.lastDay, unit, firstWeekday) -
    getPeriodIndex(period.firstDay, unit, firstWeekday) +
    1
  );
}

/** The first and last buckets are clipped to `period`. */
export function getBucketRange(
  { period, unit, firstWeekday }: Bucketing,
  bucketIndex: number,
): DayRange {
  const { firstDay, lastDay } = getPeriodRange(
    addPeriods(period.firstDay, unit, bucketIndex),
    unit,
    firstWeekday,
  );
  return {
    firstDay: bucketIndex === 0 ? period.firstDay : firstDay,
    lastDay: getEarlierDay(lastDay, period.lastDay),
  };
}

/**
 * `dailyNets` has one element for each day of `bucketing.period`. A bucket's sum
 * is null if all its days are.
 */
export function sumByBucket(
  dailyNets: (number | null)[],
  bucketing: Bucketing,
): (number | null)[] {
  if (bucketing.unit === 'day') {
    return dailyNets;
  }
  const periodStart = bucketing.period.firstDay;
  return Array.from({ length: countBuckets(bucketing) }, (_, bucketIndex) => {
    const { firstDay, lastDay } = getBucketRange(bucketing, bucketIndex);
    const nets = dailyNets
      .slice(
        countDaysBetween(periodStart, firstDay),
        countDaysBetween(periodStart, lastDay) + 1,
      )
      .filter(net => net !== null);
    return nets.length === 0 ? null : sumAmounts(nets);
  });
}
