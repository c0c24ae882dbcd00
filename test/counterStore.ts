import type { Counter } from '../src/domain/counter';
import { ALL_DAYS, type LocalDay } from '../src/domain/localDay';
import { stepCounter } from '../src/state/counting';
import { loadState } from '../src/state/loadState';
import { readDailyTotals } from '../src/storage/dailyTotalRepository';
import { buildHistory } from './factories';
import { readEvents } from './readEvents';
import { createTestStore, type TestStoreOptions } from './testStore';

interface CounterStoreOptions extends TestStoreOptions {
  /** The counter's history; see `buildHistory`. */
  deltaByDay?: Record<LocalDay, number>;
}

/** A test store with one counter, and functions that act on that counter. */
export async function createCounterStore(
  overrides: Partial<Counter> = {},
  { deltaByDay = {}, ...options }: CounterStoreOptions = {},
) {
  const { counter, events } = buildHistory(overrides, deltaByDay);
  const testStore = await createTestStore({
    ...options,
    counters: [counter],
    events,
  });
  const { store, clock } = testStore;
  const counterId = counter.id;

  return {
    ...testStore,
    counterId,
    getSummary: () => store.getState().summaries.get(counterId),
    readEvents: () =>
      store.storage.runExclusive(database => readEvents(database, counterId)),
    readTotals: () =>
      store.storage.runExclusive(database =>
        readDailyTotals(database, counterId, ALL_DAYS),
      ),
    /** Taps + at each ISO 8601 time. */
    async incrementAt(...times: string[]) {
      for (const time of times) {
        clock.setTime(time);
        await stepCounter(store, counterId, 'inc');
      }
    },
    async reloadAt(time: string) {
      clock.setTime(time);
      await loadState(store);
    },
  };
}
