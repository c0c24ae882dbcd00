import { Vibration } from 'react-native';
import type { HapticPattern, Haptics } from '../../src/services/Haptics';

/** Alternating vibration and pause durations in milliseconds. */
const VIBRATIONS: Record<HapticPattern, number[]> = {
  tick: [10],
  goal: [20, 60, 40],
  limit: [80],
  rejection: [20, 40, 20, 40, 20],
};

export const browserHaptics: Haptics = {
  playPattern: pattern => Vibration.vibrate(VIBRATIONS[pattern]),
};
