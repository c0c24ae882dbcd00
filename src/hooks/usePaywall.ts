import { useCallback, useEffect, useState } from 'react';
import {
  useBillingRequest,
  type BillingRequest,
  type BillingResult,
} from './useBillingRequest';
import { useServices } from './useStateStore';

type PaywallNotice = Exclude<BillingResult, 'success'>;

interface Paywall {
  /** Undefined while it loads, and null if the store gave none. */
  price: string | null | undefined;
  activeRequest: BillingRequest | null;
  notice: PaywallNotice | null;
  reloadPrice: () => void;
  sendRequest: (request: BillingRequest) => void;
}

export function usePaywall(): Paywall {
  const { billing } = useServices();
  const [price, setPrice] = useState<string | null>();
  const [notice, setNotice] = useState<PaywallNotice | null>(null);
  const { activeRequest, sendRequest } = useBillingRequest(result =>
    setNotice(result === 'success' ? null : result),
  );

  const loadPrice = useCallback(() => {
    billing.getPrice().then(setPrice, () => setPrice(null));
  }, [billing]);
  useEffect(loadPrice, [loadPrice]);

  const priceNotice = price === null ? 'unavailable' : null;
  return {
    price,
    activeRequest,
    notice: activeRequest ? null : (notice ?? priceNotice),
    reloadPrice() {
      setPrice(undefined);
      setNotice(null);
      loadPrice();
    },
    sendRequest,
  };
}
