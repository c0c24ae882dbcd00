import type { Goal } from './goal';
import type { GoalStreak } from './goalStreak';
import type { LocalDay } from './localDay';
import type { Period } from './period';
import { EMPTY_STREAK, type Streak } from './streak';

export type AutoResetPeriod = 'none' | Period;

/** The fields that the editor edits. */
export interface CounterFields {
  name: string;
  /** `#RRGGBB`. */
  color: string;
  startValue: number;
  step: number;
  suffix: string;
  min: number | null;
  max: number | null;
  locked: boolean;
  categoryId: string | null;
  autoResetPeriod: AutoResetPeriod;
  goal: Goal | null;
}

export interface Counter extends CounterFields, Streak {
  id: string;
  /** The value after the last event. Screens show `getDisplayedValue` instead. */
  value: number;
  /** The value before the first event, fixed at creation. */
  initialValue: number;
  archived: boolean;
  sortOrder: number;
  /** ISO 8601. */
  createdAt: string;
  createdDay: LocalDay;
  /** ISO 8601 time of the last edit. Counting and reordering are not edits. */
  updatedAt: string;
  /** The last event's `sortKey`; null with no events. */
  lastSortKey: number | null;
  /** The last event's `localDay`; null with no events. */
  lastEventDay: LocalDay | null;
  /** Null with no goal, or until it is computed from the daily totals. */
  goalStreak: GoalStreak | null;
}

/** A counter with no events. */
export function initializeCounter(
  fields: CounterFields,
  identity: Pick<Counter, 'id' | 'sortOrder' | 'createdAt' | 'createdDay'>,
): Counter {
  return {
    ...fields,
    ...identity,
    ...EMPTY_STREAK,
    value: fields.startValue,
    initialValue: fields.startValue,
    archived: false,
    updatedAt: identity.createdAt,
    lastSortKey: null,
    lastEventDay: null,
    goalStreak: null,
  };
}
