import type { TextStyle } from 'react-native';
import { FONTS } from './tokens';

/** Hebrew, Arabic, kana and Han, for which Inter has no glyphs. */
const UNSUPPORTED_CHARACTER = /[\u0590-\u08FF\u3040-\u9FFF]/;

const WEIGHTS_BY_FAMILY = new Map<string | undefined, TextStyle['fontWeight']>([
  [FONTS.regular, '400'],
  [FONTS.medium, '500'],
  [FONTS.semiBold, '600'],
  [FONTS.bold, '700'],
]);

/**
 * Returns `style` with the system font at the same weight if Inter cannot draw
 * `text`. An implicit fallback font need not match the weight of an Inter family.
 */
export function resolveFont<Style extends TextStyle>(
  style: Style,
  text: string,
): Style {
  if (!UNSUPPORTED_CHARACTER.test(text)) {
    return style;
  }
  const fontWeight = WEIGHTS_BY_FAMILY.get(style.fontFamily);
  return { ...style, fontFamily: undefined, fontWeight };
}
