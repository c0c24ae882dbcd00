import { useCallback } from 'react';
import type { CounterSummary } from '../domain/counterSummary';
import type { Statistics } from '../domain/statistics/statistics';
import type { StatisticsRange } from '../domain/statistics/statisticsPeriod';
import type { StateStore } from '../state/StateStore';
import { loadStatistics, loadWeekNet } from '../state/statistics';
import { useCounterQuery, type CounterQuery } from './useCounterQuery';

export function useStatistics(
  summary: CounterSummary,
  range: StatisticsRange,
): CounterQuery<Statistics> {
  const queryStatistics = useCallback(
    (store: StateStore, { counter }: CounterSummary) =>
      loadStatistics(store, counter.id, range),
    [range],
  );
  return useCounterQuery(summary, queryStatistics);
}

function queryWeekNet(
  store: StateStore,
  { counter }: CounterSummary,
): Promise<number> {
  return loadWeekNet(store, counter.id);
}

/** Null while it loads and after a failed read. */
export function useWeekNet(summary: CounterSummary): number | null {
  return useCounterQuery(summary, queryWeekNet).result;
}
