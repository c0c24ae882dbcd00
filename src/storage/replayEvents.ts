import type { Counter } from '../domain/counter';
import {
  MAX_POSITION,
  type CountEvent,
  type EventPosition,
} from '../domain/countEvent';
import {
  ALL_DAYS,
  getEarlierDay,
  type DayRange,
  type LocalDay,
} from '../domain/localDay';
import { rebuildStreak, type Streak } from '../domain/streak';
import { reapplyChange } from '../domain/valueChange';
import type { Database } from '../services/Database';
import {
  estimateEventCountSince,
  readActiveDays,
} from './dailyTotalRepository';
import {
  readEventsAfter,
  readEventsBefore,
  updateEventValues,
} from './eventRepository';
import type { ProgressHandler } from './progress';
import { BATCH_ROW_COUNT } from './statements';

/** An insertion or deletion of events anywhere in one counter's history. */
interface HistoryEdit {
  /** Inserts and deletes the events. */
  writeEvents: () => Promise<void>;
  /** The lowest `sortKey` among those events. */
  firstSortKey: number;
  /** The highest `sortKey` among those events. */
  lastSortKey: number;
  /** Covers the `localDay` of each of those events. */
  days: DayRange;
  /** Called only when the replay takes more than one batch. It may throw to cancel. */
  onProgress?: ProgressHandler;
}

/** Recomputes events from `edit.firstSortKey` on. Returns the earliest day whose net changed. */
async function recomputeValues(
  database: Database,
  counter: Counter,
  edit: HistoryEdit,
): Promise<LocalDay> {
  let position: EventPosition = { sortKey: edit.firstSortKey, id: '' };
  const [previousEvent] = await readEventsBefore(
    database,
    counter.id,
    position,
    1,
  );
  let value = previousEvent?.valueAfter ?? counter.initialValue;
  let firstChangedDay = edit.days.firstDay;
  let replayedCount = 0;
  let estimatedCount: number | undefined;

  for (;;) {
    const events = await readEventsAfter(
      database,
      counter.id,
      position,
      BATCH_ROW_COUNT,
    );
    const changedEvents: CountEvent[] = [];
    for (const event of events) {
      const change = reapplyChange(value, event);
      if (change.delta !== event.delta) {
        firstChangedDay = getEarlierDay(firstChangedDay, event.localDay);
      }
      if (
        change.delta !== event.delta ||
        change.valueAfter !== event.valueAfter
      ) {
        changedEvents.push({ ...event, ...change });
      }
      value = change.valueAfter;
      position = event;
    }
    await updateEventValues(database, changedEvents);

    // Past the edit, an unchanged `valueAfter` means that all later events are unchanged.
    const hasConverged =
      position.sortKey > edit.lastSortKey &&
      value === events.at(-1)?.valueAfter;
    if (hasConverged || events.length < BATCH_ROW_COUNT) {
      return firstChangedDay;
    }
    replayedCount += events.length;
    estimatedCount ??= await estimateEventCountSince(
      database,
      counter.id,
      edit.firstSortKey,
    );
    edit.onProgress?.(replayedCount / estimatedCount);
  }
}

/** `previousDays` are the active days within `range` before the edit. Null if they are unchanged. */
async function recomputeStreak(
  database: Database,
  counter: Counter,
  range: DayRange,
  previousDays: LocalDay[],
  today: LocalDay,
): Promise<Streak | null> {
  const currentDays = await readActiveDays(database, counter.id, range);
  if (currentDays.join() === previousDays.join()) {
    return null;
  }
  const activeDays = await readActiveDays(database, counter.id, ALL_DAYS);
  const previousActiveDays = [
    ...activeDays.filter(day => day < range.firstDay),
    ...previousDays,
    ...activeDays.filter(day => day > range.lastDay),
  ];
  return rebuildStreak(counter, previousActiveDays, activeDays, today);
}

/**
 * Applies `edit` and recomputes what depends on it. Every change to the past
 * goes through here. The caller holds a transaction and saves the returned counter.
 */
export async function replayEvents(
  database: Database,
  counter: Counter,
  edit: HistoryEdit,
  today: LocalDay,
): Promise<Counter> {
  const previousDays = await readActiveDays(database, counter.id, edit.days);
  await edit.writeEvents();

  const firstChangedDay = await recomputeValues(database, counter, edit);
  const streak = await recomputeStreak(
    database,
    counter,
    edit.days,
    previousDays,
    today,
  );
  const [lastEvent] = await readEventsBefore(
    database,
    counter.id,
    MAX_POSITION,
    1,
  );
  const { goalStreak } = counter;
  return {
    ...counter,
    ...streak,
    value: lastEvent?.valueAfter ?? counter.initialValue,
    lastSortKey: lastEvent?.sortKey ?? null,
    lastEventDay: lastEvent?.localDay ?? null,
    goalStreak:
      goalStreak && firstChangedDay >= goalStreak.openPeriodStart
        ? goalStreak
        : null,
  };
}
