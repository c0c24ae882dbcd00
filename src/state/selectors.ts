import type { CounterSummary } from '../domain/counterSummary';
import { canAddCounter } from '../domain/entitlement';
import type { AppState } from './StateStore';

export function selectIsPro(state: AppState): boolean {
  return state.entitlement.isPro;
}

export function selectActiveSummaries(state: AppState): CounterSummary[] {
  return Array.from(state.summaries.values()).filter(
    ({ counter }) => !counter.archived,
  );
}

export function selectArchivedSummaries(state: AppState): CounterSummary[] {
  return Array.from(state.summaries.values()).filter(
    ({ counter }) => counter.archived,
  );
}

export function selectActiveCounterCount(state: AppState): number {
  return selectActiveSummaries(state).length;
}

export function selectCanAddCounter(state: AppState): boolean {
  return canAddCounter(state.entitlement, selectActiveCounterCount(state));
}
