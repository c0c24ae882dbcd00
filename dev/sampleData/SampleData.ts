import type { Counter } from '../../src/domain/counter';
import type { Reminder } from '../../src/domain/reminder';

/** What was counted on one day, in order. A delta of 0 sets the value to itself. */
export interface SampleDay {
  daysAgo: number;
  deltas: number[];
}

export interface SampleCounter {
  fields: Partial<Counter>;
  categoryName?: string;
  /** Oldest first. The counter was created on the first of them. */
  days: SampleDay[];
  reminders?: Partial<Reminder>[];
}

export interface SampleData {
  categoryNames: string[];
  counters: SampleCounter[];
}

/** The last `dayCount` days, today included, oldest first. */
export function buildDays(
  dayCount: number,
  getDeltas: (daysAgo: number) => number[],
): SampleDay[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const daysAgo = dayCount - 1 - index;
    return { daysAgo, deltas: getDeltas(daysAgo) };
  });
}

export function repeatDelta(delta: number, eventCount: number): number[] {
  return Array<number>(eventCount).fill(delta);
}

/** An integer from `min` to `max` inclusive. The same `seed` gives the same result. */
export function getSeededInteger(
  seed: number,
  min: number,
  max: number,
): number {
  const fraction = Math.abs(Math.sin(seed + 1) * 10_000) % 1;
  return min + Math.floor(fraction * (max - min + 1));
}
