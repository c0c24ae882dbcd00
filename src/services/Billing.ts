import type { Entitlement } from '../domain/entitlement';
import type { Unsubscribe } from './Unsubscribe';

export type PurchaseResult = 'success' | 'pending' | 'cancelled' | 'error';

/** The store could not be reached. It says nothing about ownership. */
export class StoreUnavailable extends Error {
  override name = 'StoreUnavailable';
}

/** The Pro purchase. Every method rejects with `StoreUnavailable` offline. */
export interface Billing {
  /** The localised price, such as `€4.99`. */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseResult>;
  /** May prompt the user to sign in to the store. */
  restore(): Promise<Entitlement>;
  /** Queries ownership with no prompt. */
  getEntitlement(): Promise<Entitlement>;
  /** Reports an approved pending purchase or a refund. */
  onEntitlementChange(handler: (entitlement: Entitlement) => void): Unsubscribe;
}
