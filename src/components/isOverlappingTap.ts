import type { NativeTouchEvent } from 'react-native';

/**
 * Whether `touchEnd` lifts a finger from a button that another finger still
 * presses. `onPress` misses that tap, as it fires only for the last finger.
 * Android sends every finger to the view that the first one touched, so
 * `isOnButton` must test a touch's position.
 */
export function isOverlappingTap(
  touchEnd: NativeTouchEvent,
  isOnButton: (touch: NativeTouchEvent) => boolean,
): boolean {
  const liftedTouch = touchEnd.changedTouches[0];
  return (
    liftedTouch !== undefined &&
    isOnButton(liftedTouch) &&
    Array.from(touchEnd.touches).some(
      touch => touch.target === liftedTouch.target && isOnButton(touch),
    )
  );
}
