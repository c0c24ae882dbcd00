import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { TYPOGRAPHY } from '../../theme/tokens';
import { AppText } from '../AppText';

/** At larger scales the labels would leave no room for the marks. */
const MAX_FONT_SCALE = 1.3;

/** The font scale that `ChartText` is drawn at. */
export function useChartFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/**
 * A label of a chart. It is ordinary text, so the platform shapes every script.
 * It scales itself, because labels align with marks only at a known line height.
 */
export function ChartText({
  variant = 'footnote',
  style,
  ...textProps
}: ComponentProps<typeof AppText>): ReactElement {
  const fontScale = useChartFontScale();
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];
  return (
    <AppText
      color="textMuted"
      {...textProps}
      variant={variant}
      allowFontScaling={false}
      style={[
        { fontSize: fontSize * fontScale, lineHeight: lineHeight * fontScale },
        style,
      ]}
    />
  );
}
