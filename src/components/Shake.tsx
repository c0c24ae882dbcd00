import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TIMING = {
  duration: 380,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const KEYFRAMES = [0, 0.15, 0.35, 0.55, 0.75, 1];
const OFFSETS = [0, -9, 8, -6, 3, 0];
const OPACITIES = [1, 0.7, 0.5, 0.6, 0.8, 1];

interface Props {
  /** The content shakes each time this increases from 0. */
  rejectionCount: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Signals a rejected tap. With Reduce Motion it fades out and in. */
export function Shake({
  rejectionCount,
  style,
  children,
}: Props): ReactElement {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (rejectionCount > 0) {
      progress.set(0);
      progress.set(withTiming(1, TIMING));
    }
  }, [rejectionCount, progress]);

  const animatedStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: interpolate(progress.get(), KEYFRAMES, OPACITIES) }
      : {
          transform: [
            { translateX: interpolate(progress.get(), KEYFRAMES, OFFSETS) },
          ],
        },
  );

  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
