import type { LocalDay } from './localDay';
import { MIN_INTERVAL_DAYS, type ReminderFields } from './reminder';
import {
  getCalendarDay,
  getNextOccurrence,
  type ZonedInstant,
} from './reminderOccurrences';

/** The editor's state. Every field has a value, so changing `kind` loses none. */
export interface ReminderDraft extends ReminderFields {
  date: LocalDay;
  intervalDays: number;
  message: string;
}

const DEFAULT_FIELDS: ReminderFields = {
  kind: 'daily',
  time: '09:00',
  date: null,
  weekdays: [],
  intervalDays: null,
  message: null,
};

/** A missing `date` becomes the day of the next occurrence. */
export function createReminderDraft(
  now: ZonedInstant,
  fields = DEFAULT_FIELDS,
): ReminderDraft {
  const nextDay = getNextOccurrence(fields, now)?.day ?? getCalendarDay(now);
  return {
    kind: fields.kind,
    time: fields.time,
    date: fields.date ?? nextDay,
    weekdays: fields.weekdays,
    intervalDays: fields.intervalDays ?? MIN_INTERVAL_DAYS,
    message: fields.message ?? '',
  };
}
