import type { Clock } from '../../src/services/Clock';

export const browserClock: Clock = {
  getTimestamp: () => Date.now(),
  getUtcOffset: timestamp => -new Date(timestamp).getTimezoneOffset(),
};
