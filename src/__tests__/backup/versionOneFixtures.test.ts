// Every release must open these fixtures. Never regenerate them.
import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../../dev/sqlJsDatabase';
import {
  createProStore,
  importContent,
  importIntoEmptyStore,
  listSummaries,
  readFixture,
  readStoredData,
} from '../../../test/backupHelpers';
import { registerCleanup } from '../../../test/cleanup';
import { stepCounter } from '../../state/counting';

const EXPECTED_SUMMARIES = [
  {
    value: 2,
    streak: { current: 3, longest: 3 },
    goalProgress: { status: 'reached' },
    counter: { name: 'Water' },
  },
  { value: 67.5, counter: { name: 'Tea, "green" 茶 👍', locked: true } },
  { value: 1, counter: { name: 'Books', archived: true } },
];

async function launchOnDatabaseDump() {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database();
  registerCleanup(() => connection.close());
  connection.exec(readFixture('database-v1.sql'));
  return createProStore({
    beforeLaunch(services) {
      services.openDatabase = async () => createSqlJsDatabase(connection);
    },
  });
}

it('imports the version-1 export', async () => {
  const app = await createProStore();

  await importContent(app, readFixture('backup-v1.json'), 'replace');

  expect(listSummaries(app)).toMatchObject(EXPECTED_SUMMARIES);
  expect(app.store.getState()).toMatchObject({
    categories: [{ name: 'Health' }, { name: 'Hobbies' }],
    reminders: [
      { weekdays: [1, 3], message: 'Drink up' },
      { date: '2027-02-01' },
    ],
    settings: { haptics: false, dayStartHour: 3 },
  });
});

it('opens the version-1 database with the same records as its export', async () => {
  const app = await launchOnDatabaseDump();

  expect(listSummaries(app)).toMatchObject(EXPECTED_SUMMARIES);
  expect(await readStoredData(app)).toEqual(
    await importIntoEmptyStore(readFixture('backup-v1.json'), 'replace'),
  );
});

it('counts a tap in the version-1 database', async () => {
  const app = await launchOnDatabaseDump();

  const { summary } = await stepCounter(
    app.store,
    listSummaries(app)[0]!.counter.id,
    'inc',
  );

  expect(summary).toMatchObject({ value: 3, todayNet: 3 });
});
