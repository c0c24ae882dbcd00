import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { App } from '../../App';
import { startApp } from '../../src/state/lifecycle';
import { updateSettings } from '../../src/state/settings';
import { createStateStore } from '../../src/state/StateStore';
import { createFakeClock } from '../../test/fakeClock';
import { createFakeNotifier } from '../../test/fakeNotifier';
import { createDevServices } from '../devServices';
import type { FakeBilling } from '../fakeBilling';
import { writeScenario } from '../sampleData/writeScenario';
import { browserClock } from './browserClock';
import { openSavedDatabase, openTemporaryDatabase } from './browserDatabase';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDevice } from './browserDevice';
import { browserFileSystem } from './browserFileSystem';
import { browserHaptics } from './browserHaptics';
import { DevPanel } from './DevPanel';
import { LAYOUT_DIRECTION } from './layoutDirection';
import { PREVIEW_ACTIONS, type PreviewContext } from './previewActions';
import { parsePreviewOptions, type PreviewOptions } from './previewOptions';

const OWNERSHIP_KEY = 'isProOwned';

function createPreviewContext({
  now,
  scenario,
}: PreviewOptions): PreviewContext {
  const platformServices = {
    openDatabase: scenario ? openTemporaryDatabase : openSavedDatabase,
    clock: now ? createFakeClock({ now }) : browserClock,
    device: browserDevice,
  };
  const devServices = createDevServices(platformServices, 'release');
  const services = {
    ...devServices,
    notifier: createFakeNotifier(devServices.clock),
    haptics: browserHaptics,
    fileSystem: browserFileSystem,
    DateTimePicker: BrowserDateTimePicker,
    logError: console.warn,
  };
  return { ...services, store: createStateStore(services) };
}

/** A store account outlives the app, so a purchase must survive a reload. */
function persistOwnership(billing: FakeBilling): void {
  billing.isOwned = localStorage.getItem(OWNERSHIP_KEY) === 'true';
  addEventListener('pagehide', () =>
    localStorage.setItem(OWNERSHIP_KEY, String(billing.isOwned)),
  );
}

async function applyOptions(
  { store, billing }: PreviewContext,
  { scenario, pro, pureBlack, actions = [] }: PreviewOptions,
): Promise<void> {
  if (pro) {
    billing.isOwned = true;
  } else if (!scenario) {
    persistOwnership(billing);
  }
  if (scenario) {
    await writeScenario(store, scenario);
    await updateSettings(store, { pureBlack });
  }
  for (const actionId of actions) {
    await window.runDevAction(actionId);
  }
}

export async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(location.search);
  const context = createPreviewContext(options);
  window.runDevAction = async actionId =>
    PREVIEW_ACTIONS[actionId].run(context);
  await applyOptions(context, options);
  startApp(context.store);

  const rootElement = document.body.appendChild(document.createElement('div'));
  // react-native-web resolves `start` and `end` from the nearest `dir` prop.
  const directionProps = { dir: LAYOUT_DIRECTION };
  createRoot(rootElement).render(
    <>
      <View {...directionProps} style={StyleSheet.absoluteFill}>
        <App store={context.store} />
      </View>
      {options.panel && <DevPanel context={context} />}
    </>,
  );
}
