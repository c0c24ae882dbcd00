import type { Counter } from '../domain/counter';
import { MIN_POSITION, type CountEvent } from '../domain/countEvent';
import type { Database } from '../services/Database';
import { readCounters } from '../storage/counterRepository';
import { estimateEventCountSince } from '../storage/dailyTotalRepository';
import { readEventsAfter } from '../storage/eventRepository';
import { forEachWithProgress, type ProgressHandler } from '../storage/progress';

/**
 * About 60 KB of JSON. Serialising a batch blocks the JavaScript thread, and
 * much larger strings stay in the heap until a full collection.
 */
const BATCH_EVENT_COUNT = 250;

interface StoredCounter {
  counter: Counter;
  eventCount: number;
}

/** Processes every counter in display order, archived ones included. */
async function forEachStoredCounter(
  database: Database,
  onProgress: ProgressHandler,
  processCounter: (
    stored: StoredCounter,
    onCounterProgress: ProgressHandler,
  ) => Promise<void>,
): Promise<void> {
  const storedCounters: StoredCounter[] = [];
  for (const counter of await readCounters(database)) {
    const eventCount = await estimateEventCountSince(
      database,
      counter.id,
      MIN_POSITION.sortKey,
    );
    storedCounters.push({ counter, eventCount });
  }
  await forEachWithProgress(storedCounters, onProgress, processCounter);
}

/** Passes every stored event to `onBatch`, by counter and oldest first. No batch is empty. */
export function forEachEventBatch(
  database: Database,
  onProgress: ProgressHandler,
  onBatch: (events: CountEvent[], counter: Counter) => Promise<void>,
): Promise<void> {
  async function processCounter(
    { counter, eventCount }: StoredCounter,
    onCounterProgress: ProgressHandler,
  ): Promise<void> {
    let position = MIN_POSITION;
    let processedCount = 0;
    for (;;) {
      const events = await readEventsAfter(
        database,
        counter.id,
        position,
        BATCH_EVENT_COUNT,
      );
      const lastEvent = events.at(-1);
      if (!lastEvent) {
        return;
      }
      await onBatch(events, counter);
      position = lastEvent;
      processedCount += events.length;
      onCounterProgress(processedCount / eventCount);
    }
  }

  return forEachStoredCounter(database, onProgress, processCounter);
}
