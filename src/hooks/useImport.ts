import { useEffect, useState } from 'react';
import {
  ImportError,
  type ImportErrorLocation,
  type ImportErrorReason,
} from '../backup/ImportError';
import type { RecordCounts, StagedImport } from '../backup/stageFile';
import {
  applyImport,
  discardImport,
  stageImport,
  type ImportMode,
} from '../state/importing';
import { useCancellableTask, type CancellableTask } from './useCancellableTask';
import { useStateStore } from './useStateStore';

export interface ImportProblem {
  reason: ImportErrorReason | 'readFailed';
  location: ImportErrorLocation;
}

type ImportStep =
  | { name: 'start'; problem: ImportProblem | null }
  | { name: 'summary'; staged: StagedImport; hasFailed: boolean }
  | { name: 'result'; mode: ImportMode; addedCounts: RecordCounts };

interface ImportControls {
  step: ImportStep;
  task: CancellableTask;
  chooseFile: () => void;
  applyFile: (staged: StagedImport, mode: ImportMode) => void;
  /** Returns from the summary to the first step. */
  discardFile: () => void;
}

const FIRST_STEP: ImportStep = { name: 'start', problem: null };

function toImportProblem(error: unknown): ImportProblem {
  return error instanceof ImportError
    ? error
    : { reason: 'readFailed', location: {} };
}

export function useImport(): ImportControls {
  const stateStore = useStateStore();
  const task = useCancellableTask();
  const [step, setStep] = useState(FIRST_STEP);

  useEffect(() => () => void discardImport(stateStore), [stateStore]);

  function chooseFile(): void {
    task.runTask(
      async (store, onProgress) => {
        const staged = await stageImport(store, onProgress);
        if (staged) {
          setStep({ name: 'summary', staged, hasFailed: false });
        }
      },
      error => setStep({ name: 'start', problem: toImportProblem(error) }),
    );
  }

  function applyFile(staged: StagedImport, mode: ImportMode): void {
    task.runTask(
      async (store, onProgress) => {
        setStep({ name: 'summary', staged, hasFailed: false });
        onProgress(0);
        const addedCounts = await applyImport(store, staged, mode, onProgress);
        setStep({ name: 'result', mode, addedCounts });
      },
      () => setStep({ name: 'summary', staged, hasFailed: true }),
    );
  }

  function discardFile(): void {
    setStep(FIRST_STEP);
    void discardImport(stateStore);
  }

  return { step, task, chooseFile, applyFile, discardFile };
}
