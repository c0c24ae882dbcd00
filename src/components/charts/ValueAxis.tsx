import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/LocaleProvider';
import { TYPOGRAPHY } from '../../theme/tokens';
import { ChartText, useChartFontScale } from './ChartText';

interface Props {
  /** Ascending and evenly spaced over the height of the plot beside it. */
  ticks: number[];
}

/** As wide as its longest label, so no digit is cut. */
export function ValueAxis({ ticks }: Props): ReactElement {
  const { formatAmount } = useFormatter();
  const lineHeight = TYPOGRAPHY.footnote.lineHeight * useChartFontScale();
  return (
    <View
      aria-hidden
      style={[styles.axis, { marginVertical: -lineHeight / 2 }]}
    >
      {ticks.map(tick => (
        <ChartText key={tick} isTabular>
          {formatAmount(tick)}
        </ChartText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
});
