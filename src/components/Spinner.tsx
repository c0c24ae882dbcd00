import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { type Color, useColor } from '../theme/ThemeProvider';

interface Props {
  /** Accessible name. Omit it inside a control that reports `aria-busy`. */
  label?: string;
  size?: 'small' | 'large';
  color?: Color;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({
  label,
  size,
  color = 'link',
  style,
}: Props): ReactElement {
  const resolvedColor = useColor(color);
  // On phones, ActivityIndicator ignores the `aria-*` props.
  const accessibilityProps: ViewProps =
    label === undefined
      ? { 'aria-hidden': true }
      : { accessible: true, role: 'progressbar', 'aria-label': label };
  return (
    <View {...accessibilityProps} style={style}>
      <ActivityIndicator aria-hidden size={size} color={resolvedColor} />
    </View>
  );
}
