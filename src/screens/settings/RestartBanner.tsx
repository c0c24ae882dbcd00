import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useLayoutDirection, useLocale } from '../../i18n/LocaleProvider';

/** Shown while the language's direction differs from the layout's, which changes only at launch. */
export function RestartBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { direction } = useLocale();
  const layoutDirection = useLayoutDirection();
  if (direction === layoutDirection) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={RotateCw}
      title={t('settings.restartTitle')}
      message={t('settings.restartMessage')}
    />
  );
}
