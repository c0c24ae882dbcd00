import { version } from '../../package.json';
import type { Device } from '../../src/services/Device';
import { LAYOUT_DIRECTION, saveLayoutDirection } from './layoutDirection';

export const browserDevice: Device = {
  getAppVersion: () => version,
  getLocaleTags: () => [...navigator.languages],
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
      .hour12,
  getWallpaperPalette: () => null,
  getLayoutDirection: () => LAYOUT_DIRECTION,
  setLayoutDirection: saveLayoutDirection,
  setKeepAwake() {},
  hideLaunchScreen() {
    // Playwright waits for this attribute.
    document.body.dataset.launched = 'true';
  },
  async openUrl(url) {
    window.open(url);
  },
  onForeground(handler) {
    const handleVisibilityChange = (): void => {
      if (!document.hidden) {
        handler();
      }
    };
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () =>
      document.removeEventListener('visibilitychange', handleVisibilityChange);
  },
};
