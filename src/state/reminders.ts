import * as v from 'valibot';
import { createId } from '../domain/ids';
import { RejectionError } from '../domain/RejectionError';
import type { Reminder, ReminderFields } from '../domain/reminder';
import { hasReminderPassed } from '../domain/reminderOccurrences';
import { reminderFieldsSchema } from '../domain/reminderSchema';
import { getNextUpdatedAt } from '../domain/updatedAt';
import {
  deleteReminderRow,
  readReminder,
  saveReminder,
} from '../storage/reminderRepository';
import { changeReminders } from './changeReminders';
import type { StateStore } from './StateStore';
import { syncReminders } from './syncReminders';
import { getTimeContext } from './timeContext';

/** With any outcome but `enabled`, the reminder is stored disabled. */
export type ReminderOutcome = 'enabled' | 'permissionDenied' | 'scheduleFailed';

function assertNotPassed(store: StateStore, fields: ReminderFields): void {
  if (hasReminderPassed(fields, getTimeContext(store))) {
    throw new RejectionError('pastReminder');
  }
}

/** Does nothing if the reminder has been deleted. */
function writeEdits(
  store: StateStore,
  reminderId: string,
  edits: Partial<Reminder>,
): Promise<void> {
  const timestamp = store.services.clock.getTimestamp();
  return changeReminders(store, async database => {
    const reminder = await readReminder(database, reminderId);
    if (reminder !== null) {
      const updatedAt = getNextUpdatedAt(reminder.updatedAt, timestamp);
      await saveReminder(database, { ...reminder, ...edits, updatedAt });
    }
  });
}

/** Asks for permission, stores the reminder through `writeReminder`, and schedules it. */
async function activateReminder(
  store: StateStore,
  reminderId: string,
  fields: ReminderFields,
  writeReminder: (
    values: ReminderFields & Pick<Reminder, 'enabled'>,
  ) => Promise<void>,
): Promise<ReminderOutcome> {
  const validFields = v.parse(reminderFieldsSchema, fields);
  const permission = await store.services.notifier.requestPermission();
  // After the prompt, because the time can pass while the prompt is open.
  assertNotPassed(store, validFields);
  await writeReminder({ ...validFields, enabled: permission === 'granted' });
  await syncReminders(store);
  if (permission === 'denied') {
    return 'permissionDenied';
  }
  if (store.getState().scheduleResults.get(reminderId)?.status === 'failed') {
    // The reminder is already stored, so a rejection would make a retry duplicate it.
    await disableReminder(store, reminderId).catch(store.services.logError);
    return 'scheduleFailed';
  }
  return 'enabled';
}

export async function createReminder(
  store: StateStore,
  counterId: string,
  fields: ReminderFields,
): Promise<ReminderOutcome> {
  if (!store.getState().summaries.has(counterId)) {
    throw new RejectionError('counterNotFound');
  }
  const id = createId();
  const updatedAt = new Date(store.services.clock.getTimestamp()).toISOString();
  return activateReminder(store, id, fields, values =>
    changeReminders(store, database =>
      saveReminder(database, {
        ...values,
        id,
        counterId,
        updatedAt,
        scheduledIds: [],
      }),
    ),
  );
}

/** Saves `fields` and enables the reminder. */
export function editReminder(
  store: StateStore,
  reminderId: string,
  fields: ReminderFields,
): Promise<ReminderOutcome> {
  return activateReminder(store, reminderId, fields, values =>
    writeEdits(store, reminderId, values),
  );
}

export function enableReminder(
  store: StateStore,
  reminder: Reminder,
): Promise<ReminderOutcome> {
  return editReminder(store, reminder.id, reminder);
}

export async function disableReminder(
  store: StateStore,
  reminderId: string,
): Promise<void> {
  await writeEdits(store, reminderId, { enabled: false, scheduledIds: [] });
  await syncReminders(store);
}

export async function deleteReminder(
  store: StateStore,
  reminderId: string,
): Promise<void> {
  await changeReminders(store, database =>
    deleteReminderRow(database, reminderId),
  );
  await syncReminders(store);
}

/** For imported reminders, which are enabled before the user has been asked. */
export async function requestNotificationPermission(
  store: StateStore,
): Promise<void> {
  await store.services.notifier.requestPermission();
  await syncReminders(store);
}
