import { removeDirectionMarks } from '../domain/text';

/** Upper bounds of advance widths in Inter Bold with tabular figures, in em. */
const DIGIT_WIDTH = 0.66;
const SEPARATOR_WIDTH = 0.34;
const OTHER_WIDTH = 1.02;

const DIGIT_OR_SIGN = /[\d\u0660-\u0669+\-−]/;
const SEPARATOR = /[.,:'’\s\u066B\u066C]/;

export const LETTER_SPACING_EM = -0.03;

function getCharacterWidth(character: string): number {
  if (DIGIT_OR_SIGN.test(character)) {
    return DIGIT_WIDTH;
  }
  return SEPARATOR.test(character) ? SEPARATOR_WIDTH : OTHER_WIDTH;
}

/** Below this font size, the unit wraps instead of shrinking the number further. */
const MIN_FONT_SIZE_BESIDE_UNIT = 20;

/**
 * The largest font size, up to `maxFontSize`, at which `text` fits in
 * `lineWidth`, leaving `unitWidth` free unless that makes it too small.
 */
export function computeFittingFontSize(
  text: string,
  lineWidth: number,
  maxFontSize: number,
  unitWidth = 0,
): number {
  const widthInEm = [...removeDirectionMarks(text)].reduce(
    (sum, character) => sum + getCharacterWidth(character) + LETTER_SPACING_EM,
    0,
  );
  const sizeBesideUnit = (lineWidth - unitWidth) / widthInEm;
  const fittingSize =
    sizeBesideUnit >= MIN_FONT_SIZE_BESIDE_UNIT
      ? sizeBesideUnit
      : lineWidth / widthInEm;
  return Math.max(1, Math.min(maxFontSize, Math.floor(fittingSize)));
}
