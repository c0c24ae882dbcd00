import {
  getLocalTime,
  getTimestampWithinDay,
  type LocalDay,
  type LocalTime,
} from './localDay';
import type { TimeContext } from './timeContext';

/** When an added entry happened. */
export interface EntryTime {
  /** While true, `day` and `time` are ignored. */
  isNow: boolean;
  /** The day that the entry counts for. */
  day: LocalDay;
  time: LocalTime;
}

/** The present wall-clock time on `day`, or now if `day` is undefined. */
export function createEntryTime(
  day: LocalDay | undefined,
  { timestamp, timeZone, today }: TimeContext,
): EntryTime {
  return {
    isNow: day === undefined,
    day: day ?? today,
    time: getLocalTime(timestamp, timeZone.getUtcOffset(timestamp)),
  };
}

/** Null for now. */
export function getEntryTimestamp(
  { isNow, day, time }: EntryTime,
  { timeZone, dayStartHour }: TimeContext,
): number | null {
  return isNow
    ? null
    : getTimestampWithinDay(timeZone, day, time, dayStartHour);
}

export function isFutureEntryTime(
  entryTime: EntryTime,
  context: TimeContext,
): boolean {
  const timestamp = getEntryTimestamp(entryTime, context);
  return timestamp !== null && timestamp > context.timestamp;
}
