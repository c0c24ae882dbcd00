import { daysInWeek, monthsInYear } from 'date-fns/constants';
import { getWeekday } from '../../domain/localDay';
import {
  countBuckets,
  getBucketRange,
  type Bucketing,
} from '../../domain/statistics/buckets';
import { useDayText } from '../../hooks/useDayText';
import type { MonthFormat } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/LocaleProvider';

interface BucketText {
  /** As short as the number of buckets requires: `Fri`, `8 Jan`, `J` or `Jan 2027`. */
  getAxisLabel: (bucketIndex: number) => string;
  /** `Wed 6 Jan`, `4 Jan – 8 Jan` or `January 2027`. */
  describeBucket: (bucketIndex: number) => string;
}

function getMonthAxisFormat(monthCount: number): MonthFormat {
  if (monthCount > monthsInYear) {
    return 'shortWithYear';
  }
  return monthCount > monthsInYear / 2 ? 'narrow' : 'short';
}

/** Formats one bucket at a time, because a chart can have thousands. */
export function useBucketText(bucketing: Bucketing): BucketText {
  const { formatMonth, formatWeekday } = useFormatter();
  const { describeDay, describeDayInRange, describeRange } = useDayText();
  const { unit, period } = bucketing;
  const bucketCount = countBuckets(bucketing);

  function getAxisLabel(bucketIndex: number): string {
    const { firstDay } = getBucketRange(bucketing, bucketIndex);
    if (unit === 'month') {
      return formatMonth(firstDay, getMonthAxisFormat(bucketCount));
    }
    return unit === 'day' && bucketCount <= daysInWeek
      ? formatWeekday(getWeekday(firstDay), 'short')
      : describeDayInRange(firstDay, period);
  }

  function describeBucket(bucketIndex: number): string {
    const range = getBucketRange(bucketing, bucketIndex);
    switch (unit) {
      case 'day':
        return describeDay(range.firstDay);
      case 'week':
        return describeRange(range);
      case 'month':
        return formatMonth(range.firstDay, 'longWithYear');
    }
  }

  return { getAxisLabel, describeBucket };
}
