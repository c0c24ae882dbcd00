import { useCallback, useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Category } from '../../domain/category';
import type { Counter } from '../../domain/counter';
import { useAppState, useStateStore } from '../../hooks/useStateStore';
import { selectActiveSummaries } from '../../state/selectors';
import type { AppState } from '../../state/StateStore';

interface VisibleCounters {
  /** Null for All, which is also the fallback once the selected category is deleted. */
  selectedCategory: Category | null;
  selectCategory: (categoryId: string | null) => void;
  counterIds: string[];
  /** The id of a new counter, until `clearAddedId` is called. */
  addedId: string | null;
  clearAddedId: () => void;
}

function findAddedCounter(
  { summaries }: AppState,
  previousState: AppState,
): Counter | undefined {
  return summaries.size === previousState.summaries.size + 1
    ? Array.from(summaries.values()).at(-1)?.counter
    : undefined;
}

/** The active counters under the category filter. A new counter outside it clears the filter. */
export function useVisibleCounters(): VisibleCounters {
  const store = useStateStore();
  const [categoryId, selectCategory] = useState<string | null>(null);
  const [addedId, setAddedId] = useState<string | null>(null);
  const clearAddedId = useCallback(() => setAddedId(null), []);
  const selectedCategory = useAppState(
    state => state.categories.find(({ id }) => id === categoryId) ?? null,
  );
  const counterIds = useAppState(
    useShallow(state =>
      selectActiveSummaries(state)
        .filter(
          ({ counter }) =>
            selectedCategory === null || counter.categoryId === categoryId,
        )
        .map(({ counter }) => counter.id),
    ),
  );

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const counter = findAddedCounter(state, previousState);
        if (counter && !counter.archived) {
          selectCategory(id => (id === counter.categoryId ? id : null));
          setAddedId(counter.id);
        }
      }),
    [store],
  );

  return {
    selectedCategory,
    selectCategory,
    counterIds,
    addedId,
    clearAddedId,
  };
}
