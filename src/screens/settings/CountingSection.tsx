import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettings } from '../../hooks/useSettings';
import { useAppState } from '../../hooks/useStateStore';
import { useFormatter } from '../../i18n/LocaleProvider';
import { DayStartRow } from './DayStartRow';

export function CountingSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatter();
  const { settings, changeSettings } = useSettings();
  const categoryCount = useAppState(state => state.categories.length);

  return (
    <RowGroup label={t('settings.counting')}>
      <SwitchRow
        icon={Vibrate}
        title={t('settings.haptics')}
        isOn={settings.haptics}
        onChange={haptics => changeSettings({ haptics })}
      />
      <DayStartRow />
      <Row
        icon={Tag}
        title={t('categories.title')}
        value={
          categoryCount > 0 ? formatAmount(categoryCount) : t('common.none')
        }
        hasChevron
        onPress={() => navigation.navigate('Categories')}
      />
    </RowGroup>
  );
}
