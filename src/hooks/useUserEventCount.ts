import { useEffect, useState } from 'react';
import { loadUserEventCount } from '../state/exporting';
import { useAppState, useStateStore } from './useStateStore';

/** Null until it has loaded. */
export function useUserEventCount(): number | null {
  const store = useStateStore();
  const summaries = useAppState(state => state.summaries);
  const [eventCount, setEventCount] = useState<number | null>(null);
  useEffect(() => {
    loadUserEventCount(store).then(setEventCount, store.services.logError);
  }, [store, summaries]);
  return eventCount;
}
