import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FittedNumber } from '../../components/FittedNumber';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Period } from '../../domain/period';
import { getBarUnits } from '../../domain/statistics/barUnits';
import {
  countDays,
  type StatisticsRange,
} from '../../domain/statistics/statisticsPeriod';
import { useFormatter } from '../../i18n/LocaleProvider';
import { SPACING } from '../../theme/tokens';
import { ChartPanel } from './ChartPanel';
import { NetChangeChart } from './NetChangeChart';
import type { StatisticsProps } from './StatisticsProps';
import { TrendIndicator } from './TrendIndicator';

const NET_FONT_SIZE = 36;

/** With less width than this for each character of the net, the trend moves below it. */
const MIN_CHARACTER_WIDTH = 17;

interface Props extends StatisticsProps {
  range: StatisticsRange;
}

export function NetChangePanel({
  counter,
  statistics,
  range,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [unit, setUnit] = useState<Period>('day');
  const netText = useFormatter().formatSignedAmount(statistics.net);
  const unitOptions = getBarUnits(range, counter.goal).map(value => ({
    value,
    label: t(`statistics.barUnit.${value}`),
  }));
  const trendCaption =
    range === 'allTime'
      ? t('statistics.trend.noPreviousPeriod')
      : t('statistics.trend.comparison', {
          count: countDays(statistics.period),
        });

  return (
    <ChartPanel title={t('statistics.netChange.title')}>
      <View style={styles.headline}>
        <FittedNumber
          text={netText}
          unit={counter.suffix}
          maxFontSize={NET_FONT_SIZE}
          style={[
            styles.net,
            { flexBasis: netText.length * MIN_CHARACTER_WIDTH },
          ]}
        />
        <TrendIndicator trend={statistics.trend} caption={trendCaption} />
      </View>
      <View style={styles.body}>
        <NetChangeChart
          key={unit}
          counter={counter}
          statistics={statistics}
          unit={unit}
        />
        {unitOptions.length > 1 && (
          <SegmentedControl
            label={t('statistics.barUnit.label')}
            options={unitOptions}
            value={unit}
            onChange={setUnit}
          />
        )}
      </View>
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
  net: { flexGrow: 1, flexShrink: 1 },
  body: { gap: SPACING.medium },
});
