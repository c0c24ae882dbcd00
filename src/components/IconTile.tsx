import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Color, useColor } from '../theme/ThemeProvider';
import { Icon, type IconComponent } from './Icon';

interface Props {
  icon: IconComponent;
  size?: number;
  color?: Color;
  backgroundColor?: Color;
}

/** An icon on a tinted rounded square. */
export function IconTile({
  icon,
  size = 44,
  color = 'link',
  backgroundColor = 'primaryTint',
}: Props): ReactElement {
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: useColor(backgroundColor),
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon icon={icon} size={size * 0.48} color={color} strokeWidth={1.8} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
