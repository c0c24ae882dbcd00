import { startTransition, useCallback, useOptimistic } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import type { StateStore } from '../state/StateStore';
import { useRunAction } from './useRunAction';

interface Reorder<Item> {
  orderedItems: Item[];
  moveItem: (fromIndex: number, toIndex: number) => void;
}

/** Shows a move at once, and returns to `storedItems` if `saveOrder` fails. */
export function useReorder<Item>(
  storedItems: Item[],
  saveOrder: (store: StateStore, orderedItems: Item[]) => Promise<void>,
): Reorder<Item> {
  const [orderedItems, setOptimisticItems] = useOptimistic(storedItems);
  const runAction = useRunAction();

  const moveItem = useCallback(
    (fromIndex: number, toIndex: number) => {
      const movedItems = reorderItems(orderedItems, fromIndex, toIndex);
      startTransition(async () => {
        setOptimisticItems(movedItems);
        await runAction(store => saveOrder(store, movedItems));
      });
    },
    [orderedItems, setOptimisticItems, runAction, saveOrder],
  );

  return { orderedItems, moveItem };
}
