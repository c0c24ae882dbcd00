import {
  BLACK,
  blendColors,
  darkenColor,
  ensureContrast,
  getGlyphColor,
  WHITE,
} from './colorMath';
import type { Theme } from './resolveTheme';

/** The colours derived from a counter's one colour. All are `#RRGGBB`. */
export interface CounterScheme {
  /** The + button, ring, dots and charts. */
  fill: string;
  onFill: string;
  /** The − button and progress tracks. */
  tint: string;
  onTint: string;
  cardBackground: string;
  cardBorder: string;
  /** The background of full-screen counting. */
  screenBackground: string;
  /** The counter's colour as text, on any surface or on the backgrounds above. */
  text: string;
}

/** Keeps an imported colour such as white or black visible on the surface. */
const MIN_FILL_CONTRAST = { light: 1.5, dark: 3 };

/** The light tint is stronger, to stand out from the grey background too. */
const TINT_OPACITY = { light: 0.24, dark: 0.18 };

/** Without it, the contrast adjustment turns a pastel colour grey or brown. */
const TEXT_DARKENING = { light: 0.07, dark: 0 };

/** `color` is any hex colour. */
export function createCounterScheme(
  color: string,
  { isDark, colors }: Theme,
): CounterScheme {
  const mode = isDark ? 'dark' : 'light';
  const fill = ensureContrast(color, [colors.surface], MIN_FILL_CONTRAST[mode]);
  const cardBackground = blendColors(fill, colors.surface, isDark ? 0.06 : 0);
  const screenBackground = blendColors(
    fill,
    isDark ? colors.background : colors.surface,
    0.07,
  );
  const tint = blendColors(fill, colors.surface, TINT_OPACITY[mode]);
  const tintGlyph = blendColors(isDark ? WHITE : BLACK, fill, 0.4);

  return {
    fill,
    onFill: getGlyphColor(fill),
    tint,
    onTint: ensureContrast(tintGlyph, [tint]),
    cardBackground,
    cardBorder: blendColors(fill, cardBackground, 0.14),
    screenBackground,
    text: ensureContrast(darkenColor(fill, TEXT_DARKENING[mode]), [
      colors.background,
      colors.surfaceRaised,
      cardBackground,
      screenBackground,
    ]),
  };
}
