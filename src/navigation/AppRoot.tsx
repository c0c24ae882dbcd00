import type { ReactElement } from 'react';
import { useAppState, useStateStore } from '../hooks/useStateStore';
import { FailureScreen } from '../screens/FailureScreen';
import { HistoryProgressOverlay } from '../screens/HistoryProgressOverlay';
import { LaunchScreen } from '../screens/LaunchScreen';
import { refreshApp } from '../state/lifecycle';
import { AppNavigator } from './AppNavigator';

/** Shows the navigator once the database is open. */
export function AppRoot(): ReactElement {
  const store = useStateStore();
  const status = useAppState(state => state.status);

  if (status === 'loading') {
    return <LaunchScreen />;
  }
  if (status !== 'ready') {
    return (
      <FailureScreen failure={status} onRetry={() => void refreshApp(store)} />
    );
  }
  return (
    <>
      <AppNavigator />
      <HistoryProgressOverlay />
    </>
  );
}
