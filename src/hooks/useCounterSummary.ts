import { useState } from 'react';
import type { CounterSummary } from '../domain/counterSummary';
import { useAppState } from './useStateStore';

/**
 * The counter must exist at the first render. After its deletion this returns
 * the last summary, so that its card or screen can animate out.
 */
export function useCounterSummary(counterId: string): CounterSummary {
  const summary = useAppState(state => state.summaries.get(counterId));
  const [lastSummary, setLastSummary] = useState(summary);
  if (summary !== undefined && summary !== lastSummary) {
    setLastSummary(summary);
  }

  const displayedSummary = summary ?? lastSummary;
  if (displayedSummary === undefined) {
    throw new Error(`No counter has counterId ${counterId}`);
  }
  return displayedSummary;
}
