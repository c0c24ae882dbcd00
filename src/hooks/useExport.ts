import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupTooLargeError } from '../backup/writeBackup';
import { showToast } from '../components/Toast';
import { exportData, type ExportFormat } from '../state/exporting';
import { useCancellableTask, type CancellableTask } from './useCancellableTask';

export type ExportProblem = 'tooLarge' | 'writeFailed';

interface ExportControls {
  task: CancellableTask;
  /** Why the last export failed, under its format. */
  problems: Partial<Record<ExportFormat, ExportProblem>>;
  startExport: (format: ExportFormat) => void;
}

export function useExport(): ExportControls {
  const { t } = useTranslation();
  const task = useCancellableTask();
  const [problems, setProblems] = useState<ExportControls['problems']>({});

  function startExport(format: ExportFormat): void {
    task.runTask(
      async (store, onProgress) => {
        setProblems({});
        onProgress(0);
        if (await exportData(store, format, onProgress)) {
          showToast({
            kind: 'success',
            message: t(`backup.export.${format}.success`),
          });
        }
      },
      error =>
        setProblems({
          [format]:
            error instanceof BackupTooLargeError ? 'tooLarge' : 'writeFailed',
        }),
    );
  }

  return { task, problems, startExport };
}
