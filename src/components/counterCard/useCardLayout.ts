import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

/**
 * - `row`: the buttons are beside all the text.
 * - `wideTitle`: the title spans the card, above the value and the buttons.
 * - `stacked`: the buttons are below all the text.
 */
type CardLayout = 'row' | 'wideTitle' | 'stacked';

export const INCREASE_BUTTON_SIZE = 64;

/** − and + with the gap before each. */
export const CONTROLS_WIDTH =
  MIN_TOUCH_SIZE + INCREASE_BUTTON_SIZE + 2 * SPACING.small;

/** The window width, at font scale 1, that a card's text and buttons need to share a row. */
const MIN_ROW_LAYOUT_WIDTH = 290;

/** The screen's margins and the card's padding. */
const HORIZONTAL_SPACING = 4 * SPACING.large;

/** Of the title, at font scale 1. */
const AVERAGE_CHARACTER_WIDTH = 9;
const STREAK_BADGE_WIDTH = 42;

/** It depends on neither the value nor the streak, so it never changes while the user counts. */
export function useCardLayout(counterName: string): CardLayout {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_ROW_LAYOUT_WIDTH) {
    return 'stacked';
  }
  const columnWidth =
    Math.min(width, MAX_CONTENT_WIDTH) - HORIZONTAL_SPACING - CONTROLS_WIDTH;
  const titleWidth =
    counterName.length * AVERAGE_CHARACTER_WIDTH + STREAK_BADGE_WIDTH;
  return titleWidth * fontScale <= columnWidth ? 'row' : 'wideTitle';
}
