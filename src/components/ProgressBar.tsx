import type { ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { type Color, useColor } from '../theme/ThemeProvider';
import { DURATIONS, RADII } from '../theme/tokens';

const TIMING = { duration: DURATIONS.change };

interface Props {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  /** Accessible name. Omit it when adjacent text states the progress. */
  label?: string;
  color?: Color;
  trackColor?: Color;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  fraction,
  label,
  color = 'link',
  trackColor = 'surfaceRaised',
  style,
}: Props): ReactElement {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const trackStyle = { backgroundColor: useColor(trackColor) };
  const fillStyle = { backgroundColor: useColor(color) };
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, TIMING),
  }));
  const accessibilityProps: ViewProps =
    label === undefined
      ? { 'aria-hidden': true }
      : {
          accessible: true,
          role: 'progressbar',
          'aria-label': label,
          'aria-valuemin': 0,
          'aria-valuemax': 100,
          'aria-valuenow': percent,
        };

  return (
    <View {...accessibilityProps} style={[styles.track, trackStyle, style]}>
      <Animated.View style={[styles.fill, fillStyle, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill },
});
