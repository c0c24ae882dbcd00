import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../domain/localDay';
import type { ReminderSchedule } from '../domain/reminder';
import {
  getCalendarDay,
  getNextOccurrence,
  type ZonedInstant,
} from '../domain/reminderOccurrences';
import { useDayText } from './useDayText';

/** Such as "Next: tomorrow". Null if `schedule` has no occurrence after `now`. */
export function useNextOccurrenceText(
  schedule: ReminderSchedule,
  now: ZonedInstant,
  dayFormat: 'medium' | 'long',
): string | null {
  const { t } = useTranslation();
  const { describeDate } = useDayText();
  const occurrence = getNextOccurrence(schedule, now);
  if (occurrence === null) {
    return null;
  }
  switch (countDaysBetween(getCalendarDay(now), occurrence.day)) {
    case 0:
      return t('reminders.next.today');
    case 1:
      return t('reminders.next.tomorrow');
    default:
      return t('reminders.next.onDay', {
        day: describeDate(occurrence.day, dayFormat),
      });
  }
}
