import { FREE_ENTITLEMENT, type Entitlement } from '../src/domain/entitlement';
import {
  StoreUnavailable,
  type Billing,
  type PurchaseResult,
} from '../src/services/Billing';
import type { Clock } from '../src/services/Clock';
import { createEmitter } from '../test/emitter';

export interface FakeBillingState {
  /** Whether the store account owns Pro. Assigning it emits no change. */
  isOwned: boolean;
  /** Makes every method reject with `StoreUnavailable`. */
  isOffline: boolean;
  /** The outcome of `buy`. */
  purchaseResult: PurchaseResult;
  price: string;
}

/** Assign to a state field to change the store's behaviour. */
export interface FakeBilling extends Billing, FakeBillingState {
  /** Completes a pending purchase and emits the change. */
  approvePurchase(): void;
  /** Revokes the purchase and emits the change. */
  refundPurchase(): void;
}

export function createFakeBilling(
  clock: Clock,
  state: Partial<FakeBillingState> = {},
): FakeBilling {
  const changes = createEmitter<Entitlement>();
  const getIsoTime = (): string => new Date(clock.getTimestamp()).toISOString();
  let purchasedAt = getIsoTime();

  function buildEntitlement(): Entitlement {
    return {
      ...FREE_ENTITLEMENT,
      isPro: billing.isOwned,
      purchasedAt: billing.isOwned ? purchasedAt : null,
      lastVerifiedAt: getIsoTime(),
    };
  }

  function grantOwnership(): void {
    billing.isOwned = true;
    purchasedAt = getIsoTime();
  }

  async function callStore<Result>(getResult: () => Result): Promise<Result> {
    if (billing.isOffline) {
      throw new StoreUnavailable('The fake store has isOffline set');
    }
    return getResult();
  }

  const billing: FakeBilling = {
    isOwned: false,
    isOffline: false,
    purchaseResult: 'success',
    price: '€4.99',
    ...state,
    getPrice: () => callStore(() => billing.price),
    buy: () =>
      callStore(() => {
        if (billing.purchaseResult === 'success') {
          grantOwnership();
        }
        return billing.purchaseResult;
      }),
    restore: () => callStore(buildEntitlement),
    getEntitlement: () => callStore(buildEntitlement),
    onEntitlementChange: changes.subscribe,
    approvePurchase() {
      grantOwnership();
      changes.emit(buildEntitlement());
    },
    refundPurchase() {
      billing.isOwned = false;
      changes.emit(buildEntitlement());
    },
  };
  return billing;
}
