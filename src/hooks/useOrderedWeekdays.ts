import { daysInWeek } from 'date-fns/constants';
import type { Weekday } from '../domain/localDay';
import { useLocale } from '../i18n/LocaleProvider';

/** The seven weekdays, from the locale's first. */
export function useOrderedWeekdays(): Weekday[] {
  const { firstWeekday } = useLocale();
  return Array.from(
    { length: daysInWeek },
    (_, offset) => ((firstWeekday - 1 + offset) % daysInWeek) + 1,
  );
}
