// Extends the mock of notify-kit's compiled half. Import this before src/native/notifier.
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import type {
  Event,
  Notification,
  TimestampTrigger,
} from 'react-native-notify-kit';
import { nativeModules } from './nativeModules';
import { flushPromises } from './testStore';

const EVENT_NAME = 'app.notifee.notification-event';

const headlessTasks = new Map<string, (event: Event) => Promise<void>>();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, getTask) => {
    headlessTasks.set(name, event => getTask()(event));
  });

function createMethods() {
  return {
    cancelAllNotificationsWithIds: jest.fn().mockResolvedValue(null),
    cancelTriggerNotificationsWithIds: jest.fn().mockResolvedValue(null),
    createTriggerNotification: jest
      .fn<Promise<void>, [Notification, TimestampTrigger]>()
      .mockResolvedValue(),
    displayNotification: jest
      .fn<Promise<void>, [Notification]>()
      .mockResolvedValue(),
    getTriggerNotifications: jest.fn().mockResolvedValue([]),
    openNotificationSettings: jest.fn().mockResolvedValue(null),
    requestPermission: jest.fn().mockResolvedValue({ authorizationStatus: 1 }),
    setNotificationCategories: jest.fn().mockResolvedValue(null),
  };
}

export const notifyKit = Object.assign(
  nativeModules.NotifeeApiModule,
  createMethods(),
);

beforeEach(() => {
  Object.assign(notifyKit, createMethods());
});

export async function emitForegroundEvent(event: Event): Promise<void> {
  DeviceEventEmitter.emit(EVENT_NAME, event);
  await flushPromises();
}

/** On Android it resolves when the headless task ends. */
export async function emitBackgroundEvent(event: Event): Promise<void> {
  if (Platform.OS === 'android') {
    return headlessTasks.get(EVENT_NAME)?.(event);
  }
  DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
  await flushPromises();
}
