import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { type Color, useColor } from '../../theme/ThemeProvider';
import { DURATIONS } from '../../theme/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const TIMING = { duration: DURATIONS.change };
const TRACK_OPACITY = 0.24;

interface Props {
  /** The outer diameter, which equals the parent's width and height. */
  size: number;
  strokeWidth: number;
  /** From 0 to 1. */
  fraction: number;
  color: Color;
}

/** A decorative arc that runs clockwise from the top, behind its later siblings. */
export function ProgressRing({
  size,
  strokeWidth,
  fraction,
  color,
}: Props): ReactElement {
  const stroke = useColor(color);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke,
    strokeWidth,
  };

  const progress = useDerivedValue(() => withTiming(fraction, TIMING));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
    // A round cap would draw a dot for an empty arc.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} strokeOpacity={TRACK_OPACITY} />
        <AnimatedCircle
          {...circleProps}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  startAtTop: { transform: [{ rotate: '-90deg' }], pointerEvents: 'none' },
});
