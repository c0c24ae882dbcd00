import type { Database } from '../services/Database';
import { readReminders } from '../storage/reminderRepository';
import type { StateStore } from './StateStore';

/** Runs `applyChange` in one transaction, then publishes the stored reminders. */
export async function changeReminders(
  store: StateStore,
  applyChange: (database: Database) => Promise<void>,
): Promise<void> {
  const reminders = await store.storage.runTransaction(async database => {
    await applyChange(database);
    return readReminders(database);
  });
  store.setState({ reminders });
}
