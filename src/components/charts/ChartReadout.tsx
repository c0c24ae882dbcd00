import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { ChartText } from './ChartText';

export interface Readout {
  label: string;
  value: string;
}

/** The text of a chart that has a readout. */
export interface ReadoutChartProps {
  /** Describes the whole chart to a screen reader. */
  summary: string;
  /** Shown above the chart while nothing is selected. */
  caption: ReactElement;
  getReadout: (index: number) => Readout;
}

interface Props {
  caption: ReactElement;
  readout: Readout | null;
  /** The selected item's position across `width`, from 0 to 1. */
  fraction: number;
  /** The width that the readout moves in, which a long one may exceed. Defaults to the whole row. */
  width?: number;
}

/** The row above a chart. The readout overlays the caption, so selecting moves nothing. */
export function ChartReadout({
  caption,
  readout,
  fraction,
  width,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={readout && styles.hidden}>{caption}</View>
      {readout && (
        <View aria-hidden style={[styles.track, { minWidth: width ?? '100%' }]}>
          <View style={{ flexGrow: fraction }} />
          <View style={[styles.tooltip, { backgroundColor: colors.text }]}>
            <ChartText variant="caption" color="surface">
              {readout.label}
            </ChartText>
            <ChartText variant="captionStrong" color="surface" isTabular>
              {readout.value}
            </ChartText>
          </View>
          <View style={{ flexGrow: 1 - fraction }} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 10 },
  hidden: { opacity: 0 },
  track: {
    position: 'absolute',
    bottom: 0,
    start: 0,
    maxWidth: '100%',
    flexDirection: 'row',
  },
  tooltip: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.small,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: 8,
  },
});
