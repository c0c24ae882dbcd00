import { nativeModules } from '../../../test/nativeModules';
import { Platform } from 'react-native';
import { createFakeClock, DEFAULT_NOW } from '../../../test/fakeClock';
import { PRO_PRODUCT_ID } from '../../domain/entitlement';
import { createNativeBilling } from '../../native/billing';
import { STORE_TIMEOUT } from '../../native/storeRequests';
import { type Billing, StoreUnavailable } from '../../services/Billing';

const PURCHASED_AT = '2026-12-24T18:00:00.000Z';
const { StoreBilling: store } = nativeModules;
let billing: Billing;

function buildPurchase(overrides = {}) {
  return {
    token: 'token-1',
    state: 'purchased',
    timestamp: Date.parse(PURCHASED_AT),
    isAcknowledged: false,
    ...overrides,
  };
}

function buildStoreError(code: string) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  billing = createNativeBilling(createFakeClock());
});

afterEach(() => jest.restoreAllMocks());

describe('getPrice', () => {
  it('returns the localised price of Pro', async () => {
    expect(await billing.getPrice()).toBe('€4.99');
    expect(store.queryPrice).toHaveBeenCalledWith(PRO_PRODUCT_ID);
  });

  it.each(['unavailable', 'failed'])(
    'rejects with StoreUnavailable on code %s',
    async code => {
      store.queryPrice.mockRejectedValue(buildStoreError(code));

      await expect(billing.getPrice()).rejects.toThrow(StoreUnavailable);
    },
  );

  it('rejects with StoreUnavailable after the timeout', async () => {
    store.queryPrice.mockReturnValue(new Promise(() => {}));

    const price = billing.getPrice();
    jest.advanceTimersByTime(STORE_TIMEOUT);

    await expect(price).rejects.toThrow(StoreUnavailable);
  });
});

describe('buy', () => {
  it.each([
    ['purchased', 'success'],
    ['pending', 'pending'],
    ['unverified', 'error'],
  ])('maps the purchase state %s to %s', async (state, expected) => {
    store.requestPurchase.mockResolvedValue([buildPurchase({ state })]);

    expect(await billing.buy()).toBe(expected);
  });

  it('is pending while StoreKit awaits approval', async () => {
    store.requestPurchase.mockResolvedValue([]);

    expect(await billing.buy()).toBe('pending');
  });

  it('is cancelled when the user closes the payment sheet', async () => {
    store.requestPurchase.mockRejectedValue(buildStoreError('cancelled'));

    expect(await billing.buy()).toBe('cancelled');
  });

  it('rejects with StoreUnavailable offline', async () => {
    store.requestPurchase.mockRejectedValue(buildStoreError('unavailable'));

    await expect(billing.buy()).rejects.toThrow(StoreUnavailable);
  });

  it('logs any other failure and returns error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const error = buildStoreError('failed');
    store.requestPurchase.mockRejectedValue(error);

    expect(await billing.buy()).toBe('error');
    expect(consoleError).toHaveBeenCalledWith(error);
  });

  it.each([
    ['purchased', 'success'],
    ['pending', 'pending'],
  ])('maps already_owned in state %s to %s', async (state, expected) => {
    store.requestPurchase.mockRejectedValue(buildStoreError('already_owned'));
    store.queryPurchases.mockResolvedValue([buildPurchase({ state })]);

    expect(await billing.buy()).toBe(expected);
  });
});

