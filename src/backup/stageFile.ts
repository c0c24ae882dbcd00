import type { DayRange } from '../domain/localDay';
import type { TimeContext } from '../domain/timeContext';
import type { Database } from '../services/Database';
import type { InputFile } from '../services/FileSystem';
import { readCounters } from '../storage/counterRepository';
import type { ProgressHandler } from '../storage/progress';
import {
  countUnstagedUserEvents,
  createStagingTable,
  readStagedHistories,
  stageEvents,
  type StagedHistory,
} from '../storage/stagedEvents';
import type { CounterRecord, ImportContent } from './ImportContent';
import { ImportError } from './ImportError';
import { readImportFile } from './readImportFile';

export interface StagedCounter {
  record: CounterRecord;
  eventCount: number;
  userEventCount: number;
}

export interface RecordCounts {
  counterCount: number;
  userEventCount: number;
}

/** A valid file whose events are in the staging table. */
export interface StagedImport extends Omit<ImportContent, 'counters'> {
  fileName: string | null;
  /** In display order. */
  counters: StagedCounter[];
  userEventCount: number;
  /** The days that the events span; null with no events. */
  days: DayRange | null;
  /** What this phone has and the file lacks, which Replace all would lose. */
  localOnlyCounts: RecordCounts;
}

function sumCounts(
  histories: StagedHistory[],
  key: 'eventCount' | 'userEventCount',
): number {
  return histories.reduce((sum, history) => sum + history[key], 0);
}

function collectIds(records: { id: string }[]): Set<string> {
  return new Set(records.map(record => record.id));
}

/** `parsedEventCount` includes the duplicates that the staging table skipped. */
function assertIntegrity(
  { counters, categories, reminders }: ImportContent,
  histories: StagedHistory[],
  parsedEventCount: number,
): void {
  const hasDuplicateId =
    sumCounts(histories, 'eventCount') < parsedEventCount ||
    [counters, categories, reminders].some(
      records => collectIds(records).size < records.length,
    );
  if (hasDuplicateId) {
    throw new ImportError('duplicateId');
  }
  const counterIds = collectIds(counters);
  if (
    [...histories, ...reminders].some(
      ({ counterId }) => !counterIds.has(counterId),
    )
  ) {
    throw new ImportError('missingCounter');
  }
}

function listStagedCounters(
  records: CounterRecord[],
  histories: StagedHistory[],
): StagedCounter[] {
  const historyByCounterId = new Map(
    histories.map(history => [history.counterId, history]),
  );
  return records
    .map(record => {
      const history = historyByCounterId.get(record.id);
      return {
        record,
        eventCount: history?.eventCount ?? 0,
        userEventCount: history?.userEventCount ?? 0,
      };
    })
    .sort((left, right) => left.record.sortOrder - right.record.sortOrder);
}

function getSpannedDays(histories: StagedHistory[]): DayRange | null {
  const days = histories
    .flatMap(history => [history.firstDay, history.lastDay])
    .sort();
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  return firstDay && lastDay ? { firstDay, lastDay } : null;
}

/** Parses and validates `file` without changing the user's data. The caller holds a transaction. */
export async function stageFile(
  database: Database,
  file: InputFile,
  context: TimeContext,
  onProgress: ProgressHandler,
): Promise<StagedImport> {
  await createStagingTable(database);
  let parsedEventCount = 0;
  const content = await readImportFile({
    file,
    context,
    onProgress,
    onEvents: events => {
      parsedEventCount += events.length;
      return stageEvents(database, events);
    },
  });
  const histories = await readStagedHistories(database);
  assertIntegrity(content, histories, parsedEventCount);

  const counterIds = collectIds(content.counters);
  const localCounters = await readCounters(database);
  const localOnlyCounts = {
    counterCount: localCounters.filter(({ id }) => !counterIds.has(id)).length,
    userEventCount: await countUnstagedUserEvents(database),
  };
  onProgress(1);
  return {
    ...content,
    fileName: file.name,
    counters: listStagedCounters(content.counters, histories),
    userEventCount: sumCounts(histories, 'userEventCount'),
    days: getSpannedDays(histories),
    localOnlyCounts,
  };
}
