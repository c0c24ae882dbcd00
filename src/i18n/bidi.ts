const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_MARK = '\u200F';
const NO_BREAK_SPACE = '\u00A0';

/** The Hebrew and Arabic blocks, and the right-to-left mark. */
const RTL_CHARACTER = /[\u0590-\u08FF\u200F]/;

/**
 * Lays `text` out in the direction of its own first letter, and keeps it from
 * reordering its neighbours. Without this, `C++` shows as `++C` in Arabic.
 */
export function isolateText(text: string): string {
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Puts `parts` on one line with the first on the right, whatever their scripts. */
export function joinRightToLeft(parts: readonly string[]): string {
  return RIGHT_TO_LEFT_MARK + parts.map(isolateText).join(NO_BREAK_SPACE);
}

export function hasRtlCharacter(text: string): boolean {
  return RTL_CHARACTER.test(text);
}
