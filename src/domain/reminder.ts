import type { LocalDay, LocalTime, Weekday } from './localDay';

export const REMINDER_KINDS = ['once', 'daily', 'weekly', 'custom'] as const;

export const MIN_INTERVAL_DAYS = 2;
export const MAX_INTERVAL_DAYS = 30;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** When a reminder fires, in wall-clock time. `dayStartHour` does not apply. */
export interface ReminderSchedule {
  kind: ReminderKind;
  time: LocalTime;
  /** The day of a `once` reminder, or the anchor of a `custom` one. */
  date: LocalDay | null;
  /** Ascending, for a `weekly` reminder. */
  weekdays: Weekday[];
  /** 2 to 30 for a `custom` reminder. */
  intervalDays: number | null;
}

/** The fields that the editor edits. */
export interface ReminderFields extends ReminderSchedule {
  /** Null selects the default text. */
  message: string | null;
}

export interface Reminder extends ReminderFields {
  id: string;
  counterId: string;
  enabled: boolean;
  scheduledIds: string[];
  /** ISO 8601 time of the last edit. */
  updatedAt: string;
}
