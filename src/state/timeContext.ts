import type { Settings } from '../domain/settings';
import { getEventTime, type TimeContext } from '../domain/timeContext';
import type { Locale } from '../i18n/locale';
import type { Clock } from '../services/Clock';
import type { StateStore } from './StateStore';

export function createTimeContext(
  clock: Clock,
  { dayStartHour }: Settings,
  { firstWeekday }: Locale,
): TimeContext {
  const timestamp = clock.getTimestamp();
  const today = getEventTime(timestamp, {
    timeZone: clock,
    dayStartHour,
  }).localDay;
  return { timestamp, today, timeZone: clock, dayStartHour, firstWeekday };
}

/** Reads the clock now. `AppState.today` can lag it by a timer's delay. */
export function getTimeContext(store: StateStore): TimeContext {
  const { settings, locale } = store.getState();
  return createTimeContext(store.services.clock, settings, locale);
}
