import { useMemo } from 'react';
import { useMeasuredWidth, type LayoutHandler } from '../useMeasuredWidth';
import type { Plot } from './plot';
import type { ValueScale } from './valueScale';

/** A plot as wide as the view that has the handler. */
export function usePlot(
  bandCount: number,
  scale: ValueScale,
): [plot: Plot, onLayout: LayoutHandler] {
  const [width, onLayout] = useMeasuredWidth();
  const plot = useMemo(
    () => ({ width, bandCount, scale }),
    [width, bandCount, scale],
  );
  return [plot, onLayout];
}
