import { Platform } from 'react-native';
import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  RepeatFrequency,
  TriggerType,
  type IOSNotificationCategory,
  type Notification,
  type TimestampTrigger,
} from 'react-native-notify-kit';
import type { Trigger } from '../domain/reminderTriggers';
import type {
  NotificationContent,
  ReminderRequest,
} from '../services/Notifier';

export const CHANNEL_ID = 'reminders';
export const STEP_ACTION_ID = 'step';

const REPEAT_FREQUENCIES = {
  once: RepeatFrequency.NONE,
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

/** On Android the library parses a title and a body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('\n', '<br>')
    : text;
}

function getCategoryId(stepActionTitle: string): string {
  return `${STEP_ACTION_ID}/${stepActionTitle}`;
}

/** The action opens the app, because iOS can suspend a background one before it commits. */
export function buildStepCategory(title: string): IOSNotificationCategory {
  return {
    id: getCategoryId(title),
    actions: [{ id: STEP_ACTION_ID, title, foreground: true }],
  };
}

export function buildNotification({
  counterId,
  title,
  body,
}: NotificationContent): Notification {
  return {
    title: escapeText(title),
    body: escapeText(body),
    data: { counterId },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      importance: AndroidImportance.HIGH,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: counterId },
  };
}

export function buildReminderNotification(
  reminder: ReminderRequest,
  trigger: Trigger,
): Notification {
  const baseNotification = buildNotification(reminder);
  const notification = {
    ...baseNotification,
    id: trigger.id,
    data: {
      ...baseNotification.data,
      reminderId: reminder.id,
      schedule: JSON.stringify(trigger.schedule),
    },
  };
  const title = reminder.stepActionTitle;
  if (title === null) {
    return notification;
  }
  return {
    ...notification,
    android: {
      ...notification.android,
      // Without `launchActivity` the press runs a headless task.
      actions: [{ title, pressAction: { id: STEP_ACTION_ID } }],
    },
    ios: { ...notification.ios, categoryId: getCategoryId(title) },
  };
}

/** On iOS, repeats that never expire depend on the library's patch in `patches/`. */
export function buildTimestampTrigger({
  schedule,
  timestamp,
}: Trigger): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp,
    repeatFrequency: REPEAT_FREQUENCIES[schedule.kind],
    // An inexact alarm: it fires in Doze and needs no permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  };
}
