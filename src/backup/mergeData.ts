import * as v from 'valibot';
import type { Counter } from '../domain/counter';
import { counterFieldsSchema } from '../domain/counterSchema';
import type { LocalDay } from '../domain/localDay';
import type { Reminder } from '../domain/reminder';
import type { TimeContext } from '../domain/timeContext';
import type { Database } from '../services/Database';
import { resetToBounds } from '../storage/boundReset';
import { readCounters, saveCounter } from '../storage/counterRepository';
import { mergeStagedEvents } from '../storage/mergeStagedEvents';
import { forEachWithProgress, type ProgressHandler } from '../storage/progress';
import { readReminders } from '../storage/reminderRepository';
import { readNextSortOrder } from '../storage/sortOrder';
import type { CounterRecord } from './ImportContent';
import { importCounter, importReminder } from './importRecords';
import { mergeCategories } from './mergeCategories';
import { indexById, isNewer } from './recordVersions';
import type { StagedCounter, StagedImport } from './stageFile';

/** Takes what the user edits. The tally, the position and the creation fields stay. */
function applyEdits(local: Counter, record: CounterRecord): Counter {
  return {
    ...local,
    ...v.parse(counterFieldsSchema, record),
    archived: record.archived,
    updatedAt: record.updatedAt,
    goalStreak: null,
  };
}

async function mergeCounter(
  database: Database,
  local: Counter,
  { record, eventCount }: Pick<StagedCounter, 'record' | 'eventCount'>,
  today: LocalDay,
  onProgress: ProgressHandler,
): Promise<void> {
  const edited = isNewer(record, local) ? applyEdits(local, record) : local;
  const replayed = await mergeStagedEvents(
    database,
    edited,
    eventCount,
    today,
    onProgress,
  );
  let counter = replayed ?? edited;

  // This condition is the same on both phones, whichever day each one merges.
  const isDifferent = replayed !== null || record.updatedAt !== local.updatedAt;
  if (isDifferent && counter.lastSortKey !== null) {
    counter = await resetToBounds(database, counter);
  }
  await saveCounter(database, {
    ...counter,
    longestStreak: Math.max(counter.longestStreak, record.longestStreak),
  });
}

/** New counters go last, in the file's order. */
async function mergeCounters(
  database: Database,
  stagedCounters: StagedCounter[],
  storedCategoryIds: ReadonlyMap<string | null, string>,
  today: LocalDay,
  onProgress: ProgressHandler,
): Promise<void> {
  const localById = indexById(await readCounters(database));
  await forEachWithProgress(
    stagedCounters,
    onProgress,
    async (staged, onCounterProgress) => {
      const categoryId =
        storedCategoryIds.get(staged.record.categoryId) ?? null;
      const record = { ...staged.record, categoryId };
      const local = localById.get(record.id);
      if (local) {
        await mergeCounter(
          database,
          local,
          { ...staged, record },
          today,
          onCounterProgress,
        );
      } else {
        const sortOrder = await readNextSortOrder(database, 'counters');
        await importCounter(
          database,
          { ...staged, record: { ...record, sortOrder } },
          onCounterProgress,
        );
      }
    },
  );
}

async function mergeReminders(
  database: Database,
  reminders: Reminder[],
  context: TimeContext,
): Promise<void> {
  const localById = indexById(await readReminders(database));
  for (const reminder of reminders) {
    if (isNewer(reminder, localById.get(reminder.id))) {
      await importReminder(database, reminder, context);
    }
  }
}

/** Unites the file's records with the stored ones. Settings stay. The caller holds a transaction. */
export async function mergeData(
  database: Database,
  { counters, categories, reminders }: StagedImport,
  context: TimeContext,
  onProgress: ProgressHandler,
): Promise<void> {
  const storedCategoryIds = await mergeCategories(database, categories);
  await mergeCounters(
    database,
    counters,
    storedCategoryIds,
    context.today,
    onProgress,
  );
  await mergeReminders(database, reminders, context);
}
