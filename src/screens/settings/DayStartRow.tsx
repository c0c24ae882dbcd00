import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionMenu } from '../../components/dialog/useActionMenu';
import { Row } from '../../components/Row';
import { getDayStartTime } from '../../domain/localDay';
import { MAX_DAY_START_HOUR } from '../../domain/settings';
import { useSettings } from '../../hooks/useSettings';
import { useFormatter } from '../../i18n/LocaleProvider';

export function DayStartRow(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { settings, changeSettings } = useSettings();
  const showMenu = useActionMenu();

  function formatHour(hour: number): string {
    return hour === 0
      ? t('settings.midnight')
      : formatTime(getDayStartTime(hour));
  }

  async function chooseHour(): Promise<void> {
    const dayStartHour = await showMenu({
      title: t('settings.dayStart'),
      message: t('settings.dayStartMessage'),
      items: Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => ({
        id: hour,
        title: formatHour(hour),
        isChecked: hour === settings.dayStartHour,
      })),
    });
    if (dayStartHour !== undefined) {
      changeSettings({ dayStartHour });
    }
  }

  return (
    <Row
      icon={Sunrise}
      title={t('settings.dayStart')}
      value={formatHour(settings.dayStartHour)}
      hasChevron
      onPress={() => void chooseHour()}
    />
  );
}
