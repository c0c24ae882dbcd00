import { changeFields } from './changeCounter';
import { assertBelowCounterLimit } from './counters';
import { assertPro } from './entitlement';
import type { StateStore } from './StateStore';
import { syncReminders } from './syncReminders';

/** Hides the counter from Home and pauses its reminders. */
export async function archiveCounter(
  store: StateStore,
  counterId: string,
): Promise<void> {
  assertPro(store);
  await changeFields(store, counterId, ({ counter }) => ({
    ...counter,
    archived: true,
  }));
  await syncReminders(store);
}

/** A free user may restore a counter while below the free limit. */
export async function restoreCounter(
  store: StateStore,
  counterId: string,
): Promise<void> {
  await changeFields(store, counterId, async ({ database, counter }) => {
    await assertBelowCounterLimit(store, database);
    return { ...counter, archived: false };
  });
  await syncReminders(store);
}
