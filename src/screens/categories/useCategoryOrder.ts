import { useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import type { Category } from '../../domain/category';
import { useRunAction } from '../../hooks/useRunAction';
import { useAppState } from '../../hooks/useStateStore';
import { reorderCategories } from '../../state/categories';

interface CategoryOrder {
  categories: Category[];
  moveCategory: (fromIndex: number, toIndex: number) => void;
}

/** A moved category stays where it was dropped during the write, and returns if the write fails. */
export function useCategoryOrder(): CategoryOrder {
  const storedCategories = useAppState(state => state.categories);
  const [pendingCategories, setPendingCategories] = useState<Category[] | null>(
    null,
  );
  const runAction = useRunAction();
  const categories = pendingCategories ?? storedCategories;

  function moveCategory(fromIndex: number, toIndex: number): void {
    const reorderedCategories = reorderItems(categories, fromIndex, toIndex);
    const orderedIds = reorderedCategories.map(({ id }) => id);
    setPendingCategories(reorderedCategories);
    void runAction(store => reorderCategories(store, orderedIds)).then(() =>
      setPendingCategories(null),
    );
  }

  return { categories, moveCategory };
}
