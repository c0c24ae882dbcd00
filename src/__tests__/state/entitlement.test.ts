import { createTestStore } from '../../../test/testStore';
import { buyPro, verifyEntitlement } from '../../state/entitlement';
import { loadState } from '../../state/loadState';

it('keeps Pro when the app opens offline', async () => {
  const { store } = await createTestStore({
    isPro: true,
    billing: { isOffline: true },
  });

  await verifyEntitlement(store);

  expect(store.getState().entitlement.isPro).toBe(true);
});

it('keeps Pro when the store answers with an error', async () => {
  const { store, billing } = await createTestStore({ isPro: true });
  billing.getEntitlement = () => Promise.reject(new Error('responseCode 6'));

  await verifyEntitlement(store);

  expect(store.getState().entitlement.isPro).toBe(true);
});

it('turns Pro off when the store reports no purchase', async () => {
  const { store, billing } = await createTestStore({ isPro: true });
  billing.isOwned = false;

  await verifyEntitlement(store);

  expect(store.getState().entitlement.isPro).toBe(false);
});

it('keeps a purchase across an offline relaunch', async () => {
  const { store, billing, relaunch } = await createTestStore();
  await buyPro(store);
  billing.isOffline = true;

  const relaunched = await relaunch();

  expect(relaunched.store.getState().entitlement.isPro).toBe(true);
});

it('grants a purchase even if it cannot be saved', async () => {
  const { store, database } = await createTestStore();
  database.shouldFailWrites = true;

  await buyPro(store);
  await loadState(store);

  expect(store.getState().entitlement.isPro).toBe(true);
});

it('launches without waiting for the store', async () => {
  const { store } = await createTestStore({
    beforeLaunch: ({ billing }) => {
      billing.getEntitlement = () => new Promise(() => {});
    },
  });

  expect(store.getState().status).toBe('ready');
});
