import { Platform } from 'react-native';
import notifee, {
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';

interface PendingAlarm {
  notification: Notification;
  /** The first undelivered occurrence. It is in the past while Android delays the alarm. */
  timestamp: number;
}

/** Empty on iOS, which delivers on time and does not advance a stored timestamp. */
export async function getPendingAlarms(): Promise<PendingAlarm[]> {
  if (Platform.OS !== 'android') {
    return [];
  }
  const entries = await notifee.getTriggerNotifications();
  return entries.flatMap(({ notification, trigger }) =>
    trigger.type === TriggerType.TIMESTAMP
      ? { notification, timestamp: trigger.timestamp }
      : [],
  );
}
