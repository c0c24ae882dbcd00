import { type ReactElement, useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS } from '../theme/tokens';
import type { NumberStyle } from './FittedNumber';

const SLIDE_DISTANCE_EM = 0.5;

/** Above 0, so that the number stays legible when every tap restarts the transition. */
const INITIAL_OPACITY = 0.4;

interface Props {
  text: string;
  previousText: string;
  isIncrease: boolean;
  numberStyle: NumberStyle;
}

/** On mount, slides `previousText` out and `text` in. With Reduce Motion it cross-fades. */
export function ValueTransition({
  text,
  previousText,
  isIncrease,
  numberStyle,
}: Props): ReactElement {
  const progress = useSharedValue(0);
  const distance = useReducedMotion()
    ? 0
    : numberStyle.fontSize * SLIDE_DISTANCE_EM;
  const offset = isIncrease ? distance : -distance;

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: DURATIONS.change,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);

  const enteringStyle = useAnimatedStyle(() => ({
    opacity: INITIAL_OPACITY + (1 - INITIAL_OPACITY) * progress.get(),
    transform: [{ translateY: offset * (1 - progress.get()) }],
  }));
  const exitingStyle = useAnimatedStyle(() => ({
    opacity: (1 - INITIAL_OPACITY) * (1 - progress.get()),
    transform: [{ translateY: -offset * progress.get() }],
  }));
  // Wide enough that a previous text longer than the new one does not wrap.
  const exitingWidth = previousText.length * numberStyle.fontSize;

  return (
    <View style={styles.container}>
      <Animated.View style={enteringStyle}>
        <Text allowFontScaling={false} style={numberStyle}>
          {text}
        </Text>
      </Animated.View>
      <Animated.View
        aria-hidden
        style={[styles.exiting, { width: exitingWidth }, exitingStyle]}
      >
        <Text allowFontScaling={false} style={numberStyle}>
          {previousText}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  exiting: { position: 'absolute', top: 0, start: 0, flexDirection: 'row' },
});
