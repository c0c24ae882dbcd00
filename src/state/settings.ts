import * as v from 'valibot';
import { settingsSchema, type Settings } from '../domain/settings';
import { readSettings, saveSettings } from '../storage/settingsRepository';
import { loadState } from './loadState';
import type { StateStore } from './StateStore';
import { syncReminders } from './syncReminders';

/** Changes only the fields in `edits`. */
export async function updateSettings(
  store: StateStore,
  edits: Partial<Settings>,
): Promise<void> {
  await store.storage.runTransaction(async database => {
    const settings = { ...(await readSettings(database)), ...edits };
    await saveSettings(database, v.parse(settingsSchema, settings));
  });
  // The language and `dayStartHour` decide today's period, and so every summary.
  await loadState(store);
  if ('language' in edits) {
    await syncReminders(store);
  }
}
