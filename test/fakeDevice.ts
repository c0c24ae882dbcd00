import type {
  Device,
  LayoutDirection,
  WallpaperPalette,
} from '../src/services/Device';
import { createEmitter } from './emitter';

export interface FakeDeviceState {
  localeTags: string[];
  is24HourClock: boolean;
  wallpaperPalette: WallpaperPalette | null;
  /** The direction of the current launch. */
  layoutDirection: LayoutDirection;
  /** Makes `openUrl` reject, as on a phone with no mail app. */
  shouldFailOpenUrl: boolean;
}

/** Assign to a state field to change the device's setting. */
export interface FakeDevice extends Device, FakeDeviceState {
  /** The direction of the next launch. */
  nextLayoutDirection: LayoutDirection;
  isKeepAwakeEnabled: boolean;
  isLaunchScreenVisible: boolean;
  openedUrls: string[];
  emitForeground(): void;
}

export function createFakeDevice(
  state: Partial<FakeDeviceState> = {},
): FakeDevice {
  const foreground = createEmitter();
  const device: FakeDevice = {
    localeTags: ['en-GB'],
    is24HourClock: true,
    wallpaperPalette: null,
    layoutDirection: 'ltr',
    shouldFailOpenUrl: false,
    ...state,
    nextLayoutDirection: state.layoutDirection ?? 'ltr',
    isKeepAwakeEnabled: false,
    isLaunchScreenVisible: true,
    openedUrls: [],
    getAppVersion: () => '1.0.0',
    getLocaleTags: () => device.localeTags,
    uses24HourClock: () => device.is24HourClock,
    getWallpaperPalette: () => device.wallpaperPalette,
    getLayoutDirection: () => device.layoutDirection,
    setLayoutDirection(direction) {
      device.nextLayoutDirection = direction;
    },
    setKeepAwake(isEnabled) {
      device.isKeepAwakeEnabled = isEnabled;
    },
    hideLaunchScreen() {
      device.isLaunchScreenVisible = false;
    },
    async openUrl(url) {
      if (device.shouldFailOpenUrl) {
        throw new Error(`No installed app handles url ${url}`);
      }
      device.openedUrls.push(url);
    },
    onForeground: foreground.subscribe,
    emitForeground: foreground.emit,
  };
  return device;
}
