import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SPACING } from '../theme/tokens';

/** A padded, rounded surface. */
export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.panel, { backgroundColor: colors.surface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.large, borderRadius: RADII.panel },
});
