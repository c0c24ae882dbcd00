import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCaption } from '../../components/charts/ChartCaption';
import { LineChart } from '../../components/charts/LineChart';
import { useDayText } from '../../hooks/useDayText';
import { useFormatter, useLocale } from '../../i18n/LocaleProvider';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { ChartPanel } from './ChartPanel';
import type { StatisticsProps } from './StatisticsProps';
import { useBucketText } from './useBucketText';

export function RunningValuePanel({
  counter,
  statistics: { period, runningValues, openingValue },
}: StatisticsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatAmountWithUnit } = useFormatter();
  const { firstWeekday } = useLocale();
  const scheme = useCounterScheme(counter.color);
  const { describeRange } = useDayText();
  const { getAxisLabel, describeBucket } = useBucketText({
    period,
    unit: 'day',
    firstWeekday,
  });

  function formatValueAt(index: number): string {
    return formatAmountWithUnit(
      runningValues.at(index) ?? openingValue,
      counter.suffix,
    );
  }

  const endValues = {
    first: formatAmount(openingValue),
    last: formatValueAt(-1),
  };
  return (
    <ChartPanel title={t('statistics.runningValue.title')}>
      <LineChart
        values={runningValues}
        openingValue={openingValue}
        color={scheme.fill}
        caption={
          <ChartCaption>
            {counter.autoResetPeriod === 'none'
              ? t('statistics.runningValue.caption', endValues)
              : t('statistics.runningValue.startOverCaption')}
          </ChartCaption>
        }
        summary={t('statistics.runningValue.summary', {
          ...endValues,
          period: describeRange(period),
        })}
        getAxisLabel={getAxisLabel}
        getReadout={index => ({
          label: describeBucket(index),
          value: formatValueAt(index),
        })}
      />
    </ChartPanel>
  );
}
