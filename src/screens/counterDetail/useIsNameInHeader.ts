import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

/** Back, three actions and the padding around the title. */
const HEADER_CONTROLS_WIDTH = 4 * MIN_TOUCH_SIZE + SPACING.large;

/** Of the header's typeface, at font scale 1. */
const AVERAGE_CHARACTER_WIDTH = 12;

/** Whether `name` is short enough for one line between the header's buttons. */
export function useIsNameInHeader(name: string): boolean {
  const { width, fontScale } = useWindowDimensions();
  const titleWidth = Math.min(width, MAX_CONTENT_WIDTH) - HEADER_CONTROLS_WIDTH;
  return name.length * AVERAGE_CHARACTER_WIDTH * fontScale <= titleWidth;
}
