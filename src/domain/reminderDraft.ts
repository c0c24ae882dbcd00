import type { LocalDay } from './localDay';
import { MIN_INTERVAL_DAYS, type ReminderFields } from './reminder';
import {
  getNextDayAt,
  getNextOccurrence,
  type ZonedInstant,
} from './reminderOccurrences';

/** The editor's state. It keeps the fields of every kind, so changing `kind` loses none. */
export interface ReminderDraft extends ReminderFields {
  intervalDays: number;
  message: string;
}

export interface DatedReminderDraft extends ReminderDraft {
  date: LocalDay;
}

const DEFAULT_FIELDS: ReminderFields = {
  kind: 'daily',
  time: '09:00',
  date: null,
  weekdays: [],
  intervalDays: null,
  message: null,
};

export function createReminderDraft(
  now: ZonedInstant,
  fields = DEFAULT_FIELDS,
): ReminderDraft {
  const { kind, time, date, weekdays, intervalDays, message } = fields;
  // An imported custom reminder without `date` keeps its pattern.
  const anchor = kind === 'custom' ? getNextOccurrence(fields, now) : null;
  return {
    kind,
    time,
    date: date ?? anchor?.day ?? null,
    weekdays,
    intervalDays: intervalDays ?? MIN_INTERVAL_DAYS,
    message: message ?? '',
  };
}

/** Until the user picks a date, it follows `draft.time`: today or tomorrow. */
export function resolveDraftDate(
  draft: ReminderDraft,
  now: ZonedInstant,
): DatedReminderDraft {
  return { ...draft, date: draft.date ?? getNextDayAt(draft.time, now) };
}
