import * as v from 'valibot';
import { amountSchema } from '../domain/amount';
import { getAutoResetRange, getDisplayedValue } from '../domain/autoReset';
import { assertWithinBounds } from '../domain/bounds';
import type { Counter } from '../domain/counter';
import type { CounterSummary } from '../domain/counterSummary';
import type { CountEvent } from '../domain/countEvent';
import type { LocalDay } from '../domain/localDay';
import { RejectionError } from '../domain/RejectionError';
import { getEventTime } from '../domain/timeContext';
import { computeDeltaChange } from '../domain/valueChange';
import { appendEvent } from '../storage/appendEvent';
import { readDailyTotals } from '../storage/dailyTotalRepository';
import { findEvent, findLastRecordedEvent } from '../storage/eventRepository';
import { insertPastEvent } from '../storage/insertPastEvent';
import { removeEvent } from '../storage/removeEvent';
import { changeEvents, type CounterTransaction } from './changeCounter';
import { trackHistoryProgress } from './historyProgress';
import type { StateStore } from './StateStore';

export interface Entry {
  /** Not 0. A negative amount is logged as `dec`. */
  amount: number;
  /** Null for now. */
  timestamp: number | null;
}

const entryAmountSchema = v.pipe(amountSchema, v.notValue(0, 'zero'));

/** Checks today's value and, if the counter starts over, the closing value of `day`'s period. */
async function assertEditWithinBounds(
  { database, context }: CounterTransaction,
  editedCounter: Counter,
  day: LocalDay,
): Promise<void> {
  assertWithinBounds(getDisplayedValue(editedCounter, context), editedCounter);
  const period = getAutoResetRange(editedCounter, day, context.firstWeekday);
  const lastTotal =
    period &&
    (await readDailyTotals(database, editedCounter.id, period)).at(-1);
  if (lastTotal) {
    assertWithinBounds(lastTotal.closingValue, editedCounter);
  }
}

async function removeEntry(
  store: StateStore,
  transaction: CounterTransaction,
  event: CountEvent,
): Promise<Counter> {
  const { database, counter, context } = transaction;
  const editedCounter = await trackHistoryProgress(store, onProgress =>
    removeEvent(database, counter, event, context.today, onProgress),
  );
  await assertEditWithinBounds(transaction, editedCounter, event.localDay);
  return editedCounter;
}

export async function addEntry(
  store: StateStore,
  counterId: string,
  { amount, timestamp }: Entry,
): Promise<CounterSummary> {
  v.assert(entryAmountSchema, amount);
  return changeEvents(store, counterId, async transaction => {
    const { database, counter, context } = transaction;
    if (timestamp === null) {
      const change = computeDeltaChange(
        getDisplayedValue(counter, context),
        amount,
      );
      assertWithinBounds(change.valueAfter, counter);
      return appendEvent(database, counter, change, context);
    }
    if (timestamp > context.timestamp) {
      throw new RejectionError('futureEntry');
    }
    const editedCounter = await trackHistoryProgress(store, onProgress =>
      insertPastEvent(
        database,
        counter,
        { amount, timestamp },
        context,
        onProgress,
      ),
    );
    await assertEditWithinBounds(
      transaction,
      editedCounter,
      getEventTime(timestamp, context).localDay,
    );
    return editedCounter;
  });
}

/** Removes the last event that the user recorded today on this phone. */
export function undoLastEntry(
  store: StateStore,
  counterId: string,
): Promise<CounterSummary> {
  return changeEvents(store, counterId, async transaction => {
    const event = await findLastRecordedEvent(
      transaction.database,
      counterId,
      transaction.context.today,
    );
    if (!event) {
      throw new RejectionError('nothingToUndo');
    }
    return removeEntry(store, transaction, event);
  });
}

/** Deleting an event that is already gone changes nothing. */
export function deleteEntry(
  store: StateStore,
  { id, counterId }: Pick<CountEvent, 'id' | 'counterId'>,
): Promise<CounterSummary> {
  return changeEvents(store, counterId, async transaction => {
    const event = await findEvent(transaction.database, id);
    return event ? removeEntry(store, transaction, event) : transaction.counter;
  });
}
