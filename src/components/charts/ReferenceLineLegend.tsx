import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { DASH_INTERVALS } from './BarChart';
import { ChartCaption } from './ChartCaption';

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
      <ChartCaption style={styles.label}>{label}</ChartCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  line: { flexDirection: 'row', gap: GAP_LENGTH },
  dash: { width: DASH_LENGTH, height: 1.5 },
  label: { flexShrink: 1 },
});
