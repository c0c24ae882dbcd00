import { PRO_PRODUCT_ID, type Entitlement } from '../domain/entitlement';
import { RejectionError } from '../domain/RejectionError';
import { StoreUnavailable, type PurchaseResult } from '../services/Billing';
import type { Unsubscribe } from '../services/Unsubscribe';
import { saveEntitlement } from '../storage/entitlementRepository';
import type { StateStore } from './StateStore';

export function assertPro(store: StateStore): void {
  if (!store.getState().entitlement.isPro) {
    throw new RejectionError('proRequired');
  }
}

/**
 * The store is the source of truth and the database only caches its answer, so
 * a failed write must not withhold a purchase.
 */
async function applyEntitlement(
  store: StateStore,
  entitlement: Entitlement,
): Promise<void> {
  await store.storage
    .runTransaction(database => saveEntitlement(database, entitlement))
    .catch(store.services.logError);
  store.setState({ entitlement });
}

/** Asks the store with no prompt. It never rejects, and an error never turns Pro off. */
export async function verifyEntitlement(store: StateStore): Promise<void> {
  const wasPro = store.getState().entitlement.isPro;
  try {
    const entitlement = await store.services.billing.getEntitlement();
    // `isPro: false` changes nothing for a free user, and may predate a purchase that just completed.
    if (wasPro || entitlement.isPro) {
      await applyEntitlement(store, entitlement);
    }
  } catch (error) {
    if (!(error instanceof StoreUnavailable)) {
      store.services.logError(error);
    }
  }
}

export function watchEntitlement(store: StateStore): Unsubscribe {
  return store.services.billing.onEntitlementChange(
    entitlement => void applyEntitlement(store, entitlement),
  );
}

/** Rejects with `StoreUnavailable` when the store cannot be reached. */
export async function buyPro(store: StateStore): Promise<PurchaseResult> {
  const result = await store.services.billing.buy();
  if (result === 'success') {
    const now = new Date(store.services.clock.getTimestamp()).toISOString();
    await applyEntitlement(store, {
      isPro: true,
      productId: PRO_PRODUCT_ID,
      purchasedAt: now,
      lastVerifiedAt: now,
    });
  }
  return result;
}

/** Resolves to whether the user owns Pro. Rejects like `buyPro`. */
export async function restorePro(store: StateStore): Promise<boolean> {
  const entitlement = await store.services.billing.restore();
  await applyEntitlement(store, entitlement);
  return entitlement.isPro;
}
