import type { Settings } from '../domain/settings';
import type { WallpaperPalette } from '../services/Device';
import { BLACK, blendColors, ensureContrast, getGlyphColor } from './colorMath';
import {
  BRAND_COLORS,
  DARK_PALETTE,
  getWallpaperOverrides,
  LIGHT_PALETTE,
  type Palette,
  PURE_BLACK_OVERRIDES,
} from './palettes';

/** Every text colour has 4.5:1 contrast on the three surfaces and on every tint. */
export interface ThemeColors extends Palette {
  onDanger: string;
  primaryTint: string;
  dangerTint: string;
  warningTint: string;
  successTint: string;
  /** Backdrops and shadows; the caller sets the opacity. */
  scrim: string;
}

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

const TINT_OPACITY = 0.14;

function deriveColors(palette: Palette): ThemeColors {
  const createTint = (color: string): string =>
    blendColors(color, palette.surface, TINT_OPACITY);
  const tints = {
    primaryTint: createTint(palette.link),
    dangerTint: createTint(DARK_PALETTE.danger),
    warningTint: createTint(BRAND_COLORS.amber),
    successTint: createTint(DARK_PALETTE.success),
  };
  const ensureTextContrast = (color: string): string =>
    ensureContrast(color, [
      palette.background,
      palette.surface,
      palette.surfaceRaised,
      ...Object.values(tints),
    ]);
  const danger = ensureTextContrast(palette.danger);

  return {
    ...palette,
    ...tints,
    textMuted: ensureTextContrast(palette.textMuted),
    link: ensureTextContrast(palette.link),
    streak: ensureTextContrast(palette.streak),
    warning: ensureTextContrast(palette.warning),
    success: ensureTextContrast(palette.success),
    danger,
    onDanger: getGlyphColor(danger),
    onPrimary: ensureContrast(palette.onPrimary, [palette.primary]),
    scrim: BLACK,
  };
}

/** `systemColorScheme` is the value of React Native's `useColorScheme`. */
export function resolveTheme(
  settings: Pick<Settings, 'theme' | 'pureBlack' | 'dynamicColor'>,
  systemColorScheme: string | null | undefined,
  wallpaperPalette: WallpaperPalette | null,
): Theme {
  const colorScheme =
    settings.theme === 'system' ? systemColorScheme : settings.theme;
  const isDark = colorScheme === 'dark';
  const palette: Palette = {
    ...(isDark ? DARK_PALETTE : LIGHT_PALETTE),
    ...(settings.dynamicColor &&
      wallpaperPalette &&
      getWallpaperOverrides(wallpaperPalette, isDark)),
    ...(isDark && settings.pureBlack && PURE_BLACK_OVERRIDES),
  };
  return { isDark, colors: deriveColors(palette) };
}
