import { useCallback } from 'react';
import type { HapticPattern } from '../services/Haptics';
import { useStateStore } from './useStateStore';

/** Returns a function that plays a pattern unless haptics are off in Settings. */
export function useHaptics(): (pattern: HapticPattern) => void {
  const store = useStateStore();
  return useCallback(
    pattern => {
      if (store.getState().settings.haptics) {
        store.services.haptics.playPattern(pattern);
      }
    },
    [store],
  );
}
