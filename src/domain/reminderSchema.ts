import * as v from 'valibot';
import { isLocalDay, isLocalTime } from './localDay';
import {
  MAX_INTERVAL_DAYS,
  MIN_INTERVAL_DAYS,
  REMINDER_KINDS,
  type ReminderFields,
} from './reminder';
import { hasReminderPassed, type ZonedInstant } from './reminderOccurrences';
import { createTextSchema } from './text';

const MAX_MESSAGE_LENGTH = 500;

/** The errors that the editor's controls allow. Each has a message under `reminders.errors`. */
type ReminderFieldError = 'pastTime' | 'weekdaysRequired' | 'messageTooLong';

export type ReminderFieldErrors = Partial<
  Record<keyof ReminderFields, ReminderFieldError>
>;

const weekdaySchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
  v.maxValue(7),
);

const intervalDaysSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(MIN_INTERVAL_DAYS),
  v.maxValue(MAX_INTERVAL_DAYS),
);

const messageSchema = createTextSchema(MAX_MESSAGE_LENGTH, 'messageTooLong');

/** Clears the fields that `kind` does not use. */
function normalizeFields(fields: ReminderFields): ReminderFields {
  const { kind, time, date, weekdays, intervalDays, message } = fields;
  return {
    kind,
    time,
    date: kind === 'once' || kind === 'custom' ? date : null,
    weekdays: kind === 'weekly' ? Array.from(new Set(weekdays)).sort() : [],
    intervalDays: kind === 'custom' ? intervalDays : null,
    message: message === '' ? null : message,
  };
}

/** Validates and normalises the editor's input and the import's. */
export const reminderFieldsSchema = v.pipe(
  v.object({
    kind: v.picklist(REMINDER_KINDS),
    time: v.pipe(v.string(), v.check(isLocalTime, 'time is not HH:mm')),
    date: v.nullable(
      v.pipe(v.string(), v.check(isLocalDay, 'date is not YYYY-MM-DD')),
    ),
    weekdays: v.array(weekdaySchema),
    intervalDays: v.nullable(intervalDaysSchema),
    message: v.nullable(messageSchema),
  }),
  v.forward(
    v.check(
      ({ kind, date }) => kind !== 'once' || date !== null,
      'kind once requires date',
    ),
    ['date'],
  ),
  v.forward(
    v.check(
      ({ kind, weekdays }) => kind !== 'weekly' || weekdays.length > 0,
      'weekdaysRequired',
    ),
    ['weekdays'],
  ),
  v.forward(
    v.check(
      ({ kind, intervalDays }) => kind !== 'custom' || intervalDays !== null,
      'kind custom requires intervalDays',
    ),
    ['intervalDays'],
  ),
  v.transform(normalizeFields),
);

/** The editor's errors by field. Unlike the import, it refuses a once reminder that has passed. */
export function validateReminderFields(
  fields: ReminderFields,
  now: ZonedInstant,
): ReminderFieldErrors {
  const issues = v.safeParse(reminderFieldsSchema, fields).issues ?? [];
  const errors = Object.fromEntries(
    issues.map(issue => [v.getDotPath(issue), issue.message]),
  ) as ReminderFieldErrors;
  return hasReminderPassed(fields, now)
    ? { ...errors, time: 'pastTime' }
    : errors;
}
