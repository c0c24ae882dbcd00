import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useExport } from '../../hooks/useExport';
import { useAppState } from '../../hooks/useStateStore';
import { useUserEventCount } from '../../hooks/useUserEventCount';
import type { ScreenProps } from '../../navigation/routes';
import { CountGrid } from './CountGrid';
import { ExportCard } from './ExportCard';
import { TaskOverlay } from './TaskOverlay';

export function ExportScreen({
  navigation,
}: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const { task, problems, startExport } = useExport();
  const userEventCount = useUserEventCount();
  const recordCounts = useAppState(
    useShallow(state => ({
      counters: state.summaries.size,
      categories: state.categories.length,
      reminders: state.reminders.length,
    })),
  );
  // At 1 the file is written and the share sheet is open.
  const isWriting = task.progress !== null && task.progress < 1;

  return (
    <Screen
      title={t('backup.export.title')}
      onBack={() => navigation.goBack()}
      overlay={
        isWriting && (
          <TaskOverlay title={t('backup.export.progress')} task={task} />
        )
      }
    >
      <RowGroup label={t('backup.export.contents')}>
        <CountGrid counts={{ ...recordCounts, entries: userEventCount }} />
      </RowGroup>
      <ExportCard
        format="backup"
        problem={problems.backup}
        onExport={startExport}
      />
      <ExportCard
        format="spreadsheet"
        problem={problems.spreadsheet}
        onExport={startExport}
      />
    </Screen>
  );
}
