import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChartCaption } from '../../components/charts/ChartCaption';
import { HorizontalBarChart } from '../../components/charts/HorizontalBarChart';
import { useOrderedWeekdays } from '../../hooks/useOrderedWeekdays';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { ChartPanel } from './ChartPanel';
import type { StatisticsProps } from './StatisticsProps';

export function WeekdayPanel({
  counter,
  statistics,
}: StatisticsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatList, formatWeekday } = useFormatter();
  const scheme = useCounterScheme(counter.color);
  const bars = useOrderedWeekdays().map(weekday => {
    const average = statistics.weekdayAverages[weekday - 1] ?? null;
    const valueText =
      average === null ? t('statistics.noValue') : formatAmount(average);
    return {
      label: formatWeekday(weekday, 'short'),
      value: average ?? 0,
      valueText,
      description: t('statistics.weekdays.item', {
        weekday: formatWeekday(weekday, 'long'),
        average: valueText,
      }),
    };
  });

  return (
    <ChartPanel title={t('statistics.weekdays.title')}>
      <ChartCaption style={styles.caption}>
        {t('statistics.weekdays.caption')}
      </ChartCaption>
      <HorizontalBarChart
        bars={bars}
        color={scheme.fill}
        summary={t('statistics.weekdays.summary', {
          averages: formatList(bars.map(bar => bar.description)),
        })}
      />
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  caption: { marginBottom: SPACING.small },
});
