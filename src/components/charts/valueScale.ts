import { fromHundredths, toHundredths } from '../../domain/amount';

const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];

interface Extent {
  min: number;
  max: number;
}

/** `min` is below `max`, and they are the first and last of `ticks`. */
export interface ValueScale extends Extent {
  /** Ascending and evenly spaced. */
  ticks: number[];
}

/** It does not spread `values`, which can exceed the limit on argument count. */
export function getExtent(values: number[]): Extent {
  return {
    min: values.reduce((min, value) => Math.min(min, value), Infinity),
    max: values.reduce((max, value) => Math.max(max, value), -Infinity),
  };
}

/** The smallest round multiple of `minStep` that covers the extent. All are in hundredths. */
function findTickStep(min: number, max: number, minStep: number): number {
  const step = STEP_MULTIPLIERS.map(multiplier => multiplier * minStep).find(
    candidate =>
      Math.ceil(max / candidate) - Math.floor(min / candidate) <=
      MAX_INTERVAL_COUNT,
  );
  return step ?? findTickStep(min, max, minStep * 10);
}

/** Round ticks that cover `values`, which is not empty. Whole values get whole ticks. */
export function computeValueScale(values: number[]): ValueScale {
  const { min, max } = getExtent(values.map(toHundredths));
  const minStep = toHundredths(values.every(Number.isInteger) ? 1 : 0.01);
  const step = findTickStep(min, max, minStep);
  // A constant series gets a step of room on each side.
  const padding = min === max ? 1 : 0;
  const firstMultiple = Math.floor(min / step) - padding;
  const intervalCount = Math.ceil(max / step) + padding - firstMultiple;
  const getTick = (index: number): number =>
    fromHundredths((firstMultiple + index) * step);
  return {
    min: getTick(0),
    max: getTick(intervalCount),
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) =>
      getTick(index),
    ),
  };
}

/**
 * Includes zero, unless `values` would then span less than a quarter of the
 * height, as a weight that moves from 70 to 72 would.
 */
export function computeLineScale(values: number[]): ValueScale {
  const { min, max } = getExtent(values);
  const span = max - min;
  const isFarFromZero = span > 0 && span < Math.max(max, -min) / 4;
  return computeValueScale(isFarFromZero ? values : values.concat(0));
}

/** 0 at `extent.min` and 1 at `extent.max`. */
export function getFraction({ min, max }: Extent, value: number): number {
  return min === max ? 0 : (value - min) / (max - min);
}
