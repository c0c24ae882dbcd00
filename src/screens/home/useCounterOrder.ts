import { startTransition, useCallback, useOptimistic } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import { useRunAction } from '../../hooks/useRunAction';
import { reorderCounters } from '../../state/counters';

interface CounterOrder {
  orderedIds: string[];
  moveCounter: (fromIndex: number, toIndex: number) => void;
}

/** Shows a move at once, and returns to `storedIds` if the write fails. */
export function useCounterOrder(storedIds: string[]): CounterOrder {
  const [orderedIds, setOptimisticIds] = useOptimistic(storedIds);
  const runAction = useRunAction();

  const moveCounter = useCallback(
    (fromIndex: number, toIndex: number) => {
      const movedIds = reorderItems(orderedIds, fromIndex, toIndex);
      startTransition(async () => {
        setOptimisticIds(movedIds);
        await runAction(store => reorderCounters(store, movedIds));
      });
    },
    [orderedIds, setOptimisticIds, runAction],
  );

  return { orderedIds, moveCounter };
}
