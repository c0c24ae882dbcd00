import { useTranslation } from 'react-i18next';
import {
  countDaysBetween,
  type DayRange,
  type LocalDay,
} from '../domain/localDay';
import { useFormatter } from '../i18n/LocaleProvider';
import { useAppState } from './useStateStore';

/** A day further from today than this is shown with its year. */
const MAX_DAYS_WITHOUT_YEAR = 183;

type DateLength = 'short' | 'medium' | 'long';

interface DayText {
  /** `Today`, `Yesterday`, `Wed 6 Jan` or `Tue, 3 Feb 2026`. */
  describeDay: (day: LocalDay) => string;
  /** `6 Jan`. All days of one `range` have a year, or none has. */
  describeDayInRange: (day: LocalDay, range: DayRange) => string;
  /** `10 Dec – 8 Jan`. */
  describeRange: (range: DayRange) => string;
  /** `10 Dec 2026 – 8 Jan 2027`. */
  describeRangeWithYear: (range: DayRange) => string;
  /** Always a date, with its year unless it is within half a year of today. */
  describeDate: (day: LocalDay, format: DateLength) => string;
}

export function useDayText(): DayText {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const today = useAppState(state => state.today);

  function isRecent(day: LocalDay): boolean {
    return Math.abs(countDaysBetween(day, today)) <= MAX_DAYS_WITHOUT_YEAR;
  }

  function describeDate(day: LocalDay, format: DateLength): string {
    return formatDay(day, isRecent(day) ? format : `${format}WithYear`);
  }

  function describeDay(day: LocalDay): string {
    switch (countDaysBetween(day, today)) {
      case 0:
        return t('common.today');
      case 1:
        return t('common.yesterday');
      default:
        return describeDate(day, 'medium');
    }
  }

  function describeDayInRange(day: LocalDay, range: DayRange): string {
    return formatDay(day, isRecent(range.firstDay) ? 'short' : 'shortWithYear');
  }

  function joinDays(firstDay: string, lastDay: string): string {
    return firstDay === lastDay
      ? firstDay
      : t('common.dayRange', { firstDay, lastDay });
  }

  return {
    describeDay,
    describeDayInRange,
    describeRange: range =>
      joinDays(
        describeDayInRange(range.firstDay, range),
        describeDayInRange(range.lastDay, range),
      ),
    describeRangeWithYear: ({ firstDay, lastDay }) =>
      joinDays(
        formatDay(firstDay, 'shortWithYear'),
        formatDay(lastDay, 'shortWithYear'),
      ),
    describeDate,
  };
}
