import { millisecondsInDay } from 'date-fns/constants';
import type { PurchaseResult } from '../src/services/Billing';
import { refreshApp } from '../src/state/lifecycle';
import { updateSettings } from '../src/state/settings';
import type { DevAction } from './DevAction';
import type { FailureName } from './devServices';
import type { AdMode } from './FakeAdSlot';
import type { ScenarioName } from './sampleData/scenarios';
import { writeScenario } from './sampleData/writeScenario';

function createScenarioAction(
  label: string,
  scenarioName: ScenarioName,
): DevAction {
  return {
    group: 'Replace all data',
    label,
    async run({ store }) {
      await writeScenario(store, scenarioName);
      await refreshApp(store);
    },
  };
}

function createFailureAction(
  label: string,
  failureName: FailureName,
): DevAction {
  return {
    group: 'Failure',
    label,
    run({ switches: { failures } }) {
      failures[failureName] = !failures[failureName];
    },
    isActive: ({ switches }) => switches.failures[failureName],
  };
}

function createPurchaseAction(
  label: string,
  result: PurchaseResult,
): DevAction {
  return {
    group: 'Purchase result',
    label,
    run({ billing }) {
      billing.purchaseResult = result;
    },
    isActive: ({ billing }) => billing.purchaseResult === result,
  };
}

function createBillingSwitchAction(
  label: string,
  key: 'isOwned' | 'isOffline',
): DevAction {
  return {
    group: 'Store',
    label,
    run({ billing }) {
      billing[key] = !billing[key];
    },
    isActive: ({ billing }) => billing[key],
  };
}

function createAdAction(label: string, mode: AdMode): DevAction {
  return {
    group: 'Ad',
    label,
    run: ({ ads }) => ads.setMode(mode),
    isActive: ({ ads }) => ads.getMode() === mode,
  };
}

/** By action id. */
export const DEV_ACTIONS = {
  loadDemo: createScenarioAction('Sample year', 'demo'),
  loadExtremes: createScenarioAction('Extreme values', 'extremes'),
  eraseData: createScenarioAction('Erase', 'empty'),

  failWrites: createFailureAction('Writes', 'write'),
  failDatabase: createFailureAction('Reads and writes', 'database'),
  failOpenUrl: createFailureAction('Mail app', 'openUrl'),

  succeedPurchase: createPurchaseAction('Success', 'success'),
  deferPurchase: createPurchaseAction('Pending', 'pending'),
  cancelPurchase: createPurchaseAction('Cancelled', 'cancelled'),
  failPurchase: createPurchaseAction('Error', 'error'),

  toggleOffline: createBillingSwitchAction('Offline', 'isOffline'),
  toggleOwned: createBillingSwitchAction('Owned', 'isOwned'),
  approvePurchase: {
    group: 'Store',
    label: 'Approve',
    run: ({ billing }) => billing.approvePurchase(),
  },
  refundPurchase: {
    group: 'Store',
    label: 'Refund',
    run: ({ billing }) => billing.refundPurchase(),
  },

  showPlaceholderAd: createAdAction('Placeholder', 'placeholder'),
  showReleaseAd: createAdAction('Release banner', 'release'),
  failAd: createAdAction('Failure', 'failure'),

  advanceDay: {
    group: 'Device',
    label: 'Advance one day',
    async run({ store, switches }) {
      switches.clockOffset += millisecondsInDay;
      await refreshApp(store);
    },
  },
  toggleWallpaper: {
    group: 'Device',
    label: 'Wallpaper colours',
    async run({ store, switches }) {
      switches.hasSampleWallpaper = !switches.hasSampleWallpaper;
      await updateSettings(store, {
        dynamicColor: switches.hasSampleWallpaper,
      });
    },
    isActive: ({ switches }) => switches.hasSampleWallpaper,
  },
} satisfies Record<string, DevAction>;
