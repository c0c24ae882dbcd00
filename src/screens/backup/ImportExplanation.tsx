import Info from 'lucide-react-native/icons/info';
import Merge from 'lucide-react-native/icons/merge';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StagedImport } from '../../backup/stageFile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';

interface Props {
  staged: StagedImport;
}

/** What each button does and, for another app's file, what does not carry over. */
export function ImportExplanation({ staged }: Props): ReactElement {
  const { t } = useTranslation();
  if (staged.source === 'fivebar') {
    return (
      <RowGroup label={t('backup.summary.choices')}>
        <Row
          icon={Merge}
          title={t('backup.summary.merge')}
          subtitle={t('backup.summary.mergeMessage')}
        />
        <Row
          icon={RotateCcw}
          title={t('backup.summary.replace')}
          subtitle={t('backup.summary.replaceMessage')}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup label={t('peers.noticesTitle')}>
      <Row
        icon={Merge}
        title={t('backup.summary.merge')}
        subtitle={t('peers.mergeMessage')}
      />
      {staged.notices.map(notice => (
        <Row
          key={notice}
          icon={Info}
          title={t(`peers.notices.${notice}.title`)}
          subtitle={t(`peers.notices.${notice}.message`)}
        />
      ))}
    </RowGroup>
  );
}
