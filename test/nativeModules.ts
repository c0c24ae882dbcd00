// Mocks of the compiled half of each native module, so that the libraries'
// JavaScript runs unchanged. Import this before anything from src/native.
import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';
import { createEmitter } from './emitter';
import { createFakeClock } from './fakeClock';

function mockEventSource() {
  return { addListener: jest.fn(), removeListeners: jest.fn() };
}

function mockPickerDialog() {
  return {
    open: jest.fn().mockReturnValue(new Promise(() => {})),
    dismiss: jest.fn().mockResolvedValue(true),
  };
}

function mockStoreBilling() {
  const purchaseChanges = createEmitter();
  return {
    queryPrice: jest.fn().mockResolvedValue('€4.99'),
    queryPurchases: jest.fn().mockResolvedValue([]),
    requestPurchase: jest.fn(),
    acknowledgePurchase: jest.fn().mockResolvedValue(null),
    syncPurchases: jest.fn().mockResolvedValue(null),
    onPurchasesChange: (handler: () => void) => ({
      remove: purchaseChanges.subscribe(handler),
    }),
    emitOnPurchasesChange: purchaseChanges.emit,
  };
}

function createNativeModules() {
  return {
    StoreBilling: mockStoreBilling(),
    SystemSettings: {
      getUtcOffset: jest.fn().mockReturnValue(0),
      getWallpaperPalette: jest.fn().mockReturnValue(null),
    },
    NotifeeApiModule: {
      ...mockEventSource(),
      getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
      cancelAllNotificationsWithIds: jest.fn().mockResolvedValue(null),
      cancelTriggerNotificationsWithIds: jest.fn().mockResolvedValue(null),
      createChannel: jest.fn().mockResolvedValue(null),
      getInitialNotification: jest.fn().mockResolvedValue(null),
      getNotificationSettings: jest
        .fn()
        .mockResolvedValue({ authorizationStatus: 1 }),
      getTriggerNotificationIds: jest.fn().mockResolvedValue([]),
      getTriggerNotifications: jest.fn().mockResolvedValue([]),
      isChannelBlocked: jest.fn().mockResolvedValue(false),
      setNotificationCategories: jest.fn().mockResolvedValue(null),
    },
    OPSQLite: { open: jest.fn() },
    ReactNativeFs: {
      ...mockEventSource(),
      getConstants: () => ({ CachesDirectoryPath: '/Caches' }),
      exists: jest.fn().mockResolvedValue(false),
      mkdir: jest.fn().mockResolvedValue(null),
    },
    ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    RNBootSplash: { hide: jest.fn().mockResolvedValue(true) },
    RNCDatePicker: mockPickerDialog(),
    RNCMaterialDatePicker: mockPickerDialog(),
    RNCMaterialTimePicker: mockPickerDialog(),
    RNCTimePicker: mockPickerDialog(),
    RNDeviceInfo: { ...mockEventSource(), appVersion: '1.2.3' },
    RNDocumentPicker: {},
    RNGetRandomValues: {
      getRandomBase64: (byteCount: number) =>
        randomBytes(byteCount).toString('base64'),
    },
    RNHapticFeedback: { trigger: jest.fn(), triggerPattern: jest.fn() },
    RNLocalize: {
      getLocales: jest.fn().mockReturnValue([{ languageTag: 'en-GB' }]),
      uses24HourClock: jest.fn().mockReturnValue(true),
    },
    RNShare: { getConstants: () => ({}) },
  };
}

export const nativeModules = createNativeModules();

/** Changes the zone that the operating system reports. `Date` keeps its own. */
export function setSystemTimeZone(timeZone: string): void {
  const clock = createFakeClock({ timeZone });
  nativeModules.SystemSettings.getUtcOffset.mockImplementation(
    clock.getUtcOffset,
  );
}

Object.assign(NativeModules, nativeModules);

// Without this global, react-native-get-random-values assumes a remote debugger.
Object.assign(globalThis, { nativeCallSyncHook: jest.fn() });

// Jest resolves this package to its Node.js build, so all of it is mocked.
jest.doMock('@op-engineering/op-sqlite', () => ({
  ANDROID_DATABASE_PATH: '/data/databases/',
  IOS_LIBRARY_PATH: '/Library',
  open: (options: object) => nativeModules.OPSQLite.open(options),
}));

// Libraries retain their module object, so its methods are reset in place.
beforeEach(() => {
  for (const [name, methods] of Object.entries(createNativeModules())) {
    Object.assign(NativeModules[name], methods);
  }
});
