export interface Entitlement {
  isPro: boolean;
  productId: string;
  /** ISO 8601. */
  purchasedAt: string | null;
  /** ISO 8601 time of the store's last conclusive answer. */
  lastVerifiedAt: string | null;
}

/** The id of the non-consumable product in both stores. */
export const PRO_PRODUCT_ID = 'app.fivebar.counter.pro';

/** The number of non-archived counters that a free user may have. */
export const FREE_COUNTER_LIMIT = 5;

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  productId: PRO_PRODUCT_ID,
  purchasedAt: null,
  lastVerifiedAt: null,
};

export function canAddCounter(
  entitlement: Entitlement,
  activeCounterCount: number,
): boolean {
  return entitlement.isPro || activeCounterCount < FREE_COUNTER_LIMIT;
}
