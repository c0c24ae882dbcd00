import {
  type HapticEvent,
  type HapticOptions,
  trigger,
  triggerPattern,
} from 'react-native-haptic-feedback';
import type { HapticPattern, Haptics } from '../services/Haptics';

const OPTIONS: HapticOptions = {
  // iPhones without Core Haptics vibrate in place of a custom pattern.
  enableVibrateFallback: true,
  // Otherwise Android's silent ringer mode overrides the app's own setting.
  ignoreAndroidSystemSettings: true,
};

/**
 * Three rising pulses, one long vibration and two hard pulses. They differ in
 * rhythm because many Android motors have one amplitude. Times are milliseconds.
 */
const PATTERN_EVENTS: Record<Exclude<HapticPattern, 'tick'>, HapticEvent[]> = {
  goal: [
    { time: 0, duration: 30, intensity: 0.6, sharpness: 0.4 },
    { time: 140, duration: 30, intensity: 0.8, sharpness: 0.6 },
    {
      time: 280,
      type: 'continuous',
      duration: 120,
      intensity: 1,
      sharpness: 0.8,
    },
  ],
  limit: [
    {
      time: 0,
      type: 'continuous',
      duration: 350,
      intensity: 1,
      sharpness: 0.3,
    },
  ],
  rejection: [
    { time: 0, duration: 35, intensity: 1, sharpness: 1 },
    { time: 110, duration: 35, intensity: 1, sharpness: 1 },
  ],
};

export const nativeHaptics: Haptics = {
  playPattern(pattern) {
    if (pattern === 'tick') {
      trigger('impactMedium', OPTIONS);
    } else {
      triggerPattern(PATTERN_EVENTS[pattern], OPTIONS);
    }
  },
};
