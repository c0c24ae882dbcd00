import { Rect, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { useMeasuredWidth } from '../useMeasuredWidth';
import { ChartCanvas } from './ChartCanvas';
import { MIN_BAR_LENGTH } from './chartPaths';
import { ChartText } from './ChartText';
import { getExtent, getFraction } from './valueScale';

const ROW_HEIGHT = 28;
const BAR_HEIGHT = 14;
const BAR_RADIUS = 4;
const MUTED_OPACITY = 0.5;

interface HorizontalBar {
  label: string;
  value: number;
  valueText: string;
}

interface Props {
  bars: HorizontalBar[];
  /** `#RRGGBB`. */
  color: string;
  /** Describes every bar to a screen reader. */
  summary: string;
}

/** Each bar is labelled with its value, and the longest is emphasised. */
export function HorizontalBarChart({
  bars,
  color,
  summary,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [width, onLayout] = useMeasuredWidth();
  const height = bars.length * ROW_HEIGHT;
  const extent = getExtent([0, ...bars.map(bar => bar.value)]);
  const zeroX = getFraction(extent, 0) * width;

  function isLongest({ value }: HorizontalBar): boolean {
    return value !== 0 && Math.abs(value) === Math.max(extent.max, -extent.min);
  }

  function renderBar(bar: HorizontalBar, index: number): ReactElement | null {
    const length = Math.max(
      Math.abs(getFraction(extent, bar.value) * width - zeroX),
      MIN_BAR_LENGTH,
    );
    return bar.value === 0 ? null : (
      <RoundedRect
        key={index}
        x={bar.value > 0 ? zeroX : zeroX - length}
        y={index * ROW_HEIGHT + (ROW_HEIGHT - BAR_HEIGHT) / 2}
        width={length}
        height={BAR_HEIGHT}
        r={BAR_RADIUS}
        color={color}
        opacity={isLongest(bar) ? 1 : MUTED_OPACITY}
      />
    );
  }

  function renderTexts(field: 'label' | 'valueText'): ReactElement[] {
    return bars.map((bar, index) => (
      <ChartText
        key={index}
        variant={isLongest(bar) ? 'captionStrong' : 'caption'}
        color={isLongest(bar) ? 'text' : 'textMuted'}
        isTabular
      >
        {bar[field]}
      </ChartText>
    ));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={[styles.chart, { height }]}
    >
      <View style={styles.column}>{renderTexts('label')}</View>
      <View onLayout={onLayout} style={styles.plot}>
        <ChartCanvas width={width}>
          {bars.map(renderBar)}
          <Rect
            x={zeroX - 0.5}
            y={0}
            width={1}
            height={height}
            color={colors.track}
          />
        </ChartCanvas>
      </View>
      <View style={[styles.column, styles.values]}>
        {renderTexts('valueText')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.medium },
  column: { justifyContent: 'space-around' },
  values: { alignItems: 'flex-end' },
  plot: { flex: 1 },
});
