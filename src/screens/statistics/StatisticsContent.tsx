import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorView } from '../../components/ErrorView';
import { LoadingView } from '../../components/LoadingView';
import type { CounterSummary } from '../../domain/counterSummary';
import type { StatisticsRange } from '../../domain/statistics/statisticsPeriod';
import { useStatistics } from '../../hooks/useStatistics';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { HistoryList } from './HistoryList';
import { StatisticsPanels } from './StatisticsPanels';

interface Props {
  summary: CounterSummary;
  /** Constant while mounted, so that one range's numbers never show under another's tab. */
  range: StatisticsRange;
  onShowAllTime: () => void;
}

export function StatisticsContent({
  summary,
  range,
  onShowAllTime,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { counter } = summary;
  const scheme = useCounterScheme(counter.color);
  const {
    result: statistics,
    hasFailed,
    retry,
  } = useStatistics(summary, range);

  if (hasFailed) {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <ErrorView onRetry={retry} />
      </ScrollView>
    );
  }
  if (statistics === null) {
    return <LoadingView />;
  }
  const header = statistics.hasActivity ? (
    <StatisticsPanels counter={counter} statistics={statistics} range={range} />
  ) : (
    <EmptyState
      icon={ChartColumn}
      iconColor={scheme.onTint}
      iconBackgroundColor={scheme.tint}
      title={t('statistics.empty.title')}
      message={t('statistics.empty.message')}
    >
      {range !== 'allTime' && counter.lastEventDay !== null && (
        <Button
          variant="secondary"
          label={t('statistics.empty.showAllTime')}
          onPress={onShowAllTime}
        />
      )}
    </EmptyState>
  );
  return (
    <HistoryList summary={summary} statistics={statistics} header={header} />
  );
}

const styles = StyleSheet.create({
  error: { flexGrow: 1 },
});
