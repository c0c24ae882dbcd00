import { getNextOccurrence } from '../src/domain/reminderOccurrences';
import { listTriggers, type Trigger } from '../src/domain/reminderTriggers';
import { createEventQueue } from '../src/native/eventQueue';
import type { Clock } from '../src/services/Clock';
import type {
  NotificationContent,
  NotificationPermission,
  Notifier,
  NotifierLabels,
  StepRequest,
} from '../src/services/Notifier';

export interface FakeTrigger extends Trigger, NotificationContent {
  stepActionTitle: string | null;
}

/** Assign to a field to change the system's behaviour. The defaults are those of iOS. */
export interface FakeNotifier extends Notifier {
  triggerLimit: number;
  isDeliveryExact: boolean;
  permission: NotificationPermission;
  /** The answer to the prompt, which shows while `permission` is undetermined. */
  promptAnswer: 'granted' | 'denied';
  shouldFailSchedule: boolean;
  labels: NotifierLabels | null;
  openSettingsCount: number;
  /** Every notification shown so far, oldest first. */
  displayedNotifications: NotificationContent[];
  /** The pending triggers, earliest first. */
  getTriggers(): FakeTrigger[];
  /** Delivers the pending trigger `id`, by default the earliest, and returns its notification. */
  fireTrigger(id?: string): FakeTrigger;
  pressNotification(notification: { counterId: string }): Promise<void>;
  /** Resolves once the app has handled the press. */
  pressStepAction(notification: FakeTrigger): Promise<void>;
}

export function createFakeNotifier(clock: Clock): FakeNotifier {
  const triggers = new Map<string, FakeTrigger>();
  const openEvents = createEventQueue<string>();
  const stepEvents = createEventQueue<StepRequest>();

  const notifier: FakeNotifier = {
    triggerLimit: 60,
    isDeliveryExact: true,
    permission: 'granted',
    promptAnswer: 'granted',
    shouldFailSchedule: false,
    labels: null,
    openSettingsCount: 0,
    displayedNotifications: [],

    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') {
        notifier.permission = notifier.promptAnswer;
      }
      return notifier.permission;
    },
    async openSettings() {
      notifier.openSettingsCount += 1;
    },
    async setLabels(labels) {
      notifier.labels = labels;
    },
    async schedule(reminder) {
      if (notifier.shouldFailSchedule) {
        throw new Error(`schedule failed for reminder id ${reminder.id}`);
      }
      const { counterId, title, body, stepActionTitle } = reminder;
      const content = { counterId, title, body, stepActionTitle };
      const now = { timestamp: clock.getTimestamp(), timeZone: clock };
      return listTriggers(reminder, now, reminder.occurrenceCount).map(
        trigger => {
          triggers.set(trigger.id, { ...trigger, ...content });
          return trigger.id;
        },
      );
    },
    async cancel(ids) {
      ids.forEach(id => triggers.delete(id));
    },
    getScheduledIds: async () => Array.from(triggers.keys()),
    async deliverOverdue(reminderIds) {
      notifier
        .getTriggers()
        .filter(trigger => reminderIds.includes(trigger.reminderId))
        .filter(trigger => trigger.timestamp <= clock.getTimestamp())
        .forEach(trigger => notifier.fireTrigger(trigger.id));
    },
    async displayNotification(content) {
      notifier.displayedNotifications.push(content);
    },
    onOpen: openEvents.subscribe,
    onStep: stepEvents.subscribe,

    getTriggers: () =>
      Array.from(triggers.values()).sort(
        (left, right) => left.timestamp - right.timestamp,
      ),
    fireTrigger(id = notifier.getTriggers()[0]?.id ?? '') {
      const trigger = triggers.get(id);
      if (trigger === undefined) {
        throw new Error(`No pending trigger has id ${id}`);
      }
      const { schedule, timestamp } = trigger;
      const next = getNextOccurrence(schedule, { timestamp, timeZone: clock });
      if (next === null) {
        triggers.delete(id);
      } else {
        triggers.set(id, { ...trigger, timestamp: next.timestamp });
      }
      notifier.displayedNotifications.push(trigger);
      return trigger;
    },
    pressNotification: ({ counterId }) => openEvents.emit(counterId),
    pressStepAction: ({ counterId, id, timestamp }) =>
      stepEvents.emit({ counterId, idempotencyKey: `${id}@${timestamp}` }),
  };
  return notifier;
}
