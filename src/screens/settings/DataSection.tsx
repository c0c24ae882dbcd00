import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { RowContentProps } from '../../components/RowLayout';
import { useAppState } from '../../hooks/useStateStore';
import { useFormatter } from '../../i18n/LocaleProvider';
import { selectArchivedSummaries, selectIsPro } from '../../state/selectors';

interface ProFeatureRowProps extends RowContentProps {
  route: 'Archive' | 'Export' | 'Import';
  /** When false, the row opens the Paywall in place of `route`. */
  isUnlocked: boolean;
}

function ProFeatureRow({
  route,
  isUnlocked,
  ...content
}: ProFeatureRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      {...content}
      hasChevron={isUnlocked}
      hasProBadge={!isUnlocked}
      onPress={() => navigation.navigate(isUnlocked ? route : 'Paywall')}
    />
  );
}

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const isPro = useAppState(selectIsPro);
  const archivedCount = useAppState(
    state => selectArchivedSummaries(state).length,
  );

  return (
    <RowGroup label={t('settings.data')}>
      <ProFeatureRow
        route="Archive"
        icon={Archive}
        title={t('archive.title')}
        value={archivedCount > 0 ? formatAmount(archivedCount) : undefined}
        // After losing Pro, the user can still restore or delete these counters.
        isUnlocked={isPro || archivedCount > 0}
      />
      <ProFeatureRow
        route="Export"
        icon={Upload}
        title={t('backup.export.title')}
        isUnlocked={isPro}
      />
      <ProFeatureRow
        route="Import"
        icon={Download}
        title={t('backup.import.title')}
        isUnlocked={isPro}
      />
    </RowGroup>
  );
}
