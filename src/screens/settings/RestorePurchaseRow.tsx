import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { showToast } from '../../components/Toast';
import { useBillingRequest } from '../../hooks/useBillingRequest';

export function RestorePurchaseRow(): ReactElement {
  const { t } = useTranslation();
  const { activeRequest, sendRequest } = useBillingRequest(result =>
    showToast(
      result === 'success'
        ? { kind: 'success', message: t('pro.restored') }
        : { kind: 'error', message: t(`pro.notices.${result}.title`) },
    ),
  );
  return (
    <Row
      icon={RefreshCw}
      title={t('pro.restore')}
      isLoading={activeRequest !== null}
      onPress={() => sendRequest('restore')}
    />
  );
}
