import type { Category } from '../src/domain/category';
import {
  initializeCounter,
  type Counter,
  type CounterFields,
} from '../src/domain/counter';
import type { CountEvent } from '../src/domain/countEvent';
import { createId } from '../src/domain/ids';
import { getLocalDay, type LocalDay } from '../src/domain/localDay';
import type { Reminder } from '../src/domain/reminder';
import { computeStreak } from '../src/domain/streak';
import { computeDeltaChange } from '../src/domain/valueChange';
import type { Entry } from '../src/state/historyEdits';

const CREATED_AT = '2027-01-01T09:00:00.000Z';

export function buildCounterFields(
  overrides: Partial<CounterFields> = {},
): CounterFields {
  return {
    name: 'Water',
    color: '#55A8FF',
    startValue: 0,
    step: 1,
    suffix: '',
    min: null,
    max: null,
    locked: false,
    categoryId: null,
    autoResetPeriod: 'none',
    goal: null,
    ...overrides,
  };
}

/** A counter with no events, so `value` also sets `initialValue`. */
export function buildCounter(overrides: Partial<Counter> = {}): Counter {
  const createdAt = overrides.createdAt ?? CREATED_AT;
  const counter = initializeCounter(buildCounterFields(overrides), {
    id: createId(),
    sortOrder: 0,
    createdAt,
    createdDay: getLocalDay(Date.parse(createdAt), 0),
  });
  return {
    ...counter,
    initialValue: overrides.value ?? counter.value,
    ...overrides,
  };
}

/** Named "Counter 1", "Counter 2" and so on. */
export function buildCounters(counterCount: number): Counter[] {
  return Array.from({ length: counterCount }, (_, index) =>
    buildCounter({ name: `Counter ${index + 1}`, sortOrder: index }),
  );
}

export function buildEvent(
  overrides: Partial<CountEvent> & Pick<CountEvent, 'counterId'>,
): CountEvent {
  const timestamp =
    overrides.timestamp ??
    Date.parse(`${overrides.localDay ?? '2027-01-08'}T10:00Z`);
  return {
    id: createId(),
    sortKey: timestamp,
    timestamp,
    utcOffset: 0,
    localDay: getLocalDay(timestamp, overrides.utcOffset ?? 0),
    kind: 'inc',
    delta: 1,
    valueAfter: 1,
    origin: 'user',
    recordedDay: null,
    ...overrides,
  };
}

/** A counter and its consistent events: one at 10:00 UTC for each day of `deltaByDay`, ascending. */
export function buildHistory(
  overrides: Partial<Counter>,
  deltaByDay: Record<LocalDay, number>,
): { counter: Counter; events: CountEvent[] } {
  let counter = buildCounter(overrides);
  const events: CountEvent[] = [];
  for (const [localDay, delta] of Object.entries(deltaByDay)) {
    const event = buildEvent({
      counterId: counter.id,
      localDay,
      ...computeDeltaChange(counter.value, delta),
    });
    events.push(event);
    const activeDays = events
      .filter(({ kind }) => kind === 'inc')
      .map(active => active.localDay);
    counter = {
      ...counter,
      ...computeStreak(activeDays, localDay),
      value: event.valueAfter,
      lastSortKey: event.sortKey,
      lastEventDay: localDay,
    };
  }
  return { counter, events };
}

/** `time` is ISO 8601 with an offset. */
export function buildEntry(amount: number, time: string): Entry {
  return { amount, timestamp: Date.parse(time) };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return {
    id: createId(),
    name: 'Health',
    sortOrder: 0,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildReminder(
  overrides: Partial<Reminder> & Pick<Reminder, 'counterId'>,
): Reminder {
  return {
    id: createId(),
    kind: 'daily',
    time: '08:00',
    date: null,
    weekdays: [],
    intervalDays: null,
    message: null,
    enabled: true,
    scheduledIds: [],
    updatedAt: CREATED_AT,
    ...overrides,
  };
}
