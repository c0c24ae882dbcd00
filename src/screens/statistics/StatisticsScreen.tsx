import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { LockedChart } from '../../components/charts/LockedChart';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  STATISTICS_RANGES,
  type StatisticsRange,
} from '../../domain/statistics/statisticsPeriod';
import { useCloseWhenRemoved } from '../../hooks/useCloseWhenRemoved';
import { useCounterSummary } from '../../hooks/useCounterSummary';
import { useAppState } from '../../hooks/useStateStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsPro } from '../../state/selectors';
import { SPACING } from '../../theme/tokens';
import { StatisticsContent } from './StatisticsContent';

export function StatisticsScreen({
  navigation,
  route,
}: ScreenProps<'Statistics'>): ReactElement {
  const { counterId } = route.params;
  const { t } = useTranslation();
  const isPro = useAppState(selectIsPro);
  const summary = useCounterSummary(counterId);
  const [range, setRange] = useState<StatisticsRange>('last30Days');
  const { name, color } = summary.counter;
  useCloseWhenRemoved(counterId);

  if (!isPro) {
    return (
      <Screen title={name} onBack={() => navigation.goBack()}>
        <EmptyState
          illustration={<LockedChart color={color} height={112} />}
          title={t('statistics.locked.title')}
          message={t('statistics.locked.message')}
        >
          <Button
            label={t('statistics.locked.action')}
            onPress={() => navigation.navigate('Paywall')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={name}
      onBack={() => navigation.goBack()}
      isScrollable={false}
    >
      <SegmentedControl
        label={t('statistics.range.label')}
        optionRole="tab"
        options={STATISTICS_RANGES.map(value => ({
          value,
          label: t(`statistics.range.${value}`),
        }))}
        value={range}
        onChange={setRange}
        style={styles.tabs}
      />
      <StatisticsContent
        key={range}
        summary={summary}
        range={range}
        onShowAllTime={() => setRange('allTime')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.large, marginBottom: SPACING.small },
});
