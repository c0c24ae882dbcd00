import { millisecondsInDay, minutesInHour } from 'date-fns/constants';
import type { Clock } from '../src/services/Clock';

/** A Friday. */
export const DEFAULT_NOW = '2027-01-08T12:00:00.000Z';

export interface FakeClockOptions {
  /** ISO 8601 with an offset. */
  now?: string;
  /** An IANA name, such as `Europe/Berlin`. */
  timeZone?: string;
}

/** A clock that moves only when it is told to. */
export interface FakeClock extends Clock {
  /** `now` is ISO 8601 with an offset. */
  setTime(now: string): void;
  advanceTime(milliseconds: number): void;
  /** Advances by `dayCount` times 24 hours. */
  advanceDays(dayCount: number): void;
  setTimeZone(timeZone: string): void;
}

function createOffsetLookup(timeZone: string): Clock['getUtcOffset'] {
  if (timeZone === 'UTC') {
    return () => 0;
  }
  const formatter = new Intl.DateTimeFormat('en', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  return timestamp => {
    const match = /GMT([+-])(\d\d):(\d\d)/.exec(formatter.format(timestamp));
    const [, sign, hours = 0, minutes = 0] = match ?? [];
    const magnitude = Number(hours) * minutesInHour + Number(minutes);
    return sign === '-' ? -magnitude : magnitude;
  };
}

export function createFakeClock({
  now = DEFAULT_NOW,
  timeZone = 'UTC',
}: FakeClockOptions = {}): FakeClock {
  let currentTimestamp = Date.parse(now);
  let lookUpOffset = createOffsetLookup(timeZone);
  return {
    getTimestamp: () => currentTimestamp,
    getUtcOffset: timestamp => lookUpOffset(timestamp),
    setTime(nextNow) {
      currentTimestamp = Date.parse(nextNow);
    },
    advanceTime(milliseconds) {
      currentTimestamp += milliseconds;
    },
    advanceDays(dayCount) {
      currentTimestamp += dayCount * millisecondsInDay;
    },
    setTimeZone(nextTimeZone) {
      lookUpOffset = createOffsetLookup(nextTimeZone);
    },
  };
}
