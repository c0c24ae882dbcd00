import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { RecordCounts, StagedImport } from '../src/backup/stageFile';
import type { Category } from '../src/domain/category';
import type { Counter } from '../src/domain/counter';
import type { CounterSummary } from '../src/domain/counterSummary';
import type { CountEvent } from '../src/domain/countEvent';
import type { Reminder } from '../src/domain/reminder';
import type { Settings } from '../src/domain/settings';
import { exportData, type ExportFormat } from '../src/state/exporting';
import {
  applyImport,
  stageImport,
  type ImportMode,
} from '../src/state/importing';
import { readCategories } from '../src/storage/categoryRepository';
import { readCounters } from '../src/storage/counterRepository';
import { decodeEvent, type EventRow } from '../src/storage/eventRow';
import { readReminders } from '../src/storage/reminderRepository';
import { readSettings } from '../src/storage/settingsRepository';
import {
  createTestStore,
  type TestStore,
  type TestStoreOptions,
} from './testStore';

interface StoredData {
  counters: Counter[];
  events: CountEvent[];
  dailyTotals: unknown[];
  categories: Category[];
  reminders: Reminder[];
  settings: Settings;
}

export function readFixture(fileName: string): string {
  return readFileSync(join(__dirname, 'fixtures', fileName), 'utf8');
}

export function createProStore(
  options: TestStoreOptions = {},
): Promise<TestStore> {
  return createTestStore({ isPro: true, ...options });
}

export async function exportText(
  { store, fileSystem }: TestStore,
  format: ExportFormat = 'backup',
): Promise<string> {
  await exportData(store, format);
  return fileSystem.sharedFiles.at(-1)?.text ?? '';
}

export async function stageContent(
  { store, fileSystem }: TestStore,
  content: string | Uint8Array,
): Promise<StagedImport> {
  fileSystem.setPickedFile(content);
  const staged = await stageImport(store);
  if (staged === null) {
    throw new Error('stageImport returned null for a picked file');
  }
  return staged;
}

export async function importContent(
  testStore: TestStore,
  content: string | Uint8Array,
  mode: ImportMode,
): Promise<RecordCounts> {
  return applyImport(
    testStore.store,
    await stageContent(testStore, content),
    mode,
  );
}

/** Both stores export, and then each merges the other's file. */
export async function exchangeBackups(
  first: TestStore,
  second: TestStore,
): Promise<void> {
  const firstBackup = await exportText(first);
  await importContent(first, await exportText(second), 'merge');
  await importContent(second, firstBackup, 'merge');
}

export function listSummaries({ store }: TestStore): CounterSummary[] {
  return Array.from(store.getState().summaries.values());
}

/** Every stored record, with the fields that a backup does not carry cleared. */
export function readStoredData({ store }: TestStore): Promise<StoredData> {
  return store.storage.runExclusive(async database => {
    const counters = await readCounters(database);
    const reminders = await readReminders(database);
    const eventRows = await database.execute<EventRow>(
      'SELECT * FROM count_events ORDER BY counter_id, sort_key, id',
    );
    return {
      counters: counters.map(counter => ({ ...counter, goalStreak: null })),
      events: eventRows.map(row => ({
        ...decodeEvent(row),
        recordedDay: null,
      })),
      dailyTotals: await database.execute(
        'SELECT * FROM daily_totals ORDER BY counter_id, local_day',
      ),
      categories: await readCategories(database),
      reminders: reminders.map(reminder => ({ ...reminder, scheduledIds: [] })),
      settings: await readSettings(database),
    };
  });
}

/** What a fresh install holds after importing `content`. */
export async function importIntoEmptyStore(
  content: string | Uint8Array,
  mode: ImportMode,
  options: TestStoreOptions = {},
): Promise<StoredData> {
  const testStore = await createProStore(options);
  await importContent(testStore, content, mode);
  return readStoredData(testStore);
}
