import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { ChartText } from './ChartText';
import { getLevelColors } from './heatLevels';
import { OUTLINE_WIDTH } from './HeatmapCells';

interface Props {
  /** `#RRGGBB`. */
  color: string;
  hasOutlinedCells: boolean;
}

export function HeatmapLegend({
  color,
  hasOutlinedCells,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [emptyColor, ...fillColors] = getLevelColors(color, useTheme().colors);
  const outlineStyle = {
    backgroundColor: emptyColor,
    borderColor: color,
    borderWidth: OUTLINE_WIDTH,
  };
  return (
    <View aria-hidden style={styles.legend}>
      {hasOutlinedCells && (
        <View style={styles.item}>
          <View style={[styles.swatch, outlineStyle]} />
          <ChartText>{t('statistics.calendar.zeroOrBelow')}</ChartText>
        </View>
      )}
      <View style={styles.item}>
        <ChartText>{t('statistics.calendar.less')}</ChartText>
        {fillColors.map((backgroundColor, index) => (
          <View key={index} style={[styles.swatch, { backgroundColor }]} />
        ))}
        <ChartText>{t('statistics.calendar.more')}</ChartText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.large,
    rowGap: SPACING.tiny,
    marginTop: SPACING.medium,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  swatch: { width: 12, height: 12, borderRadius: 3.5 },
});
