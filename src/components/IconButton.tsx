import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { Color } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';

interface Props {
  icon: IconComponent;
  /** Accessible name. */
  label: string;
  onPress: () => void;
  color?: Color;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize = 22,
  isDisabled = false,
  style,
}: Props): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      pressedScale={0.85}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon icon={icon} size={iconSize} color={color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
});
