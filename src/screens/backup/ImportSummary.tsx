import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StagedImport } from '../../backup/stageFile';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/dialog/useConfirm';
import { Screen } from '../../components/Screen';
import type { ImportMode } from '../../state/importing';
import { FileOverview } from './FileOverview';
import { ImportExplanation } from './ImportExplanation';
import { StagedCounterList } from './StagedCounterList';
import { useCountsText } from './useCountsText';

interface Props {
  staged: StagedImport;
  /** Whether the last attempt to apply the file failed. */
  hasFailed: boolean;
  overlay: ReactNode;
  onApply: (mode: ImportMode) => void;
  onBack: () => void;
}

export function ImportSummary({
  staged,
  hasFailed,
  overlay,
  onApply,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const describeCounts = useCountsText();

  async function confirmAndReplace(): Promise<void> {
    const lostItems = describeCounts(staged.localOnlyCounts);
    const isConfirmed = await confirm({
      title: t('backup.confirm.title'),
      message:
        lostItems === null
          ? t('backup.confirm.message')
          : t('backup.confirm.lossMessage', { items: lostItems }),
      confirmLabel: t('backup.confirm.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onApply('replace');
    }
  }

  const buttons = (
    <>
      <Button
        label={t('backup.summary.merge')}
        onPress={() => onApply('merge')}
      />
      {staged.source === 'fivebar' && (
        <Button
          variant="secondary"
          label={t('backup.summary.replace')}
          onPress={() => void confirmAndReplace()}
        />
      )}
    </>
  );

  return (
    <Screen
      // Remounting scrolls the failure into view.
      key={String(hasFailed)}
      title={t('backup.import.title')}
      onBack={onBack}
      overlay={overlay}
      footer={buttons}
    >
      {hasFailed && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t('backup.import.failedTitle')}
          message={t('backup.import.failedMessage')}
        />
      )}
      <FileOverview staged={staged} />
      {staged.counters.length === 0 && (
        <Banner icon={TriangleAlert} title={t('backup.summary.emptyTitle')} />
      )}
      <ImportExplanation staged={staged} />
      {staged.counters.length > 0 && (
        <StagedCounterList counters={staged.counters} />
      )}
    </Screen>
  );
}
