import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

interface Props {
  style?: StyleProp<ViewStyle>;
}

export function Divider({ style }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.divider, { backgroundColor: colors.border }, style]} />
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
