import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export type LayoutHandler = (event: LayoutChangeEvent) => void;

/** The width is 0 until the view that has the handler is laid out. */
export function useMeasuredWidth(): [width: number, onLayout: LayoutHandler] {
  const [width, setWidth] = useState(0);
  return [width, (event): void => setWidth(event.nativeEvent.layout.width)];
}
