import { SystemSettings } from 'fivebar-native';
import type { Clock } from '../services/Clock';

export const nativeClock: Clock = {
  getTimestamp: () => Date.now(),
  getUtcOffset: timestamp => SystemSettings.getUtcOffset(timestamp),
};