describe('acknowledgement', () => {
  it('acknowledges a new purchase', async () => {
    store.requestPurchase.mockResolvedValue([buildPurchase()]);

    await billing.buy();

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  it('reports success although the acknowledgement fails', async () => {
    store.requestPurchase.mockResolvedValue([buildPurchase()]);
    store.acknowledgePurchase.mockRejectedValue(buildStoreError('unavailable'));

    expect(await billing.buy()).toBe('success');
  });

  it('acknowledges a purchase that a later query finds unacknowledged', async () => {
    store.queryPurchases.mockResolvedValue([buildPurchase()]);

    await billing.getEntitlement();

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  it.each([
    { state: 'pending' },
    { state: 'unverified' },
    { isAcknowledged: true },
  ])('skips a purchase with %j', async overrides => {
    store.requestPurchase.mockResolvedValue([buildPurchase(overrides)]);

    await billing.buy();

    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });
});

describe('getEntitlement', () => {
  it('grants Pro from the cache while offline', async () => {
    store.queryPrice.mockRejectedValue(buildStoreError('unavailable'));
    store.queryPurchases.mockResolvedValue([buildPurchase()]);

    expect(await billing.getEntitlement()).toEqual({
      isPro: true,
      productId: PRO_PRODUCT_ID,
      purchasedAt: PURCHASED_AT,
      lastVerifiedAt: DEFAULT_NOW,
    });
  });

  it.each(['pending', 'revoked'])(
    'denies Pro for a %s purchase',
    async state => {
      store.queryPurchases.mockResolvedValue([buildPurchase({ state })]);

      expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
    },
  );

  it('grants Pro that was bought again after a refund', async () => {
    store.queryPurchases.mockResolvedValue([
      buildPurchase({ state: 'revoked' }),
      buildPurchase({ token: 'token-2' }),
    ]);

    expect(await billing.getEntitlement()).toMatchObject({ isPro: true });
  });

  it('grants Pro for a new purchase that the cache does not list yet', async () => {
    store.requestPurchase.mockResolvedValue([buildPurchase()]);

    await billing.buy();

    expect(await billing.getEntitlement()).toMatchObject({ isPro: true });
  });

  it('denies Pro when a purchase made in this process is refunded', async () => {
    store.requestPurchase.mockResolvedValue([buildPurchase()]);
    await billing.buy();

    store.queryPurchases.mockResolvedValue([
      buildPurchase({ state: 'revoked' }),
    ]);

    expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
  });

  it('treats an unverified purchase as inconclusive', async () => {
    store.queryPurchases.mockResolvedValue([
      buildPurchase({ state: 'unverified' }),
    ]);

    await expect(billing.getEntitlement()).rejects.toThrow(StoreUnavailable);
  });

  it('treats a failed query as inconclusive', async () => {
    store.queryPurchases.mockRejectedValue(buildStoreError('failed'));

    await expect(billing.getEntitlement()).rejects.toThrow(StoreUnavailable);
  });

  it('treats an empty StoreKit cache as inconclusive rather than prompting', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await expect(billing.getEntitlement()).rejects.toThrow(StoreUnavailable);
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  it('denies Pro when Play is reachable and lists no purchase', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
  });

  it.each(['syncPurchases', 'queryPrice'] as const)(
    'treats an empty Play cache as inconclusive when %s fails',
    async methodName => {
      jest.replaceProperty(Platform, 'OS', 'android');
      store[methodName].mockRejectedValue(buildStoreError('unavailable'));

      await expect(billing.getEntitlement()).rejects.toThrow(StoreUnavailable);
    },
  );
});

describe('restore', () => {
  it('grants Pro for a purchase that appears after the sync', async () => {
    store.syncPurchases.mockImplementation(async () => {
      store.queryPurchases.mockResolvedValue([buildPurchase()]);
    });

    expect(await billing.restore()).toMatchObject({ isPro: true });
  });

  it('denies Pro when the store lists no purchase after the sync', async () => {
    expect(await billing.restore()).toMatchObject({
      isPro: false,
      purchasedAt: null,
    });
  });

  it.each(['unavailable', 'cancelled', 'failed'])(
    'rejects with StoreUnavailable when the sync ends with code %s',
    async code => {
      store.syncPurchases.mockRejectedValue(buildStoreError(code));

      await expect(billing.restore()).rejects.toThrow(StoreUnavailable);
    },
  );
});

describe('onEntitlementChange', () => {
  async function emitPurchaseState(state: string) {
    store.queryPurchases.mockResolvedValue([buildPurchase({ state })]);
    store.emitOnPurchasesChange();
    await jest.advanceTimersByTimeAsync(0);
  }

  it.each([
    ['purchased', true],
    ['revoked', false],
  ])('reports a change to %s as isPro %s', async (state, isPro) => {
    const handler = jest.fn();
    billing.onEntitlementChange(handler);

    await emitPurchaseState(state);

    expect(handler).toHaveBeenCalledWith(expect.objectContaining({ isPro }));
  });

  it('reports nothing for an inconclusive change', async () => {
    const handler = jest.fn();
    billing.onEntitlementChange(handler);

    await emitPurchaseState('unverified');

    expect(handler).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', async () => {
    const handler = jest.fn();
    const unsubscribe = billing.onEntitlementChange(handler);

    unsubscribe();
    await emitPurchaseState('purchased');

    expect(handler).not.toHaveBeenCalled();
  });
});
