import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { AppearanceSection } from './AppearanceSection';
import { CountingSection } from './CountingSection';
import { DataSection } from './DataSection';
import { FeedbackRow } from './FeedbackRow';
import { ProStatusCard } from './ProStatusCard';
import { RestartBanner } from './RestartBanner';
import { RestorePurchaseRow } from './RestorePurchaseRow';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.title')} onBack={() => navigation.goBack()}>
      <RestartBanner />
      <ProStatusCard />
      <AppearanceSection />
      <CountingSection />
      <DataSection />
      <RowGroup label={t('settings.support')}>
        <RestorePurchaseRow />
        <FeedbackRow />
        <Row
          icon={Info}
          title={t('settings.about.title')}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Screen>
  );
}
