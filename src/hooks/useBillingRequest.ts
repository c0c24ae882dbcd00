import { useState } from 'react';
import { StoreUnavailable, type PurchaseResult } from '../services/Billing';
import { buyPro, restorePro } from '../state/entitlement';
import type { StateStore } from '../state/StateStore';
import { useExclusiveAction } from './useExclusiveAction';

export type BillingRequest = 'buy' | 'restore';

export type BillingResult = PurchaseResult | 'unavailable' | 'notOwned';

interface BillingRequestControls {
  activeRequest: BillingRequest | null;
  /** Ignored while another request is active. */
  sendRequest: (request: BillingRequest) => void;
}

async function runRequest(
  store: StateStore,
  request: BillingRequest,
): Promise<BillingResult> {
  try {
    if (request === 'buy') {
      return await buyPro(store);
    }
    return (await restorePro(store)) ? 'success' : 'notOwned';
  } catch (error) {
    if (error instanceof StoreUnavailable) {
      return 'unavailable';
    }
    store.services.logError(error);
    return 'error';
  }
}

export function useBillingRequest(
  onResult: (result: BillingResult) => void,
): BillingRequestControls {
  const { runAction } = useExclusiveAction();
  const [activeRequest, setActiveRequest] = useState<BillingRequest | null>(
    null,
  );

  function sendRequest(request: BillingRequest): void {
    void runAction(async store => {
      setActiveRequest(request);
      onResult(await runRequest(store, request));
      setActiveRequest(null);
    });
  }

  return { activeRequest, sendRequest };
}
