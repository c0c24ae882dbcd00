import { colord, extend } from 'colord';
import lchPlugin from 'colord/plugins/lch';
import fc from 'fast-check';
import { SAMPLE_WALLPAPER_PALETTE } from '../../../dev/sampleWallpaperPalette';
import { COUNTER_COLORS } from '../../domain/counterColors';
import type { Tone, WallpaperPalette } from '../../services/Device';
import { getContrast } from '../../theme/colorMath';
import { createCounterScheme } from '../../theme/counterScheme';
import { resolveTheme, type Theme } from '../../theme/resolveTheme';

extend([lchPlugin]);

const MODES = [
  { name: 'light', theme: 'light', pureBlack: false },
  { name: 'dark', theme: 'dark', pureBlack: false },
  { name: 'pure black', theme: 'dark', pureBlack: true },
] as const;

const SURFACES = ['background', 'surface', 'surfaceRaised'];
const TINTS = ['primaryTint', 'dangerTint', 'warningTint', 'successTint'];
const TEXT_COLORS = [
  'text',
  'textMuted',
  'link',
  'streak',
  'danger',
  'warning',
  'success',
];
const COUNTER_BACKGROUNDS = ['cardBackground', 'screenBackground'];

/** Android's tone 0 has lightness 100, and tone 1000 has lightness 0. */
function buildTonalScale(hue: number, chroma: number) {
  const entries = Object.keys(SAMPLE_WALLPAPER_PALETTE.accent).map(tone => [
    tone,
    colord({ l: 100 - Number(tone) / 10, c: chroma, h: hue }).toHex(),
  ]);
  return Object.fromEntries(entries) as Record<Tone, string>;
}

const wallpaperArbitrary = fc
  .tuple(fc.nat(359), fc.nat(80), fc.nat(12))
  .map(([hue, accentChroma, neutralChroma]): WallpaperPalette => ({
    accent: buildTonalScale(hue, accentChroma),
    neutral: buildTonalScale(hue, neutralChroma),
  }));

const colorArbitrary = fc
  .tuple(fc.nat(255), fc.nat(255), fc.nat(255))
  .map(([r, g, b]) => colord({ r, g, b }).toHex());

function findLowContrastPairs(
  colors: Record<string, string>,
  foregrounds: string[],
  backgrounds: string[],
) {
  return foregrounds.flatMap(foreground =>
    backgrounds
      .filter(
        background =>
          getContrast(colors[foreground]!, colors[background]!) < 4.5,
      )
      .map(background => `${foreground} on ${background}`),
  );
}

function findThemeViolations(theme: Theme) {
  const colors = { ...theme.colors };
  return [
    ...findLowContrastPairs(colors, TEXT_COLORS, [...SURFACES, ...TINTS]),
    ...findLowContrastPairs(colors, ['onPrimary'], ['primary']),
    ...findLowContrastPairs(colors, ['onDanger'], ['danger']),
  ];
}

function findCounterViolations(color: string, theme: Theme) {
  const { text: counterText, ...scheme } = createCounterScheme(color, theme);
  const colors = { ...theme.colors, ...scheme, counterText };
  return [
    ...findLowContrastPairs(colors, TEXT_COLORS, COUNTER_BACKGROUNDS),
    ...findLowContrastPairs(
      colors,
      ['counterText'],
      [...SURFACES, ...COUNTER_BACKGROUNDS],
    ),
    ...findLowContrastPairs(colors, ['onFill'], ['fill']),
    ...findLowContrastPairs(colors, ['onTint'], ['tint']),
  ];
}

describe.each(MODES)('in the $name theme', mode => {
  const buildTheme = (wallpaperPalette: WallpaperPalette | null) =>
    resolveTheme({ ...mode, dynamicColor: true }, null, wallpaperPalette);

  it('gives text 4.5:1 contrast with the app palette', () => {
    expect(findThemeViolations(buildTheme(null))).toEqual([]);
  });

  it('gives text 4.5:1 contrast with any wallpaper palette', () => {
    fc.assert(
      fc.property(wallpaperArbitrary, palette => {
        expect(findThemeViolations(buildTheme(palette))).toEqual([]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it.each(Object.values(COUNTER_COLORS))(
    'gives text 4.5:1 contrast on a %s counter',
    color => {
      expect(findCounterViolations(color, buildTheme(null))).toEqual([]);
    },
  );

  it('gives text 4.5:1 contrast on a counter of any imported colour', () => {
    fc.assert(
      fc.property(
        colorArbitrary,
        fc.option(wallpaperArbitrary),
        (color, palette) => {
          expect(findCounterViolations(color, buildTheme(palette))).toEqual([]);
        },
      ),
      {
        seed: 1,
        numRuns: 300,
        examples: [
          ['#000000', null],
          ['#FFFFFF', null],
        ],
      },
    );
  });
});
