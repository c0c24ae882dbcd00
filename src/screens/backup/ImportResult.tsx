import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordCounts } from '../../backup/stageFile';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ImportMode } from '../../state/importing';
import { useCountsText } from './useCountsText';

interface Props {
  mode: ImportMode;
  addedCounts: RecordCounts;
  onDone: () => void;
  onBack: () => void;
}

export function ImportResult({
  mode,
  addedCounts,
  onDone,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const describeCounts = useCountsText();
  const title = t(`backup.result.${mode}.title`);
  const items = describeCounts(addedCounts);

  useAnnouncement(title);

  return (
    <Screen
      title={t('backup.import.title')}
      onBack={onBack}
      footer={
        <Button label={t('backup.result.showCounters')} onPress={onDone} />
      }
    >
      <EmptyState
        icon={Check}
        iconColor="success"
        iconBackgroundColor="successTint"
        title={title}
        message={
          items === null
            ? t('backup.result.nothingAdded')
            : t(`backup.result.${mode}.message`, { items })
        }
      />
    </Screen>
  );
}
