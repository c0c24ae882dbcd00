import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { DASH_INTERVALS } from './BarChart';

const [DASH_LENGTH, GAP_LENGTH] = DASH_INTERVALS;

interface Props {
  label: string;
}

/** Names the dashed line of a `BarChart`. */
export function ReferenceLineLegend({ label }: Props): ReactElement {
  const dashStyle = [styles.dash, { backgroundColor: useTheme().colors.text }];
  return (
    <View style={styles.legend}>
      <View style={styles.line}>
        <View style={dashStyle} />
        <View style={dashStyle} />
        <View style={dashStyle} />
      </View>
      <AppText variant="caption" color="textMuted" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  line: { flexDirection: 'row', gap: GAP_LENGTH },
  dash: { width: DASH_LENGTH, height: 1.5 },
  label: { flexShrink: 1 },
});
