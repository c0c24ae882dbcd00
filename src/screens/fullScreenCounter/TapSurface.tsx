import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  StyleSheet,
} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { isOverlappingTap } from '../../components/isOverlappingTap';
import { DURATIONS } from '../../theme/tokens';

const PRESSED_OPACITY = 0.6;
const RELEASE_TIMING = {
  duration: DURATIONS.change,
  reduceMotion: ReduceMotion.Never,
};

interface Props {
  /** Accessible name. */
  label: string;
  pressedColor: string;
  /** The `pageY` from which the footer covers the surface. */
  footerTop: number;
  onTap: () => void;
}

/**
 * A button that fills its parent, so a sliding finger cannot leave it. It calls
 * `onTap` when a finger lifts, so a system edge swipe, which cancels the touch,
 * does not count.
 */
export function TapSurface({
  label,
  pressedColor,
  footerTop,
  onTap,
}: Props): ReactElement {
  const opacity = useSharedValue(0);
  const highlightStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  function countOverlappingTap({ nativeEvent }: GestureResponderEvent): void {
    if (isOverlappingTap(nativeEvent, ({ pageY }) => pageY < footerTop)) {
      onTap();
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPressIn={() => opacity.set(PRESSED_OPACITY)}
      onPressOut={() => opacity.set(withTiming(0, RELEASE_TIMING))}
      onPress={() => onTap()}
      onTouchEnd={countOverlappingTap}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        style={[
          styles.highlight,
          { backgroundColor: pressedColor },
          highlightStyle,
        ]}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  highlight: { flex: 1, pointerEvents: 'none' },
});
