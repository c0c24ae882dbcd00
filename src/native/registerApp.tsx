import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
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
    return <App store={store} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
  return store;
}
