import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { countDaysBetween, type LocalDay } from '../../domain/localDay';
import { useDayText } from '../../hooks/useDayText';
import { SPACING } from '../../theme/tokens';
import type { StatisticsProps } from './StatisticsProps';
import { useNetText } from './useNetText';

interface Props extends StatisticsProps {
  day: LocalDay;
}

/** A day after today is outside `statistics`, so it shows no net. */
export function HistoryDayHeader({
  counter,
  statistics: { period, dailyNets },
  day,
}: Props): ReactElement {
  const describeNet = useNetText(counter.suffix);
  const { describeDay } = useDayText();
  const net = dailyNets[countDaysBetween(period.firstDay, day)] ?? null;
  return (
    <View accessible role="heading" style={styles.header}>
      <AppText variant="captionStrong" color="textMuted">
        {describeDay(day)}
      </AppText>
      {net !== null && (
        <AppText variant="captionStrong" color="textMuted">
          {describeNet(net)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.medium,
    paddingHorizontal: SPACING.tiny,
    paddingTop: SPACING.large,
    paddingBottom: SPACING.small,
  },
});
