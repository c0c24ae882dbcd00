import { useAppState } from './useStateStore';

export function useIsAdVisible(): boolean {
  return useAppState(state => !state.entitlement.isPro && !state.hasAdFailed);
}
