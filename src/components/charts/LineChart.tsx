import { Circle, Path } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from '../../theme/ThemeProvider';
import { ChartFrame, type TimeChartProps } from './ChartFrame';
import { buildAreaPath, buildLinePath, getLinePoints } from './chartPaths';
import { getBandCenter, getValueY } from './plot';
import { useMeasuredWidth } from './useMeasuredWidth';
import { computeLineScale } from './valueScale';

const AREA_OPACITY = 0.14;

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
  const [width, onLayout] = useMeasuredWidth();
  const plot = useMemo(
    () => ({
      width,
      bandCount: values.length,
      scale: computeLineScale(values.concat(openingValue)),
    }),
    [width, values, openingValue],
  );
  const paths = useMemo(() => {
    const points = getLinePoints(plot, openingValue, values);
    return { line: buildLinePath(points), area: buildAreaPath(plot, points) };
  }, [plot, openingValue, values]);

  function renderMarks(selectedIndex: number | null): ReactElement {
    const dotIndex = selectedIndex ?? values.length - 1;
    const dotCenter = {
      x: getBandCenter(plot, dotIndex),
      y: getValueY(plot, values[dotIndex] ?? openingValue),
    };
    return (
      <>
        <Path path={paths.area} color={color} opacity={AREA_OPACITY} />
        <Path
          path={paths.line}
          color={color}
          style="stroke"
          strokeWidth={2.5}
          strokeJoin="round"
          strokeCap="round"
        />
        <Circle c={dotCenter} r={7} color={colors.surface} />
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
