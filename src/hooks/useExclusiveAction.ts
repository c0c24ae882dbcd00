import { useCallback, useRef, useState } from 'react';
import { useRunAction, type RunAction } from './useRunAction';

interface ExclusiveAction {
  /** Resolves to false at once while an earlier action is running. */
  runAction: RunAction;
  isRunning: boolean;
}

/** `useRunAction` for buttons such as Save, where a double press must act once. */
export function useExclusiveAction(): ExclusiveAction {
  const runUnguardedAction = useRunAction();
  // State alone would miss a second press that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = useCallback<RunAction>(
    async action => {
      if (isRunningRef.current) {
        return false;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      const hasSucceeded = await runUnguardedAction(action);
      isRunningRef.current = false;
      setIsRunning(false);
      return hasSucceeded;
    },
    [runUnguardedAction],
  );

  return { runAction, isRunning };
}
