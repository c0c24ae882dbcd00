import type { Unsubscribe } from './Unsubscribe';

export type LayoutDirection = 'ltr' | 'rtl';

/** Android's tonal scale: 0 is white and 1000 is black. */
export type Tone =
  0 | 10 | 50 | 100 | 200 | 300 | 400 | 500 | 600 | 700 | 800 | 900 | 1000;

/** `system_accent1` and `system_neutral1` as `#RRGGBB`. */
export interface WallpaperPalette {
  accent: Record<Tone, string>;
  neutral: Record<Tone, string>;
}

/** Operating system settings and process-wide controls. */
export interface Device {
  getAppVersion(): string;
  /** BCP 47 tags in the user's order of preference, such as `de-AT`. */
  getLocaleTags(): string[];
  uses24HourClock(): boolean;
  /** Null on iOS and before Android 12. */
  getWallpaperPalette(): WallpaperPalette | null;
  /** The direction that this process was launched with. */
  getLayoutDirection(): LayoutDirection;
  /** Takes effect at the next launch. */
  setLayoutDirection(direction: LayoutDirection): void;
  setKeepAwake(isEnabled: boolean): void;
  hideLaunchScreen(): void;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  onForeground(handler: () => void): Unsubscribe;
}
