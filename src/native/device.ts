import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { SystemSettings } from 'fivebar-native';
import { AppState, I18nManager, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';
import { getLocales, uses24HourClock } from 'react-native-localize';
import type { Device, WallpaperPalette } from '../services/Device';
import { logError } from './logError';

export const nativeDevice: Device = {
  getAppVersion: getVersion,
  getLocaleTags: () => getLocales().map(locale => locale.languageTag),
  uses24HourClock,
  getWallpaperPalette: () =>
    SystemSettings.getWallpaperPalette() as WallpaperPalette | null,
  getLayoutDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),

  setLayoutDirection(direction) {
    const isRightToLeft = direction === 'rtl';
    // Without allowRTL(false), an RTL system language mirrors an LTR app language.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },

  setKeepAwake(isEnabled) {
    if (isEnabled) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  },

  hideLaunchScreen() {
    BootSplash.hide({ fade: true }).catch(logError);
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  onForeground(handler) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        handler();
      }
    });
    return () => subscription.remove();
  },
};
