import { useEffect, useState } from 'react';
import type { CounterSummary } from '../domain/counterSummary';
import type { StateStore } from '../state/StateStore';
import { useStateStore } from './useStateStore';

interface QueryOutcome<Result> {
  /** Null before the first result and after a failure. */
  result: Result | null;
  hasFailed: boolean;
}

export interface CounterQuery<Result> extends QueryOutcome<Result> {
  retry: () => void;
}

/**
 * Calls `readResult`, which must keep its identity between renders, after every
 * change to the counter. The previous result stays until the next one arrives,
 * and the result of a superseded call is discarded.
 */
export function useCounterQuery<Result>(
  summary: CounterSummary,
  readResult: (store: StateStore, summary: CounterSummary) => Promise<Result>,
): CounterQuery<Result> {
  const store = useStateStore();
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState<QueryOutcome<Result>>({
    result: null,
    hasFailed: false,
  });

  useEffect(() => {
    let isSuperseded = false;
    function publishOutcome(nextOutcome: QueryOutcome<Result>): void {
      if (!isSuperseded) {
        setOutcome(nextOutcome);
      }
    }

    readResult(store, summary).then(
      result => publishOutcome({ result, hasFailed: false }),
      (error: unknown) => {
        store.services.logError(error);
        publishOutcome({ result: null, hasFailed: true });
      },
    );
    return (): void => {
      isSuperseded = true;
    };
  }, [store, summary, readResult, retryCount]);

  return { ...outcome, retry: () => setRetryCount(count => count + 1) };
}
