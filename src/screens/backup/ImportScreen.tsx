import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useImport } from '../../hooks/useImport';
import type { ScreenProps } from '../../navigation/routes';
import { ImportResult } from './ImportResult';
import { ImportStart } from './ImportStart';
import { ImportSummary } from './ImportSummary';
import { TaskOverlay } from './TaskOverlay';

export function ImportScreen({
  navigation,
}: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const { step, task, chooseFile, applyFile, discardFile } = useImport();

  function renderOverlay(title: string): ReactElement | null {
    return task.progress === null ? null : (
      <TaskOverlay title={title} task={task} />
    );
  }

  switch (step.name) {
    case 'start':
      return (
        <ImportStart
          problem={step.problem}
          isLoading={task.isRunning}
          overlay={renderOverlay(t('backup.import.readProgress'))}
          onChoose={chooseFile}
          onBack={() => navigation.goBack()}
        />
      );
    case 'summary':
      return (
        <ImportSummary
          staged={step.staged}
          hasFailed={step.hasFailed}
          overlay={renderOverlay(t('backup.import.applyProgress'))}
          onApply={mode => applyFile(step.staged, mode)}
          onBack={discardFile}
        />
      );
    case 'result':
      return (
        <ImportResult
          mode={step.mode}
          addedCounts={step.addedCounts}
          onDone={() => navigation.popToTop()}
          onBack={() => navigation.goBack()}
        />
      );
  }
}
