import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  countDays,
  type StatisticsRange,
} from '../../domain/statistics/statisticsPeriod';
import { SPACING } from '../../theme/tokens';
import { CalendarPanel } from './CalendarPanel';
import { NetChangePanel } from './NetChangePanel';
import { RunningValuePanel } from './RunningValuePanel';
import type { StatisticsProps } from './StatisticsProps';
import { TotalTiles } from './TotalTiles';
import { WeekdayPanel } from './WeekdayPanel';

interface Props extends StatisticsProps {
  range: StatisticsRange;
}

export function StatisticsPanels({
  range,
  ...panelProps
}: Props): ReactElement {
  const { period } = panelProps.statistics;
  return (
    <View style={styles.panels}>
      <NetChangePanel {...panelProps} range={range} />
      <TotalTiles {...panelProps} />
      <RunningValuePanel {...panelProps} />
      {/* For a single week these two would only repeat the bars. */}
      {countDays(period) > daysInWeek && (
        <>
          {/* Deleting the oldest entry can remove the page that is open. */}
          <CalendarPanel key={period.firstDay} {...panelProps} />
          <WeekdayPanel {...panelProps} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { gap: SPACING.medium },
});
