import { getPendingResetDay } from '../domain/autoReset';
import type { Counter } from '../domain/counter';
import type { Calendar } from '../domain/period';
import type { Reminder } from '../domain/reminder';
import { hasReminderPassed } from '../domain/reminderOccurrences';
import type { TimeContext } from '../domain/timeContext';
import type { Database } from '../services/Database';
import { resetToBounds, resetToValue } from '../storage/boundReset';
import { readCounters, saveCounter } from '../storage/counterRepository';
import { readCounterSummary } from '../storage/counterSummaries';
import type { ProgressHandler } from '../storage/progress';
import { saveReminder } from '../storage/reminderRepository';
import {
  copyStagedEvents,
  readStagedInitialValue,
} from '../storage/stagedEvents';
import type { StagedCounter } from './stageFile';

// The steps that Replace all and Merge share. The caller holds a transaction.

/** Adds a counter that is not stored, with its value, streaks and events as the file has them. */
export async function importCounter(
  database: Database,
  { record, eventCount }: Pick<StagedCounter, 'record' | 'eventCount'>,
  onProgress: ProgressHandler,
): Promise<void> {
  const counter: Counter = {
    ...record,
    initialValue:
      record.initialValue ??
      (await readStagedInitialValue(database, record.id)) ??
      record.value,
    lastSortKey: null,
    lastEventDay: null,
    goalStreak: null,
  };
  await saveCounter(database, counter);
  if (eventCount > 0) {
    await copyStagedEvents(database, counter.id, processedCount =>
      onProgress(processedCount / eventCount),
    );
  }
  // A replay derives the value from the events, which in a file may end at another one.
  await saveCounter(
    database,
    await resetToValue(database, counter, record.value),
  );
}

export async function importReminder(
  database: Database,
  reminder: Reminder,
  context: TimeContext,
): Promise<void> {
  await saveReminder(database, {
    ...reminder,
    enabled: reminder.enabled && !hasReminderPassed(reminder, context),
  });
}

/** Keeps every displayed value within its bounds, and stores the goal streaks. */
export async function finalizeCounters(
  database: Database,
  calendar: Calendar,
): Promise<void> {
  for (const storedCounter of await readCounters(database)) {
    // While a start-over is pending, `value` is history and `startValue` is displayed.
    const isValueDisplayed =
      getPendingResetDay(storedCounter, calendar) === null;
    const counter = isValueDisplayed
      ? await resetToBounds(database, storedCounter)
      : storedCounter;
    const summary = await readCounterSummary(database, counter, calendar);
    await saveCounter(database, summary.counter);
  }
}
