import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { usePaywall } from '../../hooks/usePaywall';

const NOTICE_APPEARANCES = {
  unavailable: { icon: CloudOff, tone: 'warning' },
  pending: { icon: Clock, tone: 'info' },
  cancelled: { icon: Info, tone: 'info' },
  notOwned: { icon: Info, tone: 'info' },
  error: { icon: TriangleAlert, tone: 'danger' },
} as const;

/** Buy and Restore, below the result of the last request. */
export function PurchaseControls(): ReactElement {
  const { t } = useTranslation();
  const { price, activeRequest, notice, reloadPrice, sendRequest } =
    usePaywall();
  const isBuying = activeRequest === 'buy';
  const priceLabel = price ? t('pro.buy', { price }) : t('pro.loadingPrice');

  return (
    <>
      {notice && (
        <Banner
          {...NOTICE_APPEARANCES[notice]}
          title={t(`pro.notices.${notice}.title`)}
          message={t(`pro.notices.${notice}.message`)}
        />
      )}
      {price === null ? (
        <Button label={t('common.retry')} onPress={reloadPrice} />
      ) : (
        <Button
          label={isBuying ? t('pro.buying') : priceLabel}
          isLoading={isBuying || price === undefined}
          isDisabled={activeRequest === 'restore'}
          onPress={() => sendRequest('buy')}
        />
      )}
      <Button
        variant="text"
        label={t('pro.restore')}
        isLoading={activeRequest === 'restore'}
        isDisabled={isBuying}
        onPress={() => sendRequest('restore')}
      />
    </>
  );
}
