import { getFraction, type ValueScale } from './valueScale';

export const PLOT_HEIGHT = 140;

export interface Point {
  x: number;
  y: number;
}

/**
 * The area between a chart's axes, divided into one band for each value. `x`
 * runs from the start edge, which is the right one in a right-to-left layout.
 */
export interface Plot {
  width: number;
  bandCount: number;
  scale: ValueScale;
}

export function getBandWidth({ width, bandCount }: Plot): number {
  return width / bandCount;
}

export function getBandCenter(plot: Plot, bandIndex: number): number {
  return (bandIndex + 0.5) * getBandWidth(plot);
}

/** The nearest band when `x` is outside the plot. */
export function getBandIndex(plot: Plot, x: number): number {
  const bandIndex = Math.floor(x / getBandWidth(plot));
  return Math.min(Math.max(bandIndex, 0), plot.bandCount - 1);
}

export function getValueY({ scale }: Plot, value: number): number {
  return (1 - getFraction(scale, value)) * PLOT_HEIGHT;
}

/** The `y` of zero, or of the edge of `plot` that is nearest to zero. */
export function getBaselineY(plot: Plot): number {
  return Math.min(Math.max(getValueY(plot, 0), 0), PLOT_HEIGHT);
}
