import type { Services } from '../src/services/Services';
import { type AdMode, createFakeAds, type FakeAds } from './FakeAdSlot';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { interceptStatements } from './interceptStatements';
import { SAMPLE_WALLPAPER_PALETTE } from './sampleWallpaperPalette';

export type FailureName = 'database' | 'write' | 'openUrl';

interface DevSwitches {
  /** Milliseconds added to the platform's clock. */
  clockOffset: number;
  hasSampleWallpaper: boolean;
  failures: Record<FailureName, boolean>;
}

type SwitchableServices = Pick<Services, 'clock' | 'device' | 'openDatabase'>;

export interface DevServices extends SwitchableServices {
  AdSlot: Services['AdSlot'];
  billing: FakeBilling;
  ads: FakeAds;
  switches: DevSwitches;
}

/** The fake store, the fake ads, and a platform's services behind the dev switches. */
export function createDevServices(
  { clock, device, openDatabase }: SwitchableServices,
  initialAdMode?: AdMode,
): DevServices {
  const ads = createFakeAds(initialAdMode);
  const switches: DevSwitches = {
    clockOffset: 0,
    hasSampleWallpaper: false,
    failures: { database: false, write: false, openUrl: false },
  };

  function throwIfFailing(failureName: FailureName): void {
    if (switches.failures[failureName]) {
      throw new Error(`The dev switch failures.${failureName} is on`);
    }
  }

  return {
    switches,
    ads,
    AdSlot: ads.AdSlot,
    billing: createFakeBilling(clock),
    clock: {
      ...clock,
      getTimestamp: () => clock.getTimestamp() + switches.clockOffset,
    },
    device: {
      ...device,
      getWallpaperPalette: () =>
        switches.hasSampleWallpaper
          ? SAMPLE_WALLPAPER_PALETTE
          : device.getWallpaperPalette(),
      async openUrl(url) {
        throwIfFailing('openUrl');
        await device.openUrl(url);
      },
    },
    async openDatabase() {
      return interceptStatements(await openDatabase(), sql => {
        throwIfFailing('database');
        if (sql === 'COMMIT') {
          throwIfFailing('write');
        }
      });
    },
  };
}
