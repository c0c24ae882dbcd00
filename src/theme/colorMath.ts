import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

/** WCAG AA for text. */
const MIN_TEXT_CONTRAST = 4.5;

const ADJUSTMENT_STEP_COUNT = 50;

export function getContrast(color: string, background: string): number {
  return colord(color).contrast(background);
}

/** The opaque colour of `color` drawn over `background` at `opacity`, 0 to 1. */
export function blendColors(
  color: string,
  background: string,
  opacity: number,
): string {
  return colord(background).mix(color, opacity, 'rgb').toHex();
}

/** Lowers the HSL lightness by `amount`, 0 to 1. Unlike blending with black, it keeps the saturation. */
export function darkenColor(color: string, amount: number): string {
  return colord(color).darken(amount).toHex();
}

/** Black or white, whichever has more contrast on `background`. */
export function getGlyphColor(background: string): string {
  return getContrast(BLACK, background) >= getContrast(WHITE, background)
    ? BLACK
    : WHITE;
}

/**
 * Moves `color` towards black or white until it has `minContrast` on each of
 * `backgrounds`, which must be all light or all dark.
 */
export function ensureContrast(
  color: string,
  backgrounds: readonly [string, ...string[]],
  minContrast = MIN_TEXT_CONTRAST,
): string {
  const targetColor = getGlyphColor(backgrounds[0]);
  for (let step = 0; step < ADJUSTMENT_STEP_COUNT; step += 1) {
    const candidate = blendColors(
      targetColor,
      color,
      step / ADJUSTMENT_STEP_COUNT,
    );
    if (
      backgrounds.every(
        background => getContrast(candidate, background) >= minContrast,
      )
    ) {
      return candidate;
    }
  }
  return targetColor;
}
