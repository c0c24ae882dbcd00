import type { Counter } from '../domain/counter';
import type { CounterSummary } from '../domain/counterSummary';
import { RejectionError } from '../domain/RejectionError';
import type { TimeContext } from '../domain/timeContext';
import { getNextUpdatedAt } from '../domain/updatedAt';
import type { Database } from '../services/Database';
import {
  readCounter,
  saveCounter,
  saveTally,
} from '../storage/counterRepository';
import { readCounterSummary } from '../storage/counterSummaries';
import { repairMisdatedStreak } from '../storage/repairMisdatedStreak';
import { loadState } from './loadState';
import type { StateStore } from './StateStore';
import { getTimeContext } from './timeContext';

export interface CounterTransaction {
  database: Database;
  /** As stored when the transaction began. */
  counter: Counter;
  context: TimeContext;
}

/** Returns the changed counter, or throws to roll back. */
type CounterChange = (
  transaction: CounterTransaction,
) => Counter | Promise<Counter>;

export function publishSummary(
  store: StateStore,
  summary: CounterSummary,
): void {
  store.setState(({ summaries }) => ({
    summaries: new Map(summaries).set(summary.counter.id, summary),
  }));
}

async function commitChange(
  store: StateStore,
  counterId: string,
  applyChange: CounterChange,
  saveChange: (database: Database, counter: Counter) => Promise<void>,
): Promise<CounterSummary> {
  const context = getTimeContext(store);
  const committedSummary = await store.storage.runTransaction(
    async database => {
      const storedCounter = await readCounter(database, counterId);
      const counter = await repairMisdatedStreak(
        database,
        storedCounter,
        context.today,
      );
      const changedCounter = await applyChange({ database, counter, context });
      const summary = await readCounterSummary(
        database,
        changedCounter,
        context,
      );
      await saveChange(database, summary.counter);
      return summary;
    },
  );
  publishSummary(store, committedSummary);
  if (context.today !== store.getState().today) {
    await loadState(store);
  }
  return committedSummary;
}

/** Changes a counter's events in one transaction. A locked counter rejects it. */
export function changeEvents(
  store: StateStore,
  counterId: string,
  applyChange: CounterChange,
): Promise<CounterSummary> {
  const applyUnlessLocked: CounterChange = transaction => {
    if (transaction.counter.locked) {
      throw new RejectionError('locked');
    }
    return applyChange(transaction);
  };
  return commitChange(store, counterId, applyUnlessLocked, saveTally);
}

/** Changes a counter's own fields in one transaction, and advances `updatedAt`. */
export function changeFields(
  store: StateStore,
  counterId: string,
  applyChange: CounterChange,
): Promise<CounterSummary> {
  const applyAsEdit: CounterChange = async transaction => ({
    ...(await applyChange(transaction)),
    updatedAt: getNextUpdatedAt(
      transaction.counter.updatedAt,
      transaction.context.timestamp,
    ),
  });
  return commitChange(store, counterId, applyAsEdit, saveCounter);
}
