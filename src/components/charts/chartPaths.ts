import {
  Skia,
  type NonUniformRRect,
  type SkPath,
} from '@shopify/react-native-skia';
import {
  getBandCenter,
  getBandWidth,
  getValueY,
  type Plot,
  type Point,
} from './plot';

const BAR_TO_BAND_RATIO = 0.68;
const MIN_BAR_WIDTH = 1;
const MAX_BAR_WIDTH = 28;
const MAX_BAR_RADIUS = 6;

/** Keeps a small value visible beside a very large one. */
export const MIN_BAR_LENGTH = 2;

const SQUARE_CORNER = { x: 0, y: 0 };

/** The end away from zero is rounded. A `value` of 0 is a flat mark centred on the zero line. */
function getBarShape(
  plot: Plot,
  bandIndex: number,
  value: number,
): NonUniformRRect {
  const width = Math.min(
    Math.max(getBandWidth(plot) * BAR_TO_BAND_RATIO, MIN_BAR_WIDTH),
    MAX_BAR_WIDTH,
  );
  const zeroY = getValueY(plot, 0);
  const height = Math.max(
    Math.abs(getValueY(plot, value) - zeroY),
    MIN_BAR_LENGTH,
  );
  const centerY = zeroY - (Math.sign(value) * height) / 2;
  const radius = Math.min(width / 2, MAX_BAR_RADIUS);
  const roundCorner = { x: radius, y: radius };
  const topCorner = value > 0 ? roundCorner : SQUARE_CORNER;
  const bottomCorner = value < 0 ? roundCorner : SQUARE_CORNER;
  return {
    rect: {
      x: getBandCenter(plot, bandIndex) - width / 2,
      y: centerY - height / 2,
      width,
      height,
    },
    topLeft: topCorner,
    topRight: topCorner,
    bottomRight: bottomCorner,
    bottomLeft: bottomCorner,
  };
}

/** One path for all bars. A null value has no bar. */
export function buildBarsPath(
  plot: Plot,
  bars: Iterable<[bandIndex: number, value: number | null]>,
): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const [bandIndex, value] of bars) {
    if (value !== null) {
      builder.addRRect(getBarShape(plot, bandIndex, value));
    }
  }
  return builder.detach();
}

/** From the start edge to the last value. Points inside a run of equal values are omitted. */
export function getLinePoints(
  plot: Plot,
  openingValue: number,
  values: number[],
): Point[] {
  const points = [{ x: 0, y: getValueY(plot, openingValue) }];
  values.forEach((value, index) => {
    if (value !== values[index - 1] || value !== values[index + 1]) {
      points.push({ x: getBandCenter(plot, index), y: getValueY(plot, value) });
    }
  });
  return points;
}

export function buildLinePath(points: Point[]): SkPath {
  return Skia.PathBuilder.Make().addPoly(points, false).detach();
}

/** The area between `points` and the horizontal line at `baselineY`. */
export function buildAreaPath(points: Point[], baselineY: number): SkPath {
  const corners = [
    { x: points.at(-1)?.x ?? 0, y: baselineY },
    { x: 0, y: baselineY },
  ];
  return Skia.PathBuilder.Make().addPoly(points.concat(corners), true).detach();
}
