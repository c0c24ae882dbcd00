import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackIcon, ForwardIcon } from '../../components/directionalIcons';
import { IconButton } from '../../components/IconButton';
import { buildCalendarGrid } from '../../domain/statistics/calendarGrid';
import { useFormatter, useLocale } from '../../i18n/LocaleProvider';
import { SPACING } from '../../theme/tokens';
import { CalendarHeatmap } from './CalendarHeatmap';
import { ChartPanel } from './ChartPanel';
import type { StatisticsProps } from './StatisticsProps';

/** Shows 12 months at a time. */
export function CalendarPanel({
  counter,
  statistics,
}: StatisticsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const { firstWeekday } = useLocale();
  const [pageIndex, setPageIndex] = useState(0);
  const grid = buildCalendarGrid(statistics.period, pageIndex, firstWeekday);
  const hasLaterPage = pageIndex > 0;

  return (
    <ChartPanel title={t('statistics.calendar.title')}>
      <CalendarHeatmap counter={counter} statistics={statistics} grid={grid} />
      {(grid.hasEarlierPage || hasLaterPage) && (
        <View style={styles.pager}>
          <IconButton
            icon={BackIcon}
            label={t('statistics.calendar.earlier')}
            isDisabled={!grid.hasEarlierPage}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <AppText variant="label" isCentered style={styles.pageLabel}>
            {t('common.dayRange', {
              firstDay: formatMonth(grid.days.firstDay, 'shortWithYear'),
              lastDay: formatMonth(grid.days.lastDay, 'shortWithYear'),
            })}
          </AppText>
          <IconButton
            icon={ForwardIcon}
            label={t('statistics.calendar.later')}
            isDisabled={!hasLaterPage}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </View>
      )}
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.medium,
    marginBottom: -SPACING.medium,
  },
  pageLabel: { flex: 1 },
});
