import type { ReactElement, ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  Text,
  type TextStyle,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { resolveFont } from '../theme/resolveFont';
import { type Color, useColor } from '../theme/ThemeProvider';
import { FONTS, MAX_NUMBER_FONT_SCALE } from '../theme/tokens';
import { AppText } from './AppText';
import { computeFittingFontSize, LETTER_SPACING_EM } from './numberMetrics';
import { useMeasuredWidth } from './useMeasuredWidth';

const LINE_HEIGHT_EM = 1.22;
const UNIT_GAP = 6;

export interface NumberStyle extends TextStyle {
  fontSize: number;
}

export interface FittedNumberProps {
  /** A formatted number or time. */
  text: string;
  maxFontSize: number;
  /** Small muted text after the number. It wraps below a very long number. */
  unit?: string;
  color?: Color;
  isCentered?: boolean;
  /** Defaults to `text` followed by `unit`. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FittedNumberProps {
  /** Replaces the plain `Text` that draws the number. */
  renderNumber?: (numberStyle: NumberStyle) => ReactNode;
}

/**
 * A bold number that shrinks to fit on one line. It takes its width from its
 * parent, so in a row it needs `flex: 1`.
 */
export function FittedNumber({
  text,
  maxFontSize,
  unit = '',
  color = 'text',
  isCentered = false,
  accessibleName = `${text} ${unit}`.trimEnd(),
  style,
  renderNumber,
}: Props): ReactElement {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  // It is 0 before the first layout and while the screen is hidden.
  const [measuredWidth, onLayout] = useMeasuredWidth();
  const [unitWidth, onUnitLayout] = useMeasuredWidth();
  const fontSize = computeFittingFontSize(
    text,
    measuredWidth || windowWidth,
    maxFontSize * Math.min(fontScale, MAX_NUMBER_FONT_SCALE),
    unit === '' ? 0 : Math.ceil(unitWidth) + UNIT_GAP,
  );
  const baseStyle: NumberStyle = {
    color: useColor(color),
    fontFamily: FONTS.bold,
    fontVariant: ['tabular-nums'],
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_EM),
    letterSpacing: fontSize * LETTER_SPACING_EM,
  };
  const numberStyle = resolveFont(baseStyle, text);

  return (
    <View
      accessible
      aria-label={accessibleName}
      onLayout={onLayout}
      style={[styles.line, isCentered && styles.centered, style]}
    >
      {renderNumber?.(numberStyle) ?? (
        <Text allowFontScaling={false} style={numberStyle}>
          {text}
        </Text>
      )}
      {unit !== '' && (
        <AppText
          variant="callout"
          color="textMuted"
          onLayout={onUnitLayout}
          style={styles.unit}
        >
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: UNIT_GAP,
  },
  centered: { justifyContent: 'center' },
  unit: { flexShrink: 1, fontFamily: FONTS.semiBold },
});
