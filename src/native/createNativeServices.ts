import { Platform } from 'react-native';
import { ProBanner } from '../components/ProBanner';
import type { Services } from '../services/Services';
import { createNativeBilling } from './billing';
import { nativeClock } from './clock';
import { openNativeDatabase } from './database';
import { nativeDevice } from './device';
import { DialogDateTimePicker } from './DialogDateTimePicker';
import { createNativeFileSystem } from './fileSystem';
import { nativeHaptics } from './haptics';
import { InlineDateTimePicker } from './InlineDateTimePicker';
import { logError } from './logError';
import { createNativeNotifier } from './notifier';

/** Call once per process: the notifier registers process-wide handlers. */
export function createNativeServices(): Services {
  return {
    openDatabase: openNativeDatabase,
    clock: nativeClock,
    device: nativeDevice,
    haptics: nativeHaptics,
    notifier: createNativeNotifier(nativeClock),
    billing: createNativeBilling(nativeClock),
    fileSystem: createNativeFileSystem(),
    AdSlot: ProBanner,
    DateTimePicker:
      Platform.OS === 'ios' ? InlineDateTimePicker : DialogDateTimePicker,
    logError,
  };
}
