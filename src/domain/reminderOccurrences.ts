import { daysInWeek } from 'date-fns/constants';
import {
  addDays,
  countDaysBetween,
  getLocalDay,
  getTimestampAt,
  getWeekday,
  type LocalDay,
  type LocalTime,
} from './localDay';
import { MIN_INTERVAL_DAYS, type ReminderSchedule } from './reminder';
import type { TimeContext } from './timeContext';

export type ZonedInstant = Pick<TimeContext, 'timestamp' | 'timeZone'>;

interface Occurrence {
  day: LocalDay;
  timestamp: number;
}

/** An imported custom reminder can lack `date`. A constant keeps its pattern stable. */
const DEFAULT_ANCHOR_DAY: LocalDay = '1970-01-01';

/** The date on the calendar, whatever `dayStartHour` is. */
export function getCalendarDay({
  timestamp,
  timeZone,
}: ZonedInstant): LocalDay {
  return getLocalDay(timestamp, timeZone.getUtcOffset(timestamp));
}

/** Today if `time` is strictly after `now`, otherwise tomorrow. */
export function getNextDayAt(time: LocalTime, now: ZonedInstant): LocalDay {
  const today = getCalendarDay(now);
  return getTimestampAt(now.timeZone, today, time) > now.timestamp
    ? today
    : addDays(today, 1);
}

/** The first day of `schedule` on or after `startDay`. */
function findScheduledDay(
  { kind, date, weekdays, intervalDays }: ReminderSchedule,
  startDay: LocalDay,
): LocalDay | null {
  switch (kind) {
    case 'once':
      return date !== null && date >= startDay ? date : null;
    case 'daily':
      return startDay;
    case 'weekly': {
      const days = Array.from({ length: daysInWeek }, (_, index) =>
        addDays(startDay, index),
      );
      return days.find(day => weekdays.includes(getWeekday(day))) ?? null;
    }
    case 'custom': {
      const anchorDay = date ?? DEFAULT_ANCHOR_DAY;
      const interval = intervalDays ?? MIN_INTERVAL_DAYS;
      const elapsedDays = Math.max(countDaysBetween(anchorDay, startDay), 0);
      return addDays(anchorDay, Math.ceil(elapsedDays / interval) * interval);
    }
  }
}

/** The first occurrence strictly after `now`, or null if there is none. */
export function getNextOccurrence(
  schedule: ReminderSchedule,
  now: ZonedInstant,
): Occurrence | null {
  const day = findScheduledDay(schedule, getNextDayAt(schedule.time, now));
  return day === null
    ? null
    : { day, timestamp: getTimestampAt(now.timeZone, day, schedule.time) };
}

/** The next `maxCount` occurrences after `now`, or as many as there are. */
export function listOccurrences(
  schedule: ReminderSchedule,
  now: ZonedInstant,
  maxCount: number,
): Occurrence[] {
  const occurrence = maxCount > 0 ? getNextOccurrence(schedule, now) : null;
  if (occurrence === null) {
    return [];
  }
  const { timestamp } = occurrence;
  return [
    occurrence,
    ...listOccurrences(schedule, { ...now, timestamp }, maxCount - 1),
  ];
}

/** True for a once reminder whose time is not after `now`. */
export function hasReminderPassed(
  schedule: ReminderSchedule,
  now: ZonedInstant,
): boolean {
  return schedule.kind === 'once' && getNextOccurrence(schedule, now) === null;
}
