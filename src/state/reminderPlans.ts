import type { Counter } from '../domain/counter';
import type { Reminder } from '../domain/reminder';
import { allocateTriggers, type Trigger } from '../domain/reminderTriggers';
import { createFormatter } from '../i18n/formatter';
import type { ReminderRequest } from '../services/Notifier';
import type { StateStore } from './StateStore';
import { getTimeContext } from './timeContext';

/** What must be pending for one reminder. */
export interface ReminderPlan {
  reminder: Reminder;
  text: Pick<ReminderRequest, 'title' | 'body' | 'stepActionTitle'>;
  /** Empty if the reminder has passed or exceeds `Notifier.triggerLimit`. */
  triggers: Trigger[];
}

/** A plan for each enabled reminder whose counter is not archived. */
export function planReminders(
  store: StateStore,
  reminders: Reminder[],
  counters: Counter[],
): ReminderPlan[] {
  const { formatSignedAmount } = createFormatter(store.getState().locale);
  const countersById = new Map(counters.map(counter => [counter.id, counter]));
  const activeEntries = reminders
    .flatMap(reminder => {
      const counter = countersById.get(reminder.counterId);
      return reminder.enabled && counter && !counter.archived
        ? { reminder, counter }
        : [];
    })
    // Ids are time-ordered, so a new repeating reminder never displaces an older one.
    .sort((left, right) => (left.reminder.id < right.reminder.id ? -1 : 1));
  const triggers = allocateTriggers(
    activeEntries.map(entry => entry.reminder),
    getTimeContext(store),
    store.services.notifier.triggerLimit,
  );

  return activeEntries.map(({ reminder, counter: { name, locked, step } }) => ({
    reminder,
    text: {
      title: name,
      body:
        reminder.message ?? store.i18n.t('reminders.defaultMessage', { name }),
      stepActionTitle: locked ? null : formatSignedAmount(step),
    },
    triggers: triggers.filter(trigger => trigger.reminderId === reminder.id),
  }));
}
