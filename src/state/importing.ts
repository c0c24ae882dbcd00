import { finalizeCounters } from '../backup/importRecords';
import { mergeData } from '../backup/mergeData';
import { replaceData } from '../backup/replaceData';
import {
  stageFile,
  type RecordCounts,
  type StagedImport,
} from '../backup/stageFile';
import type { TimeContext } from '../domain/timeContext';
import { resolveLocale } from '../i18n/locale';
import type { Database } from '../services/Database';
import { readCounters } from '../storage/counterRepository';
import { countUserEvents } from '../storage/eventCounts';
import type { ProgressHandler } from '../storage/progress';
import {
  dropStagingTable,
  truncateWriteAheadLog,
} from '../storage/stagedEvents';
import { assertPro } from './entitlement';
import { loadState } from './loadState';
import type { StateStore } from './StateStore';
import { syncReminders } from './syncReminders';
import { createTimeContext, getTimeContext } from './timeContext';

export type ImportMode = 'replace' | 'merge';

async function readRecordCounts(database: Database): Promise<RecordCounts> {
  return {
    counterCount: (await readCounters(database)).length,
    userEventCount: await countUserEvents(database),
  };
}

/** Replace all brings the file's settings, which decide today and the first weekday. */
function getContextAfterImport(
  store: StateStore,
  { settings }: StagedImport,
  mode: ImportMode,
): TimeContext {
  const { clock, device } = store.services;
  return mode === 'replace' && settings
    ? createTimeContext(
        clock,
        settings,
        resolveLocale(settings.language, device),
      )
    : getTimeContext(store);
}

/**
 * Opens the picker and validates the file, changing none of the user's data.
 * Resolves to null if the user dismisses the picker, and rejects with
 * `ImportError` for an invalid file. The result replaces any earlier one, and
 * ends with `applyImport` or `discardImport`. `onProgress` may throw to cancel.
 */
export async function stageImport(
  store: StateStore,
  onProgress: ProgressHandler = () => {},
): Promise<StagedImport | null> {
  assertPro(store);
  const file = await store.services.fileSystem.pickFile();
  if (file === null) {
    return null;
  }
  try {
    return await store.storage.runTransaction(database =>
      stageFile(database, file, getTimeContext(store), onProgress),
    );
  } finally {
    await file.close().catch(store.services.logError);
  }
}

/** Frees the space of a staged import. It never rejects. */
export async function discardImport(store: StateStore): Promise<void> {
  await store.storage
    .runExclusive(async database => {
      await dropStagingTable(database);
      await truncateWriteAheadLog(database);
    })
    .catch(store.services.logError);
}

/**
 * Applies `staged` in one transaction and resolves to what it added. After a
 * rejection nothing has changed, and `staged` can be applied again.
 * `onProgress` may throw to cancel.
 */
export async function applyImport(
  store: StateStore,
  staged: StagedImport,
  mode: ImportMode,
  onProgress: ProgressHandler = () => {},
): Promise<RecordCounts> {
  assertPro(store);
  const context = getContextAfterImport(store, staged, mode);
  const addedCounts = await store.storage.runTransaction(async database => {
    const keptCounts =
      mode === 'merge'
        ? await readRecordCounts(database)
        : { counterCount: 0, userEventCount: 0 };
    const writeData = mode === 'merge' ? mergeData : replaceData;
    await writeData(database, staged, context, onProgress);
    await finalizeCounters(database, context);
    const counts = await readRecordCounts(database);
    onProgress(1);
    return {
      counterCount: counts.counterCount - keptCounts.counterCount,
      userEventCount: counts.userEventCount - keptCounts.userEventCount,
    };
  });
  await loadState(store);
  await discardImport(store);
  await syncReminders(store);
  return addedCounts;
}
