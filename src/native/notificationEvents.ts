import { Platform } from 'react-native';
import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { getNextOccurrence } from '../domain/reminderOccurrences';
import type { TriggerSchedule } from '../domain/reminderTriggers';
import type { Clock } from '../services/Clock';
import type { Notifier, StepRequest } from '../services/Notifier';
import { createEventQueue } from './eventQueue';
import { logError } from './logError';
import { STEP_ACTION_ID } from './notificationPayloads';
import { getPendingAlarms } from './pendingAlarms';

/**
 * Every delivery of a repeating trigger has the same payload, so the key
 * identifies a delivery by the occurrence that follows it.
 */
async function getIdempotencyKey(
  clock: Clock,
  { id, data }: Notification,
): Promise<string> {
  const schedule = JSON.parse(data?.schedule as string) as TriggerSchedule;
  const now = { timestamp: clock.getTimestamp(), timeZone: clock };
  const alarms = await getPendingAlarms().catch(logError);
  const nextOccurrence =
    alarms?.find(alarm => alarm.notification.id === id) ??
    getNextOccurrence(schedule, now);
  return `${id}@${nextOccurrence?.timestamp ?? 'last'}`;
}

/** Must run while the entry module loads, so that a headless task finds its handler. */
export function listenForNotificationEvents(
  clock: Clock,
): Pick<Notifier, 'onOpen' | 'onStep'> {
  const openEvents = createEventQueue<string>();
  const stepEvents = createEventQueue<StepRequest>();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const { notification, pressAction } = detail;
    const counterId = notification?.data?.counterId;
    if (!notification || typeof counterId !== 'string') {
      return;
    }
    const isStep =
      type === EventType.ACTION_PRESS && pressAction?.id === STEP_ACTION_ID;
    if (isStep) {
      const idempotencyKey = await getIdempotencyKey(clock, notification);
      await stepEvents.emit({ counterId, idempotencyKey });
    }
    // On iOS the step action also brings the app to the foreground.
    if (type === EventType.PRESS || (isStep && Platform.OS === 'ios')) {
      await openEvents.emit(counterId);
    }
  }

  /** It can repeat an event or replay an old one, so it only opens the counter. */
  async function handleInitialNotification(): Promise<void> {
    const detail = await notifee.getInitialNotification();
    if (detail) {
      await handleEvent({ type: EventType.PRESS, detail });
    }
  }

  notifee.onBackgroundEvent(event => handleEvent(event).catch(logError));
  notifee.onForegroundEvent(event => void handleEvent(event).catch(logError));
  handleInitialNotification().catch(logError);

  return { onOpen: openEvents.subscribe, onStep: stepEvents.subscribe };
}
