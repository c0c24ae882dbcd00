import type { Counter } from './counter';
import type { DayRange, LocalDay, Weekday } from './localDay';
import {
  getLatestValidDay,
  getPeriodRange,
  getPeriodStart,
  type Calendar,
} from './period';

/** The start-over period that holds `day`, or null if the counter never starts over. */
export function getAutoResetRange(
  { autoResetPeriod }: Counter,
  day: LocalDay,
  firstWeekday: Weekday,
): DayRange | null {
  return autoResetPeriod === 'none'
    ? null
    : getPeriodRange(day, autoResetPeriod, firstWeekday);
}

/**
 * The first day of today's period if the counter has started over and no event
 * records that yet, otherwise null.
 */
export function getPendingResetDay(
  counter: Counter,
  { today, firstWeekday }: Calendar,
): LocalDay | null {
  const { autoResetPeriod, lastEventDay } = counter;
  if (autoResetPeriod === 'none') {
    return null;
  }
  const periodStart = getPeriodStart(today, autoResetPeriod, firstWeekday);
  if (lastEventDay === null || lastEventDay < periodStart) {
    return periodStart;
  }
  // An event misdated by years must not suspend starting over until then.
  const isMisdated =
    getPeriodStart(lastEventDay, autoResetPeriod, firstWeekday) > periodStart &&
    lastEventDay > getLatestValidDay(today);
  return isMisdated ? periodStart : null;
}

export function getDisplayedValue(
  counter: Counter,
  calendar: Calendar,
): number {
  return getPendingResetDay(counter, calendar) === null
    ? counter.value
    : counter.startValue;
}
