import { useCallback, useRef, useState } from 'react';
import type { CounterSummary } from '../domain/counterSummary';
import type { LocalDay } from '../domain/localDay';
import type { StateStore } from '../state/StateStore';
import { loadHistoryPage, type HistoryPage } from '../state/statistics';
import { useCounterQuery } from './useCounterQuery';

/** Every page loaded so far, joined. */
interface History extends HistoryPage {
  hasFailed: boolean;
  retry: () => void;
  loadNextPage: () => void;
}

const UNLOADED_HISTORY: HistoryPage = { events: [], hasMore: true };

/**
 * The counter's events from `firstDay` on. After a change to the counter it
 * reloads as many pages as it had, so that the list keeps its scroll position.
 */
export function useHistory(
  summary: CounterSummary,
  firstDay: LocalDay,
): History {
  const [minEventCount, setMinEventCount] = useState(1);
  const loadedRef = useRef({ summary, firstDay, history: UNLOADED_HISTORY });

  const queryHistory = useCallback(
    async (store: StateStore) => {
      const loaded = loadedRef.current;
      const isCurrent =
        loaded.summary === summary && loaded.firstDay === firstDay;
      let history = isCurrent ? loaded.history : UNLOADED_HISTORY;
      while (history.hasMore && history.events.length < minEventCount) {
        const page = await loadHistoryPage(
          store,
          summary.counter.id,
          firstDay,
          history.events.at(-1),
        );
        history = { ...page, events: history.events.concat(page.events) };
      }
      loadedRef.current = { summary, firstDay, history };
      return history;
    },
    [summary, firstDay, minEventCount],
  );

  const { result, hasFailed, retry } = useCounterQuery(summary, queryHistory);
  const { events, hasMore } = result ?? UNLOADED_HISTORY;
  return {
    events,
    hasMore,
    hasFailed,
    retry,
    loadNextPage: () =>
      setMinEventCount(count => Math.max(count, events.length + 1)),
  };
}
