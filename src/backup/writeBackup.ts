import type { Database } from '../services/Database';
import { MAX_FILE_BYTE_COUNT, type OutputFile } from '../services/FileSystem';
import { readCategories } from '../storage/categoryRepository';
import { readCounters } from '../storage/counterRepository';
import type { ProgressHandler } from '../storage/progress';
import { readReminders } from '../storage/reminderRepository';
import { readSettings } from '../storage/settingsRepository';
import {
  EXPORT_SCHEMA_VERSION,
  toCounterRecord,
  toEventRecord,
} from './exportFile';
import { forEachEventBatch } from './storedRecords';

/** The backup would be larger than the import accepts. */
export class BackupTooLargeError extends Error {
  override name = 'BackupTooLargeError';
}

/** One record to a line. */
function serializeRecords(records: object[]): string {
  return records.map(record => `\n${JSON.stringify(record)}`).join(',');
}

/** The file up to its first event. */
async function serializeHead(
  database: Database,
  timestamp: number,
): Promise<string> {
  const counters = (await readCounters(database)).map(toCounterRecord);
  return [
    `{"schemaVersion":${EXPORT_SCHEMA_VERSION}`,
    `"exportedAt":"${new Date(timestamp).toISOString()}"`,
    `"settings":${JSON.stringify(await readSettings(database))}`,
    `"categories":[${serializeRecords(await readCategories(database))}]`,
    `"counters":[${serializeRecords(counters)}]`,
    `"reminders":[${serializeRecords(await readReminders(database))}]`,
    '"events":[',
  ].join(',\n');
}

/**
 * Writes the `ExportFile` in batches. The caller holds the storage mutex, which
 * makes the file one snapshot.
 */
export async function writeBackup(
  database: Database,
  file: OutputFile,
  onProgress: ProgressHandler,
  timestamp: number,
  maxByteCount = MAX_FILE_BYTE_COUNT,
): Promise<void> {
  const encoder = new TextEncoder();
  let byteCount = 0;

  async function appendText(text: string): Promise<void> {
    byteCount += encoder.encode(text).length;
    if (byteCount > maxByteCount) {
      throw new BackupTooLargeError(
        `byteCount ${byteCount} is above maxByteCount ${maxByteCount}`,
      );
    }
    await file.appendText(text);
  }

  await appendText(await serializeHead(database, timestamp));
  let separator = '';
  await forEachEventBatch(database, onProgress, async events => {
    await appendText(separator + serializeRecords(events.map(toEventRecord)));
    separator = ',';
  });
  await appendText(']}\n');
}
