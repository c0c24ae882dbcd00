import { StoreBilling, type StorePurchase } from 'fivebar-native';
import { Platform } from 'react-native';
import { type Entitlement, PRO_PRODUCT_ID } from '../domain/entitlement';
import {
  type Billing,
  type PurchaseResult,
  StoreUnavailable,
} from '../services/Billing';
import type { Clock } from '../services/Clock';
import type { Unsubscribe } from '../services/Unsubscribe';
import { logError } from './logError';
import {
  awaitStoreResponse,
  getStoreErrorCode,
  throwStoreUnavailable,
} from './storeRequests';

function findPurchase(
  purchases: StorePurchase[],
  state: StorePurchase['state'],
): StorePurchase | undefined {
  return purchases.find(purchase => purchase.state === state);
}

/** `StoreUnavailable` is expected offline, and the next query retries. */
function logUnexpectedError(error: unknown): void {
  if (!(error instanceof StoreUnavailable)) {
    logError(error);
  }
}

/**
 * Play refunds a purchase that is unacknowledged after three days, and StoreKit
 * redelivers an unfinished transaction. A failure does not affect ownership.
 */
function acknowledgePurchases(purchases: StorePurchase[]): void {
  for (const { token, state, isAcknowledged } of purchases) {
    const isSettled = state === 'purchased' || state === 'revoked';
    if (isSettled && !isAcknowledged) {
      const request = StoreBilling.acknowledgePurchase(token);
      awaitStoreResponse(request).catch(logUnexpectedError);
    }
  }
}

/**
 * The Pro purchase on StoreKit 2 or Google Play Billing. `isPro: false` revokes
 * Pro, so every inconclusive answer rejects with `StoreUnavailable`.
 */
export function createNativeBilling(clock: Clock): Billing {
  /** Paid for in this process, but not yet listed by the store's cache. */
  let unlistedPurchases: StorePurchase[] = [];

  async function queryPurchases(): Promise<StorePurchase[]> {
    const purchases = await awaitStoreResponse(
      StoreBilling.queryPurchases(PRO_PRODUCT_ID),
    );
    acknowledgePurchases(purchases);
    unlistedPurchases = unlistedPurchases.filter(
      ({ token }) => !purchases.some(purchase => purchase.token === token),
    );
    return [...purchases, ...unlistedPurchases];
  }

  function deriveEntitlement(purchases: StorePurchase[]): Entitlement {
    const purchase = findPurchase(purchases, 'purchased');
    if (!purchase && findPurchase(purchases, 'unverified')) {
      throw new StoreUnavailable('StoreKit could not verify the transaction');
    }
    return {
      isPro: purchase !== undefined,
      productId: PRO_PRODUCT_ID,
      purchasedAt: purchase ? new Date(purchase.timestamp).toISOString() : null,
      lastVerifiedAt: new Date(clock.getTimestamp()).toISOString(),
    };
  }

  function getPrice(): Promise<string> {
    return awaitStoreResponse(StoreBilling.queryPrice(PRO_PRODUCT_ID));
  }

  async function restore(): Promise<Entitlement> {
    // A product query that succeeds is the evidence that the store is reachable.
    await getPrice();
    await StoreBilling.syncPurchases().catch(throwStoreUnavailable);
    return deriveEntitlement(await queryPurchases());
  }

  async function getEntitlement(): Promise<Entitlement> {
    const purchases = await queryPurchases();
    if (purchases.length > 0) {
      return deriveEntitlement(purchases);
    }
    // An empty cache is conclusive only after a sync, which prompts on iOS.
    // StoreKit lists a refund as `revoked`, so iOS needs no sync to detect one.
    if (Platform.OS === 'ios') {
      throw new StoreUnavailable('The StoreKit transaction cache is empty');
    }
    return restore();
  }

  async function requestPurchase(): Promise<PurchaseResult> {
    const purchases = await StoreBilling.requestPurchase(PRO_PRODUCT_ID);
    acknowledgePurchases(purchases);
    if (findPurchase(purchases, 'purchased')) {
      unlistedPurchases = purchases;
      return 'success';
    }
    return findPurchase(purchases, 'unverified') ? 'error' : 'pending';
  }

  /** Play rejects with `already_owned` for a pending purchase too. */
  async function getExistingPurchaseResult(): Promise<PurchaseResult> {
    const purchases = await queryPurchases();
    if (findPurchase(purchases, 'purchased')) {
      return 'success';
    }
    return findPurchase(purchases, 'pending') ? 'pending' : 'error';
  }

  async function buy(): Promise<PurchaseResult> {
    try {
      return await requestPurchase();
    } catch (error) {
      switch (getStoreErrorCode(error)) {
        case 'cancelled':
          return 'cancelled';
        case 'already_owned':
          return getExistingPurchaseResult();
        case 'unavailable':
          return throwStoreUnavailable(error);
        default:
          logError(error);
          return 'error';
      }
    }
  }

  function onEntitlementChange(
    handler: (entitlement: Entitlement) => void,
  ): Unsubscribe {
    const subscription = StoreBilling.onPurchasesChange(() => {
      getEntitlement().then(handler).catch(logUnexpectedError);
    });
    return () => subscription.remove();
  }

  return { getPrice, buy, restore, getEntitlement, onEntitlementChange };
}
