import { useRef } from 'react';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { createCounter, editCounter } from '../../state/counters';
import type { StateStore } from '../../state/StateStore';
import type { CounterForm } from './useCounterForm';

/**
 * Returns a function that stores a valid `form` and closes the editor. Until
 * then, leaving an edited form asks first. `counterId` is undefined for a new counter.
 */
export function useSaveCounter(
  form: CounterForm,
  counterId: string | undefined,
): () => Promise<void> {
  const closeScreen = useDiscardGuard(form.isEdited);
  const { runAction } = useExclusiveAction();
  // Save can be pressed again between the commit and the screen's removal.
  const isSavedRef = useRef(false);

  async function writeFields(store: StateStore): Promise<void> {
    if (counterId === undefined) {
      await createCounter(store, form.fields);
    } else if (Object.keys(form.changedFields).length > 0) {
      await editCounter(store, counterId, form.changedFields);
    }
  }

  return async () => {
    if (!isSavedRef.current && (await runAction(writeFields))) {
      isSavedRef.current = true;
      closeScreen();
    }
  };
}
