import { screen } from '@testing-library/react-native';
import { buildCounter } from '../../../test/factories';
import { findButton, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { SCHEMA_VERSION } from '../../storage/migrations/migrateDatabase';

const counters = [buildCounter({ name: 'Water' })];

function failFirstOpen(services) {
  services.openDatabase = jest
    .fn(services.openDatabase)
    .mockRejectedValueOnce(new Error('disk I/O error'));
}

async function setNewerVersion(services) {
  const database = await services.openDatabase();
  await database.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
}

afterEach(() => jest.restoreAllMocks());

it('replaces the launch screen with a message when the database will not open', async () => {
  const { device } = await renderApp({ beforeLaunch: failFirstOpen });

  expect(screen.getByText('Couldn’t open your counters')).toBeOnTheScreen();
  expect(device.isLaunchScreenVisible).toBe(false);
});

it('shows the counters when Retry opens the database', async () => {
  await renderApp({ counters, beforeLaunch: failFirstOpen });

  await pressButton('Retry');

  expect(await findButton('Increase Water')).toBeOnTheScreen();
});

it('asks for an update when a newer release wrote the database', async () => {
  await renderApp({ beforeLaunch: setNewerVersion });

  expect(screen.getByText('Update Fivebar')).toBeOnTheScreen();
});

it('never erases a newer database', async () => {
  const { database } = await renderApp({
    counters,
    beforeLaunch: setNewerVersion,
  });

  await pressButton('Retry');

  expect(await database.execute('SELECT name FROM counters')).toEqual([
    { name: 'Water' },
  ]);
});

it('recovers from a render error on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const AdSlot = jest.fn(() => {
    throw new Error('AdSlot failed to render');
  });
  await renderApp({
    counters,
    beforeLaunch: services => {
      services.AdSlot = AdSlot;
    },
  });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  AdSlot.mockImplementation(() => null);

  await pressButton('Retry');

  expect(await findButton('Increase Water')).toBeOnTheScreen();
});
