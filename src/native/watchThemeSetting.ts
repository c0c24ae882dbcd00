import { Appearance } from 'react-native';
import type { StateStore } from '../state/StateStore';

/** Makes keyboards, system dialogs and the navigation bar follow the theme setting. */
export function watchThemeSetting(store: StateStore): void {
  store.subscribe(({ settings: { theme } }, previousState) => {
    if (theme !== previousState.settings.theme) {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    }
  });
}
