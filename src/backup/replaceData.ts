import type { Category } from '../domain/category';
import type { TimeContext } from '../domain/timeContext';
import type { Database } from '../services/Database';
import {
  deleteCategoryRow,
  readCategories,
  saveCategory,
} from '../storage/categoryRepository';
import {
  forEachWithProgress,
  type ProgressHandler,
  scaleProgress,
} from '../storage/progress';
import { removeAllCounters } from '../storage/removeCounter';
import { saveSettings } from '../storage/settingsRepository';
import type { CounterRecord } from './ImportContent';
import { importCounter, importReminder } from './importRecords';
import type { StagedImport } from './stageFile';

/** The share of the progress bar that deleting takes. */
const DELETION_FRACTION = 0.3;

function clearMissingCategory(
  record: CounterRecord,
  categories: Category[],
): CounterRecord {
  return categories.some(category => category.id === record.categoryId)
    ? record
    : { ...record, categoryId: null };
}

/** Deletes every counter and category. The caller holds a transaction. */
export async function deleteStoredData(
  database: Database,
  onProgress?: ProgressHandler,
): Promise<void> {
  await removeAllCounters(database, onProgress);
  for (const category of await readCategories(database)) {
    await deleteCategoryRow(database, category.id);
  }
}

/** Replaces everything but the entitlement with the file's records. The caller holds a transaction. */
export async function replaceData(
  database: Database,
  { counters, categories, reminders, settings }: StagedImport,
  context: TimeContext,
  onProgress: ProgressHandler,
): Promise<void> {
  await deleteStoredData(
    database,
    scaleProgress(onProgress, 0, DELETION_FRACTION),
  );
  for (const category of categories) {
    await saveCategory(database, category);
  }
  await forEachWithProgress(
    counters,
    scaleProgress(onProgress, DELETION_FRACTION, 1),
    ({ record, eventCount }, onCounterProgress) =>
      importCounter(
        database,
        { record: clearMissingCategory(record, categories), eventCount },
        onCounterProgress,
      ),
  );
  for (const reminder of reminders) {
    await importReminder(database, reminder, context);
  }
  if (settings) {
    await saveSettings(database, settings);
  }
}
