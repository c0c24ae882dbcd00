import type { LocalDay, LocalTime, Weekday } from './localDay';

export type ReminderKind = 'once' | 'daily' | 'weekly' | 'custom';

export interface Reminder {
  id: string;
  counterId: string;
  kind: ReminderKind;
  time: LocalTime;
  /** The day of a `once` reminder, or the anchor of a `custom` one. */
  date: LocalDay | null;
  weekdays: Weekday[];
  /** 2 to 30 for a `custom` reminder. */
  intervalDays: number | null;
  message: string | null;
  enabled: boolean;
  scheduledIds: string[];
  /** ISO 8601 time of the last edit. */
  updatedAt: string;
}
