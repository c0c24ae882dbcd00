import type { ReactElement } from 'react';
import { AppRegistry, StyleSheet, View } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import type { Services } from '../services/Services';
import { startApp } from '../state/lifecycle';
import { createStateStore, type StateStore } from '../state/StateStore';
import { watchThemeSetting } from './watchThemeSetting';

/** Starts the app on `services` and registers its root component. */
export function registerApp(services: Services): StateStore {
  const store = createStateStore(services);
  watchThemeSetting(store);
  startApp(store);

  function Root(): ReactElement {
    // `forceRTL` mirrors the native root at its next measurement, but `isRTL`
    // changes only with the process. This keeps the layout equal to `isRTL`.
    const direction = services.device.getLayoutDirection();
    return (
      <View style={[styles.root, { direction }]}>
        <App store={store} />
      </View>
    );
  }
  AppRegistry.registerComponent(appName, () => Root);
  return store;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
