import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../AppText';

/** At larger scales the labels would leave no room for the marks. */
const MAX_FONT_SCALE = 1.3;

/** The font scale that `ChartText` is drawn at. */
export function useChartFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** A label of a chart. It is ordinary text, so every script is shaped by the platform. */
export function ChartText(props: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      variant="footnote"
      color="textMuted"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
