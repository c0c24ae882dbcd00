import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useBottomPadding } from '../../components/useSafeAreaPadding';
import { useAppState } from '../../hooks/useStateStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectArchivedSummaries } from '../../state/selectors';
import { SPACING } from '../../theme/tokens';
import { ArchivedCounterCard } from './ArchivedCounterCard';

export function ArchiveScreen({
  navigation,
}: ScreenProps<'Archive'>): ReactElement {
  const { t } = useTranslation();
  const summaries = useAppState(useShallow(selectArchivedSummaries));
  const paddingBottom = useBottomPadding();

  return (
    <Screen
      title={t('archive.title')}
      onBack={() => navigation.goBack()}
      isScrollable={false}
    >
      <FlatList
        data={summaries}
        keyExtractor={summary => summary.counter.id}
        renderItem={({ item }) => <ArchivedCounterCard summary={item} />}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListEmptyComponent={
          <EmptyState
            icon={Archive}
            title={t('archive.emptyTitle')}
            message={t('archive.emptyMessage')}
          />
        }
        ListFooterComponent={
          summaries.length === 0 ? null : (
            <AppText variant="caption" color="textMuted" style={styles.note}>
              {t('archive.note')}
            </AppText>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: SPACING.medium,
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.tiny,
  },
  note: { paddingHorizontal: SPACING.tiny },
});
