import { writeBackup } from '../backup/writeBackup';
import { writeSpreadsheet } from '../backup/writeSpreadsheet';
import { getCalendarDay } from '../domain/reminderOccurrences';
import { countUserEvents } from '../storage/eventCounts';
import type { ProgressHandler } from '../storage/progress';
import { assertPro } from './entitlement';
import type { StateStore } from './StateStore';
import { getTimeContext } from './timeContext';

const EXPORT_FORMATS = {
  backup: {
    baseName: 'fivebar-backup',
    extension: 'json',
    mimeType: 'application/json',
    writeFile: writeBackup,
  },
  spreadsheet: {
    baseName: 'fivebar-entries',
    extension: 'csv',
    mimeType: 'text/csv',
    writeFile: writeSpreadsheet,
  },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

export function loadUserEventCount(store: StateStore): Promise<number> {
  return store.storage.runExclusive(countUserEvents);
}

/**
 * Writes the file and opens the share sheet. Resolves to false if the user
 * dismisses the sheet. `onProgress` may throw to cancel.
 */
export async function exportData(
  store: StateStore,
  format: ExportFormat,
  onProgress: ProgressHandler = () => {},
): Promise<boolean> {
  assertPro(store);
  const { fileSystem, logError } = store.services;
  const { baseName, extension, mimeType, writeFile } = EXPORT_FORMATS[format];
  const context = getTimeContext(store);
  const file = await fileSystem.createOutputFile(
    `${baseName}-${getCalendarDay(context)}.${extension}`,
    mimeType,
  );
  try {
    await store.storage.runExclusive(database =>
      writeFile(database, file, onProgress, context.timestamp),
    );
    onProgress(1);
  } catch (error) {
    await file.delete().catch(logError);
    throw error;
  }
  return file.share();
}
