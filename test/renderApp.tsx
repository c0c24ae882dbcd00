import { render } from '@testing-library/react-native';
import { App } from '../App';
import { createFakeAds, type AdMode, type FakeAds } from '../dev/FakeAdSlot';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import {
  createTestStore,
  type TestStore,
  type TestStoreOptions,
} from './testStore';

export interface RenderAppOptions extends TestStoreOptions {
  adMode?: AdMode;
}

export interface RenderedApp extends TestStore {
  ads: FakeAds;
  /** Unmounts the app and renders it again on the same database and fakes. */
  relaunch: () => Promise<RenderedApp>;
}

async function mountApp(
  testStore: TestStore,
  ads: FakeAds,
): Promise<RenderedApp> {
  const { unmount } = await render(<App store={testStore.store} />);
  return {
    ...testStore,
    ads,
    async relaunch() {
      await unmount();
      return mountApp(await testStore.relaunch(), ads);
    },
  };
}

/** Renders the whole app on a seeded database, with its state loaded. */
export async function renderApp(
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  const ads = createFakeAds(options.adMode);
  const testStore = await createTestStore({
    ...options,
    beforeLaunch(services) {
      services.AdSlot = ads.AdSlot;
      services.DateTimePicker = FakeDateTimePicker;
      return options.beforeLaunch?.(services);
    },
  });
  return mountApp(testStore, ads);
}
