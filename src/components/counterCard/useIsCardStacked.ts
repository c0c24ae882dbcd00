import { useWindowDimensions } from 'react-native';

/** The window width, at font scale 1, that a card's text and buttons need to share a row. */
const MIN_ROW_LAYOUT_WIDTH = 290;

/** Whether a card's buttons go below its text. It never changes while the user counts. */
export function useIsCardStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
