import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text, type TextProps } from 'react-native';
import { hasRtlCharacter, isolateText } from '../i18n/bidi';
import { useLayoutDirection, useLocale } from '../i18n/LocaleProvider';
import { resolveFont } from '../theme/resolveFont';
import { type Color, useColor } from '../theme/ThemeProvider';
import { type TextVariant, TYPOGRAPHY } from '../theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: Color;
  isCentered?: boolean;
  /** Gives every digit the same width, for numbers that change or align. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  children,
  ...textProps
}: Props): ReactElement {
  const resolvedColor = useColor(color);
  const layoutDirection = useLayoutDirection();
  // iOS aligns text by its writing direction, not by the layout direction.
  // Arabic words need `rtl` even before the restart that mirrors the layout.
  const writingDirection =
    useLocale().direction === 'rtl' ? 'rtl' : layoutDirection;
  const needsIsolation =
    writingDirection === 'rtl' &&
    typeof children === 'string' &&
    !hasRtlCharacter(children);
  // Android applies maxFontSizeMultiplier to the font size but not to lineHeight.
  const isScaleCapped =
    PixelRatio.getFontScale() > (textProps.maxFontSizeMultiplier ?? Infinity);
  const textStyle = StyleSheet.flatten([
    TYPOGRAPHY[variant],
    { color: resolvedColor, writingDirection },
    writingDirection !== layoutDirection && styles.leftAligned,
    isCentered && styles.centered,
    isTabular && styles.tabular,
    isScaleCapped && styles.naturalLineHeight,
    style,
  ]);
  return (
    <Text
      {...textProps}
      style={
        typeof children === 'string'
          ? resolveFont(textStyle, children)
          : textStyle
      }
    >
      {needsIsolation ? isolateText(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  leftAligned: { textAlign: 'left' },
  centered: { textAlign: 'center' },
  naturalLineHeight: { lineHeight: undefined },
  tabular: { fontVariant: ['tabular-nums'] },
});
