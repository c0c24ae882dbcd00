import { setImmediate } from 'node:timers/promises';
import { startApp } from '../src/state/lifecycle';
import { createStateStore, type StateStore } from '../src/state/StateStore';
import { createStorage } from '../src/storage/Storage';
import { registerCleanup } from './cleanup';
import { seedDatabase, type SeedData } from './seedDatabase';
import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from './testServices';

export interface TestStoreOptions extends TestServicesOptions, SeedData {
  /** Sets up the fakes or replaces a service, after seeding and before the first launch. */
  beforeLaunch?: (services: TestServices) => unknown;
}

export interface TestStore extends TestServices {
  store: StateStore;
  /** Stops this store and starts another on the same database and fakes. */
  relaunch: () => Promise<TestStore>;
}

/** Resolves once all work that waits for no timer has finished. */
export async function flushPromises(): Promise<void> {
  await setImmediate();
}

async function launchStore(services: TestServices): Promise<TestStore> {
  const store = createStateStore(services);
  const stopApp = startApp(store);
  const stopStore = async (): Promise<void> => {
    stopApp();
    await flushPromises();
  };
  registerCleanup(stopStore);
  await flushPromises();
  return {
    ...services,
    store,
    async relaunch() {
      await stopStore();
      services.device.layoutDirection = services.device.nextLayoutDirection;
      return launchStore(services);
    },
  };
}

/** A loaded and started store on a seeded database. It stops after the current test. */
export async function createTestStore(
  options: TestStoreOptions = {},
): Promise<TestStore> {
  const services = await createTestServices({
    ...options,
    billing: { isOwned: options.isPro ?? false, ...options.billing },
  });
  await createStorage(services.openDatabase).runTransaction(database =>
    seedDatabase(database, options),
  );
  services.database.statements.length = 0;
  await options.beforeLaunch?.(services);
  return launchStore(services);
}
