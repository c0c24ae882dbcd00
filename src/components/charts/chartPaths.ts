import { Skia, type SkPath } from '@shopify/react-native-skia';
import {
  getBandCenter,
  getBandWidth,
  getValueY,
  type Plot,
  type Point,
} from './plot';

const BAR_TO_BAND_RATIO = 0.68;
const MIN_BAR_WIDTH = 0.7;
const MAX_BAR_WIDTH = 28;
const MAX_BAR_RADIUS = 6;

/** Keeps a small value visible beside a very large one. */
export const MIN_BAR_LENGTH = 2;

const SQUARE_CORNER = { x: 0, y: 0 };

/** One path for all bars, each rounded at the end away from zero. A value of 0 has no bar. */
export function buildBarsPath(
  plot: Plot,
  bars: Iterable<[bandIndex: number, value: number]>,
): SkPath {
  const width = Math.min(
    Math.max(getBandWidth(plot) * BAR_TO_BAND_RATIO, MIN_BAR_WIDTH),
    MAX_BAR_WIDTH,
  );
  const radius = Math.min(width / 2, MAX_BAR_RADIUS);
  const roundCorner = { x: radius, y: radius };
  const zeroY = getValueY(plot, 0);
  const builder = Skia.PathBuilder.Make();
  for (const [bandIndex, value] of bars) {
    if (value === 0) {
      continue;
    }
    const height = Math.max(
      Math.abs(getValueY(plot, value) - zeroY),
      MIN_BAR_LENGTH,
    );
    const x = getBandCenter(plot, bandIndex) - width / 2;
    const topCorner = value > 0 ? roundCorner : SQUARE_CORNER;
    const bottomCorner = value > 0 ? SQUARE_CORNER : roundCorner;
    builder.addRRect({
      rect: { x, y: value > 0 ? zeroY - height : zeroY, width, height },
      topLeft: topCorner,
      topRight: topCorner,
      bottomRight: bottomCorner,
      bottomLeft: bottomCorner,
    });
  }
  return builder.detach();
}

/** From edge to edge of `plot`. Points inside a run of equal values are omitted. */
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
  points.push({
    x: plot.width,
    y: getValueY(plot, values.at(-1) ?? openingValue),
  });
  return points;
}

export function buildLinePath(points: Point[]): SkPath {
  return Skia.PathBuilder.Make().addPoly(points, false).detach();
}

/** The area between `points` and zero, or the edge of `plot` that is nearest to zero. */
export function buildAreaPath(plot: Plot, points: Point[]): SkPath {
  const { min, max } = plot.scale;
  const y = getValueY(plot, Math.min(Math.max(0, min), max));
  return Skia.PathBuilder.Make()
    .addPoly(points.concat({ x: plot.width, y }, { x: 0, y }), true)
    .detach();
}
