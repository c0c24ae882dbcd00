import { millisecondsInDay } from 'date-fns/constants';
import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
} from 'react-native-notify-kit';
import { listTriggers } from '../domain/reminderTriggers';
import type { Clock } from '../services/Clock';
import type {
  NotificationPermission,
  Notifier,
  NotifierLabels,
  ReminderRequest,
} from '../services/Notifier';
import { logError } from './logError';
import { listenForNotificationEvents } from './notificationEvents';
import {
  buildNotification,
  buildReminderNotification,
  buildStepCategory,
  buildTimestampTrigger,
  CHANNEL_ID,
} from './notificationPayloads';
import { getPendingAlarms } from './pendingAlarms';

/** iOS keeps 64 pending requests. */
const IOS_TRIGGER_LIMIT = 60;
/** Android throws above 500 alarms. */
const ANDROID_TRIGGER_LIMIT = 450;

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isBlocked =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isBlocked ? 'denied' : 'granted';
}

async function requestPermission(): Promise<'granted' | 'denied'> {
  if ((await getPermission()) === 'granted') {
    return 'granted';
  }
  // The request can reject although the user answered, so the settings decide.
  await notifee
    .requestPermission({ badge: false, carPlay: false })
    .catch(logError);
  return (await getPermission()) === 'granted' ? 'granted' : 'denied';
}

/** The library ignores the call that does not apply to the platform. */
async function setLabels({
  channelName,
  stepActionTitles,
}: NotifierLabels): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.setNotificationCategories(
    stepActionTitles.map(buildStepCategory),
  );
}

async function scheduleReminder(
  clock: Clock,
  reminder: ReminderRequest,
): Promise<string[]> {
  const now = { timestamp: clock.getTimestamp(), timeZone: clock };
  return Promise.all(
    listTriggers(reminder, now, reminder.occurrenceCount).map(trigger =>
      notifee.createTriggerNotification(
        buildReminderNotification(reminder, trigger),
        buildTimestampTrigger(trigger),
      ),
    ),
  );
}

/** Ignores an alarm that is over a day old, as the library does after a reboot. */
async function deliverOverdue(
  clock: Clock,
  reminderIds: string[],
): Promise<void> {
  for (const { notification, timestamp } of await getPendingAlarms()) {
    const delay = clock.getTimestamp() - timestamp;
    const isRequested = reminderIds.some(
      id => id === notification.data?.reminderId,
    );
    if (isRequested && delay >= 0 && delay < millisecondsInDay) {
      await notifee.displayNotification(notification);
    }
  }
}

/** Must run while the entry module loads: it registers the background event handler. */
export function createNativeNotifier(clock: Clock): Notifier {
  const isIos = Platform.OS === 'ios';
  return {
    ...listenForNotificationEvents(clock),
    triggerLimit: isIos ? IOS_TRIGGER_LIMIT : ANDROID_TRIGGER_LIMIT,
    isDeliveryExact: isIos,
    getPermission,
    requestPermission,
    // `openNotificationSettings` does nothing on iOS.
    openSettings: () =>
      isIos ? Linking.openSettings() : notifee.openNotificationSettings(),
    setLabels,
    schedule: reminder => scheduleReminder(clock, reminder),
    cancel: ids => notifee.cancelTriggerNotifications(ids),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    deliverOverdue: reminderIds => deliverOverdue(clock, reminderIds),
    async displayNotification(content) {
      await notifee.displayNotification(buildNotification(content));
    },
  };
}
