import { useState } from 'react';

export interface ChartSelection {
  itemCount: number;
  /** Null when nothing is selected, or the selected item no longer exists. */
  selectedIndex: number | null;
  selectIndex: (index: number | null) => void;
}

export function useChartSelection(itemCount: number): ChartSelection {
  const [index, selectIndex] = useState<number | null>(null);
  const selectedIndex = index !== null && index < itemCount ? index : null;
  return { itemCount, selectedIndex, selectIndex };
}
