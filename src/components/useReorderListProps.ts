import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { LinearTransition } from 'react-native-reanimated';
import type { ReorderableListProps } from 'react-native-reorderable-list';
import { DURATIONS } from '../theme/tokens';

const LAYOUT_ANIMATION = LinearTransition.duration(DURATIONS.dialog);
/** The library's default makes the dragged item translucent. */
const CELL_ANIMATIONS = { opacity: 1 };

type ReorderListProps = Pick<
  ReorderableListProps<unknown>,
  'panGesture' | 'cellAnimations' | 'itemLayoutAnimation'
>;

/**
 * The gesture and animations of a `ReorderableList`. Its pan activates after
 * `activationOffset` vertical points, so it leaves horizontal swipes alone.
 */
export function useReorderListProps(
  activationOffset: number,
): ReorderListProps {
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-activationOffset, activationOffset]),
    [activationOffset],
  );
  return {
    panGesture,
    cellAnimations: CELL_ANIMATIONS,
    itemLayoutAnimation: LAYOUT_ANIMATION,
  };
}
