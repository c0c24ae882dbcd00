import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const hasOverlay = useAppState(state => state.historyProgress !== null);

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
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.fill}>
        <AppNavigator />
      </View>
      <HistoryProgressOverlay />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
