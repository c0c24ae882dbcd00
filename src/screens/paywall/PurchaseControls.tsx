import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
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

/** Of the window. A taller notice scrolls, so that large text cannot push the buttons off screen. */
const MAX_NOTICE_HEIGHT_FRACTION = 0.4;

/** Buy and Restore, below the result of the last request. */
export function PurchaseControls(): ReactElement {
  const { t } = useTranslation();
  const { price, activeRequest, notice, reloadPrice, sendRequest } =
    usePaywall();
  const { height } = useWindowDimensions();
  const isBuying = activeRequest === 'buy';
  const priceLabel = price ? t('pro.buy', { price }) : t('pro.loadingPrice');

  return (
    <>
      {notice && (
        <ScrollView
          alwaysBounceVertical={false}
          style={{ maxHeight: height * MAX_NOTICE_HEIGHT_FRACTION }}
        >
          <Banner
            {...NOTICE_APPEARANCES[notice]}
            title={t(`pro.notices.${notice}.title`)}
            message={t(`pro.notices.${notice}.message`)}
          />
        </ScrollView>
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
