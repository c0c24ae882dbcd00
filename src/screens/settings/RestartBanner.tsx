import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useLayoutDirection, useLocale } from '../../i18n/LocaleProvider';

/** The layout direction changes only at launch. */
export function useIsRestartRequired(): boolean {
  return useLocale().direction !== useLayoutDirection();
}

export function RestartBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="info"
      icon={RotateCw}
      title={t('settings.restartTitle')}
      message={t('settings.restartMessage')}
    />
  );
}
