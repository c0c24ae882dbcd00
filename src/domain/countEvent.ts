import type { LocalDay } from './localDay';

export const EVENT_KINDS = ['inc', 'dec', 'set', 'reset'] as const;

/**
 * - `user`: recorded by a person.
 * - `period`: the `reset` that starts a period over.
 * - `bound`: the `reset` that an import adds, to a bound or to the file's value.
 */
export const EVENT_ORIGINS = ['user', 'period', 'bound'] as const;

export type EventKind = (typeof EVENT_KINDS)[number];
export type EventOrigin = (typeof EVENT_ORIGINS)[number];
export type StepKind = 'inc' | 'dec';

/** What an event does to the value. */
export interface ValueChange {
  kind: EventKind;
  delta: number;
  valueAfter: number;
}

/** A counter's events are ordered by `sortKey`, then `id`. */
export interface EventPosition {
  sortKey: number;
  id: string;
}

export interface EventTime {
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
  /** Minutes east of UTC where the event was recorded. */
  utcOffset: number;
  /** The day that the event counts for. It never changes. */
  localDay: LocalDay;
}

export interface CountEvent extends ValueChange, EventPosition, EventTime {
  counterId: string;
  origin: EventOrigin;
  /** The day the user recorded it on this phone; null if imported or automatic. */
  recordedDay: LocalDay | null;
}

/** Sorts before every event. */
export const MIN_POSITION: EventPosition = {
  sortKey: Number.MIN_SAFE_INTEGER,
  id: '',
};

/** Sorts after every event. */
export const MAX_POSITION: EventPosition = {
  sortKey: Number.MAX_SAFE_INTEGER,
  id: '',
};

/** Whether the event makes its day count for the streak. */
export function isActiveEvent({ kind }: ValueChange): boolean {
  return kind === 'inc' || kind === 'set';
}

/** A key after `previousSortKey`, so that a wrong clock cannot reorder events. */
export function getNextSortKey(
  previousSortKey: number | null,
  timestamp: number,
): number {
  return previousSortKey === null
    ? timestamp
    : Math.max(timestamp, previousSortKey + 1);
}
