import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { AppText } from '../../components/AppText';
import { ErrorView } from '../../components/ErrorView';
import { LoadingView } from '../../components/LoadingView';
import { useBottomPadding } from '../../components/useSafeAreaPadding';
import type { CounterSummary } from '../../domain/counterSummary';
import type { CountEvent } from '../../domain/countEvent';
import type { Statistics } from '../../domain/statistics/statistics';
import { useDeleteEntry } from '../../hooks/useDeleteEntry';
import { useHistory } from '../../hooks/useHistory';
import { SPACING } from '../../theme/tokens';
import { HistoryDayHeader } from './HistoryDayHeader';
import { HistoryRow } from './HistoryRow';

interface Props {
  summary: CounterSummary;
  statistics: Statistics;
  /** Scrolls with the list, above it. */
  header: ReactElement;
}

/** The period's events, newest first and grouped by day. It loads pages as it scrolls. */
export function HistoryList({
  summary,
  statistics,
  header,
}: Props): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const { counter } = summary;
  const deleteEntry = useDeleteEntry(counter.locked);
  const { events, hasMore, hasFailed, retry, loadNextPage } = useHistory(
    summary,
    statistics.period.firstDay,
  );

  function renderEvent({
    item: event,
    index,
  }: ListRenderItemInfo<CountEvent>): ReactElement {
    const isFirstOfDay = events[index - 1]?.localDay !== event.localDay;
    return (
      <>
        {index === 0 && (
          <AppText role="heading" variant="header" style={styles.title}>
            {t('statistics.history.title')}
          </AppText>
        )}
        {isFirstOfDay && (
          <HistoryDayHeader
            counter={counter}
            statistics={statistics}
            day={event.localDay}
          />
        )}
        <HistoryRow
          event={event}
          isFirstOfDay={isFirstOfDay}
          isLastOfDay={events[index + 1]?.localDay !== event.localDay}
          isLocked={counter.locked}
          onDelete={deleteEntry}
        />
      </>
    );
  }

  function renderFooter(): ReactElement | null {
    if (hasFailed) {
      return <ErrorView onRetry={retry} />;
    }
    return hasMore ? <LoadingView /> : null;
  }

  return (
    <FlatList
      data={events}
      renderItem={renderEvent}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={!statistics.hasActivity && styles.emptyHeader}
      ListFooterComponent={renderFooter()}
      // Android would detach the charts off screen and recreate their surfaces.
      removeClippedSubviews={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.tiny,
  },
  emptyHeader: { flexGrow: 1 },
  title: {
    paddingHorizontal: SPACING.tiny,
    paddingTop: SPACING.extraLarge,
    marginBottom: -SPACING.small,
  },
});
