import { type ReactElement, useCallback, useRef } from 'react';
import type { FlatList } from 'react-native';
import ReorderableList, {
  type ReorderableListDragEndEvent,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { useReorderListProps } from '../../components/useReorderListProps';
import { useReorder } from '../../hooks/useReorder';
import { reorderCounters } from '../../state/counters';
import { SPACING } from '../../theme/tokens';
import { CounterListItem } from './CounterListItem';

/** The list's pan cancels a press once it activates, so it waits for this many points. */
const DRAG_ACTIVATION_OFFSET = 16;

/** In screen heights. */
const RENDER_WINDOW_SIZE = 7;

interface Props {
  counterIds: string[];
  /** The last counter if it was just added. The list scrolls to it, then calls `onAddedShown`. */
  addedId: string | null;
  onAddedShown: () => void;
  isReordering: boolean;
  /** Called when a long press ends without moving its card. */
  onReorderRequest: () => void;
  bottomPadding: number;
}

export function CounterList({
  counterIds,
  addedId,
  onAddedShown,
  isReordering,
  onReorderRequest,
  bottomPadding,
}: Props): ReactElement {
  const listRef = useRef<FlatList<string>>(null);
  const { orderedItems, moveItem } = useReorder(counterIds, reorderCounters);
  const reorderListProps = useReorderListProps(DRAG_ACTIVATION_OFFSET);

  const handleDragEnd = useCallback(
    ({ from, to }: ReorderableListDragEndEvent) => {
      'worklet';
      if (from === to) {
        scheduleOnRN(onReorderRequest);
      }
    },
    [onReorderRequest],
  );

  // A virtualised list grows as it renders, so one scroll may not reach the end.
  function scrollToAdded(_contentWidth: number, contentHeight: number): void {
    if (addedId !== null) {
      listRef.current?.scrollToOffset({
        offset: contentHeight,
        animated: false,
      });
    }
  }

  return (
    <ReorderableList
      {...reorderListProps}
      ref={listRef}
      data={orderedItems}
      keyExtractor={counterId => counterId}
      renderItem={({ item, index }) => (
        <CounterListItem
          counterId={item}
          index={index}
          isLast={index === orderedItems.length - 1}
          isAdded={item === addedId}
          isReordering={isReordering}
          onMove={moveItem}
        />
      )}
      shouldUpdateActiveItem
      onDragEnd={handleDragEnd}
      onReorder={({ from, to }) => moveItem(from, to)}
      onContentSizeChange={scrollToAdded}
      onEndReached={onAddedShown}
      onEndReachedThreshold={0.1}
      windowSize={RENDER_WINDOW_SIZE}
      // A list that fits the screen must not take a sliding tap for a scroll.
      alwaysBounceVertical={false}
      contentContainerStyle={{
        paddingTop: SPACING.small,
        paddingBottom: bottomPadding,
      }}
    />
  );
}
