import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { getISODay } from 'date-fns/getISODay';

/** A calendar date, `YYYY-MM-DD`. String order is chronological order. */
export type LocalDay = string;

/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;

/** 1 is Monday and 7 is Sunday. */
export type Weekday = number;

/** Both ends are included. */
export interface DayRange {
  firstDay: LocalDay;
  lastDay: LocalDay;
}

export interface TimeZone {
  /** Minutes east of UTC at `timestamp`: 60 in Berlin in winter. */
  getUtcOffset(timestamp: number): number;
}

export const ALL_DAYS: DayRange = {
  firstDay: '0000-01-01',
  lastDay: '9999-12-31',
};

/** Midnight UTC of `day`, so that date-fns never reads the process's time zone. */
function parseDay(day: LocalDay): Date {
  return new UTCDateMini(Date.parse(day));
}

function formatDay(date: Date): LocalDay {
  return date.toISOString().slice(0, 10);
}

export function isLocalDay(text: string): boolean {
  const date = parseDay(text);
  // `Date` also round-trips an extended year and month, such as `+010000-01`.
  return (
    /^\d/.test(text) &&
    !Number.isNaN(date.getTime()) &&
    formatDay(date) === text
  );
}

export function isLocalTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function addDays(day: LocalDay, dayCount: number): LocalDay {
  return formatDay(addDaysToDate(parseDay(day), dayCount));
}

export function addMonths(day: LocalDay, monthCount: number): LocalDay {
  return formatDay(addMonthsToDate(parseDay(day), monthCount));
}

/** Days since 1970-01-01. */
export function getEpochDay(day: LocalDay): number {
  return Date.parse(day) / millisecondsInDay;
}

/** Negative when `endDay` is before `startDay`. */
export function countDaysBetween(startDay: LocalDay, endDay: LocalDay): number {
  return getEpochDay(endDay) - getEpochDay(startDay);
}

export function getEarlierDay(left: LocalDay, right: LocalDay): LocalDay {
  return left < right ? left : right;
}

export function getWeekday(day: LocalDay): Weekday {
  return getISODay(parseDay(day));
}

/** A date whose UTC fields are the wall-clock time at `timestamp`. */
function getWallClockDate(timestamp: number, utcOffset: number): Date {
  return new Date(timestamp + utcOffset * millisecondsInMinute);
}

/** Wall-clock times before `dayStartHour` belong to the previous day. */
export function getLocalDay(
  timestamp: number,
  utcOffset: number,
  dayStartHour = 0,
): LocalDay {
  const shiftedTimestamp = timestamp - dayStartHour * millisecondsInHour;
  return formatDay(getWallClockDate(shiftedTimestamp, utcOffset));
}

export function getLocalTime(timestamp: number, utcOffset: number): LocalTime {
  return getWallClockDate(timestamp, utcOffset).toISOString().slice(11, 16);
}

/**
 * The instant of `time` on the calendar date `day`. A time that a clock change
 * repeats is its first occurrence; one that it skips moves forward by the gap.
 */
export function getTimestampAt(
  timeZone: TimeZone,
  day: LocalDay,
  time: LocalTime,
): number {
  const wallClock = Date.parse(`${day}T${time}:00Z`);
  const offsetBefore = timeZone.getUtcOffset(wallClock - millisecondsInDay);
  const offsetAfter = timeZone.getUtcOffset(wallClock + millisecondsInDay);
  const applyOffset = (utcOffset: number): number =>
    wallClock - utcOffset * millisecondsInMinute;
  const validOffset = [offsetBefore, offsetAfter].find(
    utcOffset => timeZone.getUtcOffset(applyOffset(utcOffset)) === utcOffset,
  );
  return applyOffset(validOffset ?? offsetBefore);
}

export function getDayStartTime(dayStartHour: number): LocalTime {
  return `${String(dayStartHour).padStart(2, '0')}:00`;
}

/**
 * The instant of `time` within the counting day `day`. With `dayStartHour` 3,
 * 01:00 on the 4th is the calendar's 5th.
 */
export function getTimestampWithinDay(
  timeZone: TimeZone,
  day: LocalDay,
  time: LocalTime,
  dayStartHour: number,
): number {
  const isAfterMidnight = time < getDayStartTime(dayStartHour);
  return getTimestampAt(
    timeZone,
    isAfterMidnight ? addDays(day, 1) : day,
    time,
  );
}

export function getDayStartTimestamp(
  timeZone: TimeZone,
  day: LocalDay,
  dayStartHour: number,
): number {
  return getTimestampAt(timeZone, day, getDayStartTime(dayStartHour));
}
