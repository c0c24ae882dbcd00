import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useBottomPadding } from '../../components/useSafeAreaPadding';
import type { CounterFields } from '../../domain/counter';
import { useIsAdVisible } from '../../hooks/useIsAdVisible';
import { useAppState } from '../../hooks/useStateStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectCanAddCounter } from '../../state/selectors';
import { FLOATING_SHADOW, RADII, SPACING } from '../../theme/tokens';
import { AdBanner } from './AdBanner';
import { CategoryChips } from './CategoryChips';
import { CounterList } from './CounterList';
import { HomeEmptyState } from './HomeEmptyState';
import { HomeHeader } from './HomeHeader';
import { useReorderMode } from './useReorderMode';
import { useVisibleCounters } from './useVisibleCounters';

/** At font scale 1. */
const FLOATING_BUTTON_HEIGHT = 56;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const {
    selectedCategory,
    selectCategory,
    counterIds,
    addedId,
    clearAddedId,
  } = useVisibleCounters();
  const { isReordering, startReordering, stopReordering } = useReorderMode();
  const canAddCounter = useAppState(selectCanAddCounter);
  const insetPadding = useBottomPadding();
  const bottomPadding = useIsAdVisible() ? SPACING.medium : insetPadding;
  const { fontScale } = useWindowDimensions();
  const buttonClearance = FLOATING_BUTTON_HEIGHT * Math.max(fontScale, 1);
  const categoryId = selectedCategory?.id ?? null;
  const hasCounters = counterIds.length > 0;

  function openEditor(fields?: Partial<CounterFields>): void {
    if (canAddCounter) {
      navigation.navigate('CounterEditor', {
        initialFields: { ...fields, categoryId },
      });
    } else {
      navigation.navigate('Paywall', { isAtCounterLimit: true });
    }
  }

  const floatingAction = isReordering
    ? { icon: Check, label: t('common.done'), onPress: stopReordering }
    : { icon: Plus, label: t('editor.createTitle'), onPress: openEditor };

  return (
    <View style={styles.fill}>
      <Screen
        header={<HomeHeader isReordering={isReordering && hasCounters} />}
        isScrollable={false}
      >
        {(hasCounters || selectedCategory) && (
          <CategoryChips selectedId={categoryId} onSelect={selectCategory} />
        )}
        {hasCounters ? (
          <View style={styles.fill}>
            <CounterList
              // Each filter starts at the top of its list.
              key={categoryId}
              counterIds={counterIds}
              addedId={addedId}
              onAddedShown={clearAddedId}
              isReordering={isReordering}
              onReorderRequest={startReordering}
              bottomPadding={bottomPadding + buttonClearance}
            />
            <Button
              {...floatingAction}
              style={[styles.floatingButton, { bottom: bottomPadding }]}
            />
          </View>
        ) : (
          <HomeEmptyState
            category={selectedCategory}
            onCreate={openEditor}
            bottomPadding={bottomPadding}
          />
        )}
      </Screen>
      <AdBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingButton: {
    position: 'absolute',
    end: SPACING.large,
    maxWidth: '90%',
    minHeight: FLOATING_BUTTON_HEIGHT,
    paddingEnd: SPACING.large + SPACING.tiny,
    borderRadius: RADII.panel,
    boxShadow: FLOATING_SHADOW,
  },
});
