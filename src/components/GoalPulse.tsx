import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const RISE_TIMING = { duration: 180, reduceMotion: ReduceMotion.Never };
const FALL_TIMING = { duration: 360, reduceMotion: ReduceMotion.Never };
const SCALE_RANGE = 0.07;
const OPACITY_RANGE = 0.5;

interface Props {
  /** The content pulses when this becomes true, but not on mount. */
  isReached: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Signals a reached goal. With Reduce Motion it fades out and in. */
export function GoalPulse({ isReached, style, children }: Props): ReactElement {
  const intensity = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const wasReachedRef = useRef(isReached);

  useEffect(() => {
    if (isReached && !wasReachedRef.current) {
      intensity.set(
        withSequence(
          ReduceMotion.Never,
          withTiming(1, RISE_TIMING),
          withTiming(0, FALL_TIMING),
        ),
      );
    }
    wasReachedRef.current = isReached;
  }, [isReached, intensity]);

  const animatedStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 1 - OPACITY_RANGE * intensity.get() }
      : { transform: [{ scale: 1 + SCALE_RANGE * intensity.get() }] },
  );

  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
