import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { CardStepButtons } from '../../components/counterCard/CardStepButtons';
import { Shake } from '../../components/Shake';
import { useCounterSummary } from '../../hooks/useCounterSummary';
import { useDeleteCounter } from '../../hooks/useDeleteCounter';
import { useHaptics } from '../../hooks/useHaptics';
import { useMoveActions } from '../../hooks/useMoveActions';
import { useStepCounter } from '../../hooks/useStepCounter';
import { useFormatter } from '../../i18n/LocaleProvider';
import { DURATIONS, SPACING } from '../../theme/tokens';
import { CounterCard } from './CounterCard';
import { ReorderHandle } from './ReorderHandle';
import { SwipeToDelete } from './SwipeToDelete';

const EXIT_ANIMATION = FadeOut.duration(DURATIONS.change);

interface Props {
  counterId: string;
  index: number;
  isLast: boolean;
  /** Whether the counter was just added. Rows that mount while scrolling do not animate. */
  isAdded: boolean;
  /** Shows the handle in place of the buttons. */
  isReordering: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** It subscribes to its own counter, so a tap re-renders no other row. */
export const CounterListItem = memo(function CounterListItem({
  counterId,
  index,
  isLast,
  isAdded,
  isReordering,
  onMove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const navigation = useNavigation();
  const summary = useCounterSummary(counterId);
  const { applyStep, rejectionCount } = useStepCounter(counterId);
  const deleteCounter = useDeleteCounter();
  const playHaptic = useHaptics();
  const dragItem = useReorderableDrag();
  const isDragged = useIsActive();
  const moveActions = useMoveActions(index === 0, isLast);
  const [isDeleting, setIsDeleting] = useState(false);
  const { counter, value } = summary;
  const hasHandle = isReordering || isDragged;

  async function confirmAndDelete(): Promise<boolean> {
    setIsDeleting(true);
    const isDeleted = await deleteCounter(counter);
    setIsDeleting(isDeleted);
    return isDeleted;
  }

  function startDrag(): void {
    playHaptic('tick');
    dragItem();
  }

  function moveToIndex(toIndex: number): void {
    onMove(index, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('home.moved', { position: formatAmount(toIndex + 1) }),
    );
  }

  function runAccessibilityAction(actionName: string): void {
    if (actionName === 'delete') {
      void confirmAndDelete();
    } else {
      moveToIndex(actionName === 'moveUp' ? index - 1 : index + 1);
    }
  }

  const controls = hasHandle ? (
    <ReorderHandle counter={counter} onDragStart={startDrag}>
      <CardStepButtons counter={counter} value={value} />
    </ReorderHandle>
  ) : (
    <CardStepButtons counter={counter} value={value} onStep={applyStep} />
  );

  return (
    <Animated.View
      entering={isAdded ? FadeIn : undefined}
      exiting={isDeleting ? EXIT_ANIMATION : undefined}
      style={styles.item}
    >
      <SwipeToDelete isEnabled={!hasHandle} onDelete={confirmAndDelete}>
        <Shake rejectionCount={rejectionCount}>
          <CounterCard
            summary={summary}
            controls={controls}
            isDragged={isDragged}
            onPress={() => navigation.navigate('CounterDetail', { counterId })}
            onLongPress={startDrag}
            accessibilityActions={[
              ...moveActions,
              { name: 'delete', label: t('common.delete') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              runAccessibilityAction(nativeEvent.actionName)
            }
          />
        </Shake>
      </SwipeToDelete>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.large, paddingBottom: SPACING.medium },
});
