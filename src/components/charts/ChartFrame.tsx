import { Rect } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import type { LayoutHandler } from '../useMeasuredWidth';
import { CANVAS_OUTSET, ChartCanvas } from './ChartCanvas';
import { ChartReadout, type ReadoutChartProps } from './ChartReadout';
import { ChartTouchArea } from './ChartTouchArea';
import {
  getBandCenter,
  getBandIndex,
  getValueY,
  PLOT_HEIGHT,
  type Plot,
} from './plot';
import { TimeAxis } from './TimeAxis';
import { useChartSelection } from './useChartSelection';
import { ValueAxis } from './ValueAxis';

export interface TimeChartProps extends ReadoutChartProps {
  getAxisLabel: (bandIndex: number) => string;
}

interface Props extends TimeChartProps {
  plot: Plot;
  onPlotLayout: LayoutHandler;
  /** Returns Skia elements in the plot's coordinates. */
  renderMarks: (selectedIndex: number | null) => ReactNode;
}

/** The axes, grid, selection and readout that the bar and line charts share. */
export function ChartFrame({
  plot,
  onPlotLayout,
  renderMarks,
  summary,
  caption,
  getReadout,
  getAxisLabel,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { width, bandCount, scale } = plot;
  const selection = useChartSelection(bandCount);
  const { selectedIndex } = selection;
  const readout = selectedIndex === null ? null : getReadout(selectedIndex);

  return (
    <View>
      <View style={styles.readout}>
        <ChartReadout
          caption={caption}
          readout={readout}
          fraction={((selectedIndex ?? 0) + 0.5) / bandCount}
          width={width}
        />
      </View>
      <View style={styles.row}>
        <ChartTouchArea
          summary={summary}
          readout={readout}
          selection={selection}
          width={width}
          findIndex={({ x }) => getBandIndex(plot, x)}
          onLayout={onPlotLayout}
          style={styles.plot}
        >
          <ChartCanvas width={width}>
            {scale.ticks.map(tick => (
              <Rect
                key={tick}
                x={0}
                y={getValueY(plot, tick) - 0.5}
                width={width}
                height={1}
                color={tick === 0 ? colors.track : colors.border}
              />
            ))}
            {selectedIndex !== null && (
              <Rect
                x={getBandCenter(plot, selectedIndex) - 0.5}
                y={-CANVAS_OUTSET}
                width={1}
                height={PLOT_HEIGHT + CANVAS_OUTSET}
                color={colors.textMuted}
              />
            )}
            {renderMarks(selectedIndex)}
          </ChartCanvas>
        </ChartTouchArea>
        <ValueAxis ticks={scale.ticks} />
      </View>
      <TimeAxis plot={plot} getLabel={getAxisLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  // It covers the end of the selection line.
  readout: { zIndex: 1 },
  row: { flexDirection: 'row', gap: SPACING.medium, marginTop: SPACING.small },
  plot: { flex: 1, height: PLOT_HEIGHT },
});
