import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DISABLED_OPACITY, DURATIONS } from '../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.8;

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  pressedScale?: number;
  /** Looks disabled but still receives presses. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that shrinks and fades while pressed. With Reduce Motion it only fades. */
export function PressableScale({
  pressedScale = 0.96,
  isDimmed = false,
  role = 'button',
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: Props): ReactElement {
  const pressProgress = useSharedValue(0);
  const scaleRange = useReducedMotion() ? 0 : 1 - pressedScale;
  const baseOpacity =
    isDimmed || pressableProps.disabled ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: baseOpacity * (1 - (1 - PRESSED_OPACITY) * pressProgress.get()),
    transform: [{ scale: 1 - scaleRange * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      style={[style, animatedStyle]}
      onPressIn={event => {
        pressProgress.set(withTiming(1, { duration: DURATIONS.press }));
        onPressIn?.(event);
      }}
      onPressOut={event => {
        pressProgress.set(withTiming(0, { duration: DURATIONS.change }));
        onPressOut?.(event);
      }}
    />
  );
}
