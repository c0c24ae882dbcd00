import type { Reminder, ReminderSchedule } from './reminder';
import {
  getNextOccurrence,
  listOccurrences,
  type ZonedInstant,
} from './reminderOccurrences';

/** How many dated triggers a custom reminder gets when no limit applies. */
const CUSTOM_OCCURRENCE_COUNT = 10;

/** What the operating system can fire by itself: one date, every day, or one weekday. */
export interface TriggerSchedule extends ReminderSchedule {
  kind: 'once' | 'daily' | 'weekly';
}

export interface Trigger {
  /** Derived from the reminder's id and `schedule`, so it is the same in every time zone. */
  id: string;
  reminderId: string;
  schedule: TriggerSchedule;
  /** The next time that it fires. */
  timestamp: number;
}

function splitSchedule(
  schedule: ReminderSchedule,
  now: ZonedInstant,
  occurrenceCount: number,
): TriggerSchedule[] {
  const { kind, time, weekdays } = schedule;
  const base = { time, date: null, weekdays: [], intervalDays: null };
  switch (kind) {
    case 'daily':
      return [{ ...base, kind }];
    case 'weekly':
      return weekdays.map(weekday => ({ ...base, kind, weekdays: [weekday] }));
    case 'once':
    case 'custom':
      return listOccurrences(schedule, now, occurrenceCount).map(({ day }) => ({
        ...base,
        kind: 'once',
        date: day,
      }));
  }
}

/** The triggers that `reminder` needs after `now`. `occurrenceCount` limits the dated ones. */
export function listTriggers(
  reminder: Reminder,
  now: ZonedInstant,
  occurrenceCount = CUSTOM_OCCURRENCE_COUNT,
): Trigger[] {
  return splitSchedule(reminder, now, occurrenceCount).flatMap(schedule => {
    const occurrence = getNextOccurrence(schedule, now);
    const dayPattern = schedule.date ?? schedule.weekdays[0] ?? 'daily';
    return occurrence === null
      ? []
      : {
          id: `${reminder.id}/${dayPattern}/${schedule.time}`,
          reminderId: reminder.id,
          schedule,
          timestamp: occurrence.timestamp,
        };
  });
}

function isRepeating(trigger: Trigger): boolean {
  return trigger.schedule.kind !== 'once';
}

function compareTimestamps(left: Trigger, right: Trigger): number {
  return left.timestamp - right.timestamp;
}

/**
 * Selects at most `triggerLimit` triggers: repeating ones in the order of
 * `reminders`, then each dated reminder's next occurrence, then the earliest of
 * the rest. A weekly reminder gets all its weekdays or none.
 */
export function allocateTriggers(
  reminders: Reminder[],
  now: ZonedInstant,
  triggerLimit: number,
): Trigger[] {
  const repeatingTriggers: Trigger[] = [];
  const nextTriggers: Trigger[] = [];
  const laterTriggers: Trigger[] = [];
  for (const reminder of reminders) {
    const triggers = listTriggers(reminder, now);
    if (!triggers.some(isRepeating)) {
      nextTriggers.push(...triggers.slice(0, 1));
      laterTriggers.push(...triggers.slice(1));
    } else if (repeatingTriggers.length + triggers.length <= triggerLimit) {
      repeatingTriggers.push(...triggers);
    }
  }
  return [
    ...repeatingTriggers,
    ...nextTriggers.sort(compareTimestamps),
    ...laterTriggers.sort(compareTimestamps),
  ].slice(0, triggerLimit);
}
