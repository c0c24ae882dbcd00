import * as v from 'valibot';
import { categoryNameSchema, type Category } from '../domain/category';
import { counterFieldsSchema } from '../domain/counterSchema';
import {
  EVENT_KINDS,
  EVENT_ORIGINS,
  type CountEvent,
} from '../domain/countEvent';
import { getLocalDay, type TimeZone } from '../domain/localDay';
import type { Reminder } from '../domain/reminder';
import { getCalendarDay } from '../domain/reminderOccurrences';
import { reminderFieldsSchema } from '../domain/reminderSchema';
import type { JsonElement } from './backupParser';
import {
  historicalAmountSchema,
  idSchema,
  integerSchema,
  isoTimeSchema,
  localDaySchema,
  streakLengthSchema,
  timestampSchema,
  updatedAtSchema,
  utcOffsetSchema,
} from './fieldSchemas';
import type { CounterRecord } from './ImportContent';
import { ImportError } from './ImportError';

/** The fields that `counterFieldsSchema` does not cover. */
const counterStateSchema = v.object({
  id: idSchema,
  value: historicalAmountSchema,
  archived: v.boolean(),
  sortOrder: integerSchema,
  createdAt: isoTimeSchema,
  updatedAt: updatedAtSchema,
  currentStreak: streakLengthSchema,
  longestStreak: streakLengthSchema,
  lastActiveDate: v.nullable(localDaySchema),
  initialValue: v.optional(historicalAmountSchema),
  createdDay: v.optional(localDaySchema),
});

const eventSchema = v.object({
  id: idSchema,
  counterId: idSchema,
  at: timestampSchema,
  delta: historicalAmountSchema,
  valueAfter: historicalAmountSchema,
  kind: v.picklist(EVENT_KINDS),
  localDay: v.optional(localDaySchema),
  utcOffset: v.optional(utcOffsetSchema),
  sortKey: v.optional(integerSchema),
  origin: v.optional(v.picklist(EVENT_ORIGINS), 'user'),
});

const categorySchema = v.object({
  id: idSchema,
  name: categoryNameSchema,
  sortOrder: integerSchema,
  updatedAt: updatedAtSchema,
});

/** The fields that `reminderFieldsSchema` does not cover. */
const reminderStateSchema = v.object({
  id: idSchema,
  counterId: idSchema,
  enabled: v.boolean(),
  updatedAt: updatedAtSchema,
});

/** Throws an `ImportError` with the path of the first invalid field. */
export function parseElement<Schema extends v.GenericSchema>(
  schema: Schema,
  { key, index, value }: JsonElement,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) {
    return result.output;
  }
  const elementPath = index === undefined ? key : `${key}[${index}]`;
  const fieldPath = v.getDotPath(result.issues[0]);
  throw new ImportError('invalidField', {
    path: fieldPath === null ? elementPath : `${elementPath}.${fieldPath}`,
  });
}

export function parseCounter(
  element: JsonElement,
  timeZone: TimeZone,
): CounterRecord {
  const state = parseElement(counterStateSchema, element);
  return {
    ...parseElement(counterFieldsSchema, element),
    ...state,
    createdDay:
      state.createdDay ??
      getCalendarDay({ timestamp: Date.parse(state.createdAt), timeZone }),
  };
}

export function parseEvent(
  element: JsonElement,
  timeZone: TimeZone,
): CountEvent {
  const record = parseElement(eventSchema, element);
  const utcOffset = record.utcOffset ?? timeZone.getUtcOffset(record.at);
  return {
    id: record.id,
    counterId: record.counterId,
    sortKey: record.sortKey ?? record.at,
    timestamp: record.at,
    utcOffset,
    localDay: record.localDay ?? getLocalDay(record.at, utcOffset),
    kind: record.kind,
    // A reset counts nothing, whatever the file says.
    delta: record.kind === 'reset' ? 0 : record.delta,
    valueAfter: record.valueAfter,
    origin: record.origin,
    recordedDay: null,
  };
}

export function parseCategory(element: JsonElement): Category {
  return parseElement(categorySchema, element);
}

export function parseReminder(element: JsonElement): Reminder {
  return {
    ...parseElement(reminderFieldsSchema, element),
    ...parseElement(reminderStateSchema, element),
    scheduledIds: [],
  };
}
