import { daysInWeek, monthsInYear } from 'date-fns/constants';
import {
  countDaysBetween,
  type DayRange,
  type LocalDay,
  type Weekday,
} from '../localDay';
import { getPeriodStart } from '../period';
import { countBuckets, getBucketRange, type Bucketing } from './buckets';
import { countDays } from './statisticsPeriod';

/** A longer period has one row for each month. */
const MAX_DAY_COUNT_IN_WEEK_ROWS = 6 * daysInWeek;
const MAX_DAYS_IN_MONTH = 31;
const ROWS_PER_PAGE = monthsInYear;

interface CalendarCell {
  /** Days since the first day of the period. */
  dayIndex: number;
  rowIndex: number;
  columnIndex: number;
}

/** One page of a period's days, with a row for each week or month. */
export interface CalendarGrid {
  rowUnit: 'week' | 'month';
  columnCount: number;
  /** The first day that each row shows. */
  rowStarts: LocalDay[];
  /** In chronological order. */
  cells: CalendarCell[];
  /** The days on this page. */
  days: DayRange;
  hasEarlierPage: boolean;
}

function buildRowCells(
  { period, unit, firstWeekday }: Bucketing,
  row: DayRange,
  rowIndex: number,
): CalendarCell[] {
  const firstDayIndex = countDaysBetween(period.firstDay, row.firstDay);
  const firstColumnIndex = countDaysBetween(
    getPeriodStart(row.firstDay, unit, firstWeekday),
    row.firstDay,
  );
  return Array.from({ length: countDays(row) }, (_, offset) => ({
    dayIndex: firstDayIndex + offset,
    rowIndex,
    columnIndex: firstColumnIndex + offset,
  }));
}

/** Page 0 ends with `period`, and each further page goes 12 months back. */
export function buildCalendarGrid(
  period: DayRange,
  pageIndex: number,
  firstWeekday: Weekday,
): CalendarGrid {
  const rowUnit =
    countDays(period) > MAX_DAY_COUNT_IN_WEEK_ROWS ? 'month' : 'week';
  const bucketing: Bucketing = { period, unit: rowUnit, firstWeekday };
  const endIndex = countBuckets(bucketing) - pageIndex * ROWS_PER_PAGE;
  const startIndex = Math.max(endIndex - ROWS_PER_PAGE, 0);
  const rows = Array.from({ length: endIndex - startIndex }, (_, rowIndex) =>
    getBucketRange(bucketing, startIndex + rowIndex),
  );
  return {
    rowUnit,
    columnCount: rowUnit === 'week' ? daysInWeek : MAX_DAYS_IN_MONTH,
    rowStarts: rows.map(row => row.firstDay),
    cells: rows.flatMap((row, rowIndex) =>
      buildRowCells(bucketing, row, rowIndex),
    ),
    days: {
      firstDay: getBucketRange(bucketing, startIndex).firstDay,
      lastDay: getBucketRange(bucketing, endIndex - 1).lastDay,
    },
    hasEarlierPage: startIndex > 0,
  };
}
