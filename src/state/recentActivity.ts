import type { CounterSummary } from '../domain/counterSummary';
import { ALL_DAYS } from '../domain/localDay';
import {
  computeStreakDots,
  getDotsStartDay,
  type StreakDot,
} from '../domain/streakDots';
import { readDailyTotals } from '../storage/dailyTotalRepository';
import { findLastRecordedEvent } from '../storage/eventRepository';
import { readFirstDay } from '../storage/firstDay';
import type { StateStore } from './StateStore';
import { getTimeContext } from './timeContext';

/** Reads daily totals only. */
export function readStreakDots(
  store: StateStore,
  { counter }: CounterSummary,
): Promise<StreakDot[]> {
  const calendar = getTimeContext(store);
  return store.storage.runExclusive(async database => {
    const firstDay = await readFirstDay(database, counter);
    const totals = await readDailyTotals(database, counter.id, {
      ...ALL_DAYS,
      firstDay: getDotsStartDay(counter.goal, calendar),
    });
    return computeStreakDots(counter.goal, { firstDay, totals }, calendar);
  });
}

/** Whether `undoLastEntry` has an event to remove. */
export async function hasUndoableEntry(
  store: StateStore,
  { counter }: CounterSummary,
): Promise<boolean> {
  const { today } = getTimeContext(store);
  const event = await store.storage.runExclusive(database =>
    findLastRecordedEvent(database, counter.id, today),
  );
  return event !== undefined;
}
