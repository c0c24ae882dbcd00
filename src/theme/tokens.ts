import type { TextStyle } from 'react-native';

/** A 4-point grid. `medium` separates blocks; `large` is the screen margin. */
export const SPACING = {
  tiny: 4,
  small: 8,
  medium: 12,
  large: 16,
  extraLarge: 24,
  huge: 32,
} as const;

export const RADII = {
  dialog: 28,
  card: 24,
  panel: 20,
  button: 16,
  field: 14,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 48;

/** On tablets, content is centred in a column of this width. */
export const MAX_CONTENT_WIDTH = 640;

export const MAX_DIALOG_WIDTH = 400;

/** A counter's value is large already, so it follows the font scale only this far. */
export const MAX_NUMBER_FONT_SCALE = 1.3;
/** A header does not scroll, so a larger one would hide the content. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export const DISABLED_OPACITY = 0.4;

export const SCRIM_OPACITY = 0.55;

/** In milliseconds. */
export const DURATIONS = { press: 90, change: 180, dialog: 220 } as const;

/** Each weight is its own family; setting `fontWeight` would select another file. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const TYPOGRAPHY = {
  title: {
    fontFamily: FONTS.bold,
    fontSize: 30,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  headline: {
    fontFamily: FONTS.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  header: {
    fontFamily: FONTS.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  subheader: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  paragraph: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  callout: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** For floating elements: toasts and the floating action button. */
export const FLOATING_SHADOW = '0 6px 18px rgba(0, 0, 0, 0.22)';
