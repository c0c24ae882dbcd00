import type { Counter } from '../domain/counter';
import type { CountEvent } from '../domain/countEvent';
import type { CounterRecord } from './ImportContent';

/** Raise it only for a change that an earlier release would misread. */
export const EXPORT_SCHEMA_VERSION = 1;

/** The arrays of an `ExportFile`. */
export const COLLECTIONS = [
  'counters',
  'events',
  'categories',
  'reminders',
] as const;

interface EventRecord extends Omit<CountEvent, 'timestamp' | 'recordedDay'> {
  /** ISO 8601. */
  at: string;
}

export function toCounterRecord(counter: Counter): Required<CounterRecord> {
  return {
    id: counter.id,
    name: counter.name,
    color: counter.color,
    value: counter.value,
    startValue: counter.startValue,
    step: counter.step,
    suffix: counter.suffix,
    min: counter.min,
    max: counter.max,
    locked: counter.locked,
    categoryId: counter.categoryId,
    archived: counter.archived,
    sortOrder: counter.sortOrder,
    createdAt: counter.createdAt,
    updatedAt: counter.updatedAt,
    currentStreak: counter.currentStreak,
    longestStreak: counter.longestStreak,
    lastActiveDate: counter.lastActiveDate,
    initialValue: counter.initialValue,
    createdDay: counter.createdDay,
    autoResetPeriod: counter.autoResetPeriod,
    goal: counter.goal,
  };
}

export function toEventRecord(event: CountEvent): EventRecord {
  return {
    id: event.id,
    counterId: event.counterId,
    at: new Date(event.timestamp).toISOString(),
    delta: event.delta,
    valueAfter: event.valueAfter,
    kind: event.kind,
    localDay: event.localDay,
    utcOffset: event.utcOffset,
    sortKey: event.sortKey,
    origin: event.origin,
  };
}
