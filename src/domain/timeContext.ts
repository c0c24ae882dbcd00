import type { EventTime } from './countEvent';
import { getLocalDay, type TimeZone } from './localDay';
import type { Calendar } from './period';

/** The time of a user action, read once before the action waits for the database. */
export interface TimeContext extends Calendar {
  timestamp: number;
  timeZone: TimeZone;
  dayStartHour: number;
}

export function getEventTime(
  timestamp: number,
  { timeZone, dayStartHour }: Pick<TimeContext, 'timeZone' | 'dayStartHour'>,
): EventTime {
  const utcOffset = timeZone.getUtcOffset(timestamp);
  return {
    timestamp,
    utcOffset,
    localDay: getLocalDay(timestamp, utcOffset, dayStartHour),
  };
}
