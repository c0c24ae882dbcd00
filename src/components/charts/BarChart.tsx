import { DashPathEffect, Line, Path } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from '../../theme/ThemeProvider';
import { ChartFrame, type TimeChartProps } from './ChartFrame';
import { buildBarsPath } from './chartPaths';
import { getValueY } from './plot';
import { usePlot } from './usePlot';
import { computeValueScale } from './valueScale';

const UNSELECTED_OPACITY = 0.35;

/** The lengths of a dash and a gap of the reference line. */
export const DASH_INTERVALS = [5, 4] as const;

interface Props extends TimeChartProps {
  /** At least one. Null leaves a gap. */
  values: (number | null)[];
  /** `#RRGGBB`. */
  color: string;
  /** Drawn as a dashed line. */
  referenceValue?: number;
}

export function BarChart({
  values,
  color,
  referenceValue,
  ...frameProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const scale = useMemo(
    () =>
      computeValueScale(
        [...values, referenceValue, 0].map(value => value ?? 0),
      ),
    [values, referenceValue],
  );
  const [plot, onLayout] = usePlot(values.length, scale);
  const barsPath = useMemo(
    () => buildBarsPath(plot, values.entries()),
    [plot, values],
  );

  function renderMarks(selectedIndex: number | null): ReactElement {
    return (
      <>
        <Path
          path={barsPath}
          color={color}
          opacity={selectedIndex === null ? 1 : UNSELECTED_OPACITY}
        />
        {selectedIndex !== null && (
          <Path
            path={buildBarsPath(plot, [
              [selectedIndex, values[selectedIndex] ?? null],
            ])}
            color={color}
          />
        )}
        {referenceValue !== undefined && (
          <Line
            p1={{ x: 0, y: getValueY(plot, referenceValue) }}
            p2={{ x: plot.width, y: getValueY(plot, referenceValue) }}
            color={colors.text}
            style="stroke"
            strokeWidth={1.5}
          >
            <DashPathEffect intervals={[...DASH_INTERVALS]} />
          </Line>
        )}
      </>
    );
  }

  return (
    <ChartFrame
      {...frameProps}
      plot={plot}
      onPlotLayout={onLayout}
      renderMarks={renderMarks}
    />
  );
}
