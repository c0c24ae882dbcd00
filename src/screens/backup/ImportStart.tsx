import Download from 'lucide-react-native/icons/download';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import type { ImportProblem } from '../../hooks/useImport';
import { ImportProblemView } from './ImportProblemView';
import { SourceRow } from './SourceRow';

interface Props {
  /** Why the last file was refused. */
  problem: ImportProblem | null;
  isLoading: boolean;
  overlay: ReactNode;
  onChoose: () => void;
  onBack: () => void;
}

export function ImportStart({
  problem,
  isLoading,
  overlay,
  onChoose,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      // Remounting scrolls a new problem into view.
      key={problem?.reason}
      title={t('backup.import.title')}
      onBack={onBack}
      overlay={overlay}
      footer={
        <Button
          label={
            problem
              ? t('backup.import.chooseAnother')
              : t('backup.import.choose')
          }
          isLoading={isLoading}
          onPress={onChoose}
        />
      }
    >
      {problem ? (
        <ImportProblemView problem={problem} />
      ) : (
        <EmptyState
          icon={Download}
          title={t('backup.import.heading')}
          message={t('backup.import.message')}
        />
      )}
      <RowGroup label={t('backup.import.sources')}>
        <SourceRow source="fivebar" subtitle={t('backup.import.sourceHint')} />
        <SourceRow
          source="betterCounter"
          subtitle={t('peers.betterCounter.hint')}
        />
        <SourceRow source="loop" subtitle={t('peers.loop.hint')} />
      </RowGroup>
    </Screen>
  );
}
