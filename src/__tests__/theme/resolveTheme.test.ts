import { SAMPLE_WALLPAPER_PALETTE } from '../../../dev/sampleWallpaperPalette';
import { COUNTER_COLORS } from '../../domain/counterColors';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import type { WallpaperPalette } from '../../services/Device';
import { getContrast } from '../../theme/colorMath';
import { createCounterScheme } from '../../theme/counterScheme';
import { resolveTheme } from '../../theme/resolveTheme';

function buildTheme(
  settings: Partial<Settings>,
  wallpaperPalette: WallpaperPalette | null = null,
) {
  return resolveTheme(
    { ...DEFAULT_SETTINGS, ...settings },
    'light',
    wallpaperPalette,
  );
}

describe('resolveTheme', () => {
  it.each([
    ['system', 'dark', true],
    ['system', 'light', false],
    ['system', null, false],
    ['light', 'dark', false],
    ['dark', 'light', true],
  ] as const)(
    'resolves setting %s on a %s system to isDark %s',
    (theme, colorScheme, isDark) => {
      const settings = { ...DEFAULT_SETTINGS, theme };

      expect(resolveTheme(settings, colorScheme, null).isDark).toBe(isDark);
    },
  );

  it('gives the dark theme a black background with pure black on', () => {
    const theme = buildTheme({ theme: 'dark', pureBlack: true });

    expect(theme.colors.background).toBe('#000000');
  });

  it('ignores pure black in the light theme', () => {
    expect(buildTheme({ pureBlack: true })).toEqual(buildTheme({}));
  });

  it('takes the primary colour from the wallpaper', () => {
    const theme = buildTheme({ dynamicColor: true }, SAMPLE_WALLPAPER_PALETTE);

    expect(theme.colors.primary).toBe(SAMPLE_WALLPAPER_PALETTE.accent[600]);
  });

  it('ignores the wallpaper while dynamic colour is off', () => {
    expect(buildTheme({}, SAMPLE_WALLPAPER_PALETTE)).toEqual(buildTheme({}));
  });

  it('falls back to the app palette where there is no wallpaper palette', () => {
    expect(buildTheme({ dynamicColor: true })).toEqual(buildTheme({}));
  });
});

describe('createCounterScheme', () => {
  it.each(['light', 'dark'] as const)(
    'keeps every palette colour under %s wallpaper colours',
    mode => {
      const theme = buildTheme(
        { theme: mode, dynamicColor: true },
        SAMPLE_WALLPAPER_PALETTE,
      );
      const colors = Object.values(COUNTER_COLORS);

      const fills = colors.map(color =>
        createCounterScheme(color, theme).fill.toUpperCase(),
      );

      expect(fills).toEqual(colors);
    },
  );

  it('lightens a black counter until it is visible in the dark theme', () => {
    const theme = buildTheme({ theme: 'dark' });

    const { fill } = createCounterScheme('#000000', theme);

    expect(getContrast(fill, theme.colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
