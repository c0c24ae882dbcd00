import { Circle, LinearGradient, Path } from '@shopify/react-native-skia';
import { colord } from 'colord';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from '../../theme/ThemeProvider';
import { ChartFrame, type TimeChartProps } from './ChartFrame';
import { buildAreaPath, buildLinePath, getLinePoints } from './chartPaths';
import {
  getBandCenter,
  getBandWidth,
  getBaselineY,
  getValueY,
  PLOT_HEIGHT,
} from './plot';
import { usePlot } from './usePlot';
import { computeLineScale } from './valueScale';

const LINE_WIDTH = 2.5;
const DENSE_LINE_WIDTH = 1.5;

/** At the top edge, the baseline and the bottom edge. The area fades because the baseline is not always zero. */
const AREA_OPACITIES = [0.34, 0, 0.34];

interface Props extends TimeChartProps {
  /** One for each point; at least one. */
  values: number[];
  /** The value at which the line enters the plot. */
  openingValue: number;
  /** `#RRGGBB`. */
  color: string;
}

/** A dot marks the selected point, or the last one. */
export function LineChart({
  values,
  openingValue,
  color,
  ...frameProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const scale = useMemo(
    () => computeLineScale(values.concat(openingValue)),
    [values, openingValue],
  );
  const [plot, onLayout] = usePlot(values.length, scale);
  const paths = useMemo(() => {
    const points = getLinePoints(plot, openingValue, values);
    return {
      line: buildLinePath(points),
      area: buildAreaPath(points, getBaselineY(plot)),
    };
  }, [plot, openingValue, values]);

  function renderMarks(selectedIndex: number | null): ReactElement {
    const isDense = getBandWidth(plot) < LINE_WIDTH;
    const dotIndex = selectedIndex ?? values.length - 1;
    const dotCenter = {
      x: getBandCenter(plot, dotIndex),
      y: getValueY(plot, values[dotIndex] ?? openingValue),
    };
    return (
      <>
        <Path path={paths.area}>
          <LinearGradient
            start={{ x: 0, y: 0 }}
            end={{ x: 0, y: PLOT_HEIGHT }}
            colors={AREA_OPACITIES.map(opacity =>
              colord(color).alpha(opacity).toHex(),
            )}
            positions={[0, getBaselineY(plot) / PLOT_HEIGHT, 1]}
          />
        </Path>
        <Path
          path={paths.line}
          color={color}
          style="stroke"
          strokeWidth={isDense ? DENSE_LINE_WIDTH : LINE_WIDTH}
          strokeJoin="round"
          strokeCap="round"
        />
        <Circle c={dotCenter} r={6} color={colors.surface} />
        <Circle c={dotCenter} r={4.5} color={color} />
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
