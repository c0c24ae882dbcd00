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
import { useDayText } from '../../hooks/useDayText';
import { useFormatter } from '../../i18n/LocaleProvider';
import { SPACING } from '../../theme/tokens';
import { ChartPanel } from './ChartPanel';
import { NetChangeChart } from './NetChangeChart';
import type { StatisticsProps } from './StatisticsProps';
import { TrendIndicator } from './TrendIndicator';

const NET_FONT_SIZE = 36;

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
  const { formatSignedAmount } = useFormatter();
  const { describeRange } = useDayText();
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
    <ChartPanel
      title={t('statistics.netChange.title')}
      subtitle={describeRange(statistics.period)}
    >
      <FittedNumber
        text={formatSignedAmount(statistics.net)}
        unit={counter.suffix}
        maxFontSize={NET_FONT_SIZE}
      />
      <View style={styles.body}>
        <NetChangeChart
          key={unit}
          counter={counter}
          statistics={statistics}
          unit={unit}
          caption={
            <TrendIndicator trend={statistics.trend} caption={trendCaption} />
          }
        />
        {unitOptions.length > 1 && (
          <SegmentedControl
            label={t('statistics.barUnit.label')}
            options={unitOptions}
            value={unit}
            onChange={setUnit}
            style={styles.unitSwitch}
          />
        )}
      </View>
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  unitSwitch: { alignSelf: 'center', minWidth: 210, maxWidth: '100%' },
  body: { marginTop: 2, gap: SPACING.medium },
});
