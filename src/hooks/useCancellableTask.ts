import { useCallback, useEffect, useRef, useState } from 'react';
import { RejectionError } from '../domain/RejectionError';
import type { StateStore } from '../state/StateStore';
import type { ProgressHandler } from '../storage/progress';
import { useExclusiveAction } from './useExclusiveAction';

type Task = (store: StateStore, onProgress: ProgressHandler) => Promise<void>;

export interface CancellableTask {
  /** Does nothing while an earlier task is running. A cancelled task does not call `onError`. */
  runTask: (task: Task, onError: (error: unknown) => void) => void;
  cancelTask: () => void;
  isRunning: boolean;
  /** From 0 to 1 once the running task has reported progress, otherwise null. */
  progress: number | null;
}

class CancellationError extends Error {
  override name = 'CancellationError';
}

/** Cancelling, or leaving the screen, makes the task's next `onProgress` call throw. */
export function useCancellableTask(): CancellableTask {
  const { runAction, isRunning } = useExclusiveAction();
  const [progress, setProgress] = useState<number | null>(null);
  const isCancelledRef = useRef(false);

  const cancelTask = useCallback(() => {
    isCancelledRef.current = true;
  }, []);
  useEffect(() => cancelTask, [cancelTask]);

  function reportProgress(fraction: number): void {
    if (isCancelledRef.current) {
      throw new CancellationError();
    }
    // Whole percentages limit a task to 100 renders.
    setProgress(Math.floor(fraction * 100) / 100);
  }

  function runTask(task: Task, onError: (error: unknown) => void): void {
    void runAction(async store => {
      isCancelledRef.current = false;
      try {
        await task(store, reportProgress);
      } catch (error) {
        if (error instanceof RejectionError) {
          throw error;
        }
        if (!(error instanceof CancellationError)) {
          store.services.logError(error);
          onError(error);
        }
      } finally {
        setProgress(null);
      }
    });
  }

  return { runTask, cancelTask, isRunning, progress };
}
