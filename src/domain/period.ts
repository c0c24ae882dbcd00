import { daysInWeek, monthsInYear } from 'date-fns/constants';
import {
  addDays,
  addMonths,
  getEpochDay,
  getWeekday,
  type DayRange,
  type LocalDay,
  type Weekday,
} from './localDay';

export const PERIODS = ['day', 'week', 'month'] as const;

export type Period = (typeof PERIODS)[number];

/** What the counting rules need to know about the present. */
export interface Calendar {
  today: LocalDay;
  firstWeekday: Weekday;
}

/**
 * A change of time zone moves the date back by at most this many days. A day
 * further ahead of today was recorded on a wrong clock.
 */
const MAX_TIME_ZONE_DAY_SHIFT = 2;

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** The latest day that a correct clock can have recorded by `today`. */
export function getLatestValidDay(today: LocalDay): LocalDay {
  return addDays(today, MAX_TIME_ZONE_DAY_SHIFT);
}

export function getPeriodStart(
  day: LocalDay,
  period: Period,
  firstWeekday: Weekday,
): LocalDay {
  switch (period) {
    case 'day':
      return day;
    case 'week':
      return addDays(
        day,
        -((getWeekday(day) - firstWeekday + daysInWeek) % daysInWeek),
      );
    case 'month':
      return `${day.slice(0, 7)}-01`;
  }
}

export function addPeriods(
  day: LocalDay,
  period: Period,
  periodCount: number,
): LocalDay {
  switch (period) {
    case 'day':
      return addDays(day, periodCount);
    case 'week':
      return addDays(day, periodCount * daysInWeek);
    case 'month':
      return addMonths(day, periodCount);
  }
}

export function getPeriodRange(
  day: LocalDay,
  period: Period,
  firstWeekday: Weekday,
): DayRange {
  if (period === 'day') {
    return { firstDay: day, lastDay: day };
  }
  const firstDay = getPeriodStart(day, period, firstWeekday);
  return { firstDay, lastDay: addDays(addPeriods(firstDay, period, 1), -1) };
}

/** Numbers the periods so that consecutive ones differ by 1. */
export function getPeriodIndex(
  day: LocalDay,
  period: Period,
  firstWeekday: Weekday,
): number {
  switch (period) {
    case 'day':
      return getEpochDay(day);
    case 'week':
      return Math.floor(
        (getEpochDay(day) + EPOCH_WEEKDAY - firstWeekday) / daysInWeek,
      );
    case 'month':
      return Number(day.slice(0, 4)) * monthsInYear + Number(day.slice(5, 7));
  }
}
