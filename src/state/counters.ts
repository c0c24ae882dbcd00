import * as v from 'valibot';
import { getDisplayedValue } from '../domain/autoReset';
import { assertWithinBounds } from '../domain/bounds';
import { initializeCounter, type CounterFields } from '../domain/counter';
import { counterFieldsSchema } from '../domain/counterSchema';
import type { CounterSummary } from '../domain/counterSummary';
import { canAddCounter } from '../domain/entitlement';
import { createId } from '../domain/ids';
import { RejectionError } from '../domain/RejectionError';
import { reorderSubset } from '../domain/reorder';
import type { Database } from '../services/Database';
import {
  countActiveCounters,
  readCounters,
  saveCounter,
} from '../storage/counterRepository';
import { readCounterSummary } from '../storage/counterSummaries';
import { removeCounter } from '../storage/removeCounter';
import { readNextSortOrder, saveSortOrder } from '../storage/sortOrder';
import { changeFields, publishSummary } from './changeCounter';
import { trackHistoryProgress } from './historyProgress';
import { loadState } from './loadState';
import type { StateStore } from './StateStore';
import { syncReminders } from './syncReminders';
import { getTimeContext } from './timeContext';

/** It counts inside the transaction, so concurrent calls cannot pass the limit together. */
export async function assertBelowCounterLimit(
  store: StateStore,
  database: Database,
): Promise<void> {
  if (
    !canAddCounter(
      store.getState().entitlement,
      await countActiveCounters(database),
    )
  ) {
    throw new RejectionError('counterLimit');
  }
}

export async function createCounter(
  store: StateStore,
  fields: CounterFields,
): Promise<CounterSummary> {
  const validFields = v.parse(counterFieldsSchema, fields);
  const context = getTimeContext(store);
  const committedSummary = await store.storage.runTransaction(
    async database => {
      await assertBelowCounterLimit(store, database);
      const counter = initializeCounter(validFields, {
        id: createId(),
        sortOrder: await readNextSortOrder(database, 'counters'),
        createdAt: new Date(context.timestamp).toISOString(),
        createdDay: context.today,
      });
      const summary = await readCounterSummary(database, counter, context);
      await saveCounter(database, summary.counter);
      return summary;
    },
  );
  publishSummary(store, committedSummary);
  return committedSummary;
}

/** Changes only the fields in `edits`. It works on a locked counter. */
export async function editCounter(
  store: StateStore,
  counterId: string,
  edits: Partial<CounterFields>,
): Promise<void> {
  await changeFields(store, counterId, ({ counter, context }) => {
    const editedCounter = {
      ...counter,
      ...v.parse(counterFieldsSchema, { ...counter, ...edits }),
      goalStreak: 'goal' in edits ? null : counter.goalStreak,
    };
    assertWithinBounds(
      getDisplayedValue(editedCounter, context),
      editedCounter,
    );
    return editedCounter;
  });
  await syncReminders(store);
}

/** Deletes the counter with its events and reminders. */
export async function deleteCounter(
  store: StateStore,
  counterId: string,
): Promise<void> {
  await trackHistoryProgress(store, onProgress =>
    store.storage.runTransaction(database =>
      removeCounter(database, counterId, onProgress),
    ),
  );
  store.setState(({ summaries, reminders }) => ({
    summaries: new Map(
      Array.from(summaries).filter(([id]) => id !== counterId),
    ),
    reminders: reminders.filter(reminder => reminder.counterId !== counterId),
  }));
  await syncReminders(store);
}

/** `visibleIds` is the new order of the counters on screen. Hidden ones keep their index. */
export async function reorderCounters(
  store: StateStore,
  visibleIds: string[],
): Promise<void> {
  await store.storage.runTransaction(async database => {
    const ids = (await readCounters(database)).map(counter => counter.id);
    await saveSortOrder(database, 'counters', reorderSubset(ids, visibleIds));
  });
  await loadState(store);
}
