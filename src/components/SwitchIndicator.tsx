import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useLayoutDirection } from '../i18n/LocaleProvider';
import { WHITE } from '../theme/colorMath';
import { useTheme } from '../theme/ThemeProvider';
import { DURATIONS, RADII } from '../theme/tokens';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TIMING = { duration: DURATIONS.change };

interface Props {
  isOn: boolean;
}

/** The track and thumb of a switch. Its parent handles presses and accessibility. */
export function SwitchIndicator({ isOn }: Props): ReactElement {
  const { colors } = useTheme();
  const onOffset =
    useLayoutDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOn ? 1 : 0, TIMING),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, TIMING) }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: colors.track }]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.fill,
          { backgroundColor: colors.primary },
          fillStyle,
        ]}
      />
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : WHITE },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
  },
  fill: { borderRadius: RADII.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
