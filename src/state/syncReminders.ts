import { shallow } from 'zustand/vanilla/shallow';
import type { Reminder } from '../domain/reminder';
import { readCounters } from '../storage/counterRepository';
import { readReminders, saveScheduledIds } from '../storage/reminderRepository';
import { changeReminders } from './changeReminders';
import type { ScheduleResult } from './notificationState';
import { planReminders, type ReminderPlan } from './reminderPlans';
import type { StateStore } from './StateStore';

const FAILED_RESULT: ScheduleResult = { status: 'failed', scheduledIds: [] };

/** Returns the ids that were pending before the cancellation. */
async function cancelUnplannedTriggers(
  { services: { notifier } }: StateStore,
  plans: ReminderPlan[],
): Promise<Set<string>> {
  const plannedIds = new Set(
    plans.flatMap(plan => plan.triggers.map(trigger => trigger.id)),
  );
  const pendingIds = await notifier.getScheduledIds();
  await notifier.cancel(pendingIds.filter(id => !plannedIds.has(id)));
  return new Set(pendingIds);
}

async function updateLabels(
  store: StateStore,
  plans: ReminderPlan[],
): Promise<void> {
  const titles = plans.flatMap(plan => plan.text.stepActionTitle ?? []);
  await store.services.notifier.setLabels({
    channelName: store.i18n.t('reminders.title'),
    stepActionTitles: Array.from(new Set(titles)),
  });
}

/** Skips a plan that this process has scheduled and whose triggers are all pending. */
async function schedulePlan(
  store: StateStore,
  { reminder, text, triggers }: ReminderPlan,
  pendingIds: Set<string>,
): Promise<ScheduleResult> {
  if (triggers.length === 0) {
    return { status: 'unallocated', scheduledIds: [] };
  }
  const fingerprint = JSON.stringify([text, triggers]);
  const previousResult = store.getState().scheduleResults.get(reminder.id);
  if (
    previousResult?.fingerprint === fingerprint &&
    triggers.every(trigger => pendingIds.has(trigger.id))
  ) {
    return previousResult;
  }
  try {
    const scheduledIds = await store.services.notifier.schedule({
      ...reminder,
      ...text,
      occurrenceCount: triggers.length,
    });
    return { status: 'scheduled', scheduledIds, fingerprint };
  } catch (error) {
    store.services.logError(error);
    return FAILED_RESULT;
  }
}

/** A failed write is only logged: the triggers are pending, and the next run retries it. */
async function recordScheduledIds(
  store: StateStore,
  reminders: Reminder[],
): Promise<void> {
  const { scheduleResults } = store.getState();
  const getScheduledIds = (reminder: Reminder): string[] =>
    scheduleResults.get(reminder.id)?.scheduledIds ?? [];
  const changedReminders = reminders.filter(
    reminder => !shallow(reminder.scheduledIds, getScheduledIds(reminder)),
  );
  if (changedReminders.length === 0) {
    return;
  }
  await changeReminders(store, async database => {
    for (const reminder of changedReminders) {
      await saveScheduledIds(database, reminder.id, getScheduledIds(reminder));
    }
  }).catch(store.services.logError);
}

/** Planned triggers are replaced by id and never cancelled, so an interrupted run loses none. */
async function reconcileTriggers(store: StateStore): Promise<void> {
  const { notifier } = store.services;
  const notificationPermission = await notifier.getPermission();
  store.setState({ notificationPermission });
  const { reminders, counters } = await store.storage.runExclusive(
    async database => ({
      reminders: await readReminders(database),
      counters: await readCounters(database),
    }),
  );
  const plans = planReminders(store, reminders, counters);

  if (notificationPermission !== 'granted') {
    // The remaining triggers fire again once the permission is restored.
    await cancelUnplannedTriggers(store, plans);
    store.setState({ scheduleResults: new Map() });
    return;
  }

  // Plans hold only future times, so the next steps would drop a delayed alarm.
  await notifier
    .deliverOverdue(plans.map(plan => plan.reminder.id))
    .catch(store.services.logError);
  // Cancelling first keeps the pending count within `triggerLimit`.
  const pendingIds = await cancelUnplannedTriggers(store, plans);
  await updateLabels(store, plans);
  const scheduleResults = new Map<string, ScheduleResult>();
  for (const plan of plans) {
    scheduleResults.set(
      plan.reminder.id,
      await schedulePlan(store, plan, pendingIds),
    );
  }
  store.setState({ scheduleResults });
  await recordScheduledIds(store, reminders);
}

/** Makes the scheduled triggers match the database. It never rejects. */
export function syncReminders(store: StateStore): Promise<void> {
  return store.notifierMutex.runExclusive(async () => {
    try {
      await reconcileTriggers(store);
    } catch (error) {
      store.services.logError(error);
      store.setState(({ reminders }) => ({
        scheduleResults: new Map(
          reminders.map(({ id }) => [id, FAILED_RESULT]),
        ),
      }));
    }
  });
}
