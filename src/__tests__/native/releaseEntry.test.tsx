import { nativeModules } from '../../../test/nativeModules';
import { render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { openMemoryDatabase } from '../../../test/memoryDatabase';

function deleteGlobalsThatHermesLacks() {
  Reflect.deleteProperty(globalThis, 'crypto');
  Reflect.deleteProperty(globalThis, 'structuredClone');
  Reflect.deleteProperty(globalThis, 'TextDecoder');
  Reflect.deleteProperty(Array.prototype, 'toSorted');
  for (const name of [
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ]) {
    Reflect.deleteProperty(Intl, name);
  }
}

async function renderReleaseEntry() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const [appName, getRoot] = registerComponent.mock.lastCall!;
  const Root = getRoot();
  await render(<Root />);
  return appName;
}

it('stores a tap when launched from the release entry point', async () => {
  const database = await openMemoryDatabase();
  nativeModules.OPSQLite.open.mockReturnValue({
    prepareStatement(sql: string) {
      let boundParameters: [];
      return {
        bindSync(parameters: []) {
          boundParameters = parameters;
        },
        execute: async () => ({
          rows: await database.execute(sql, boundParameters),
        }),
      };
    },
    execute: async (sql: string, parameters?: []) => ({
      rows: await database.execute(sql, parameters),
    }),
  });
  deleteGlobalsThatHermesLacks();
  const user = userEvent.setup();

  const appName = await renderReleaseEntry();
  await user.press(
    await screen.findByRole('button', { name: 'Create a counter' }),
  );
  await user.type(await screen.findByLabelText('Name'), 'Water');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await user.press(
    await screen.findByRole('button', { name: 'Increase Water' }),
  );

  expect(appName).toBe('Fivebar');
  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalled();
  expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenCalledTimes(1);
  expect(await database.execute('SELECT name FROM counters')).toEqual([
    { name: 'Water' },
  ]);
  expect(await database.execute('SELECT kind FROM count_events')).toEqual([
    { kind: 'inc' },
  ]);
});
