import { nativeModules } from '../../../test/nativeModules';
import { Platform } from 'react-native';
import { openNativeDatabase } from '../../native/database';

const { OPSQLite, ReactNativeFs } = nativeModules;
const connection = {
  execute: jest.fn(),
  prepareStatement: jest.fn(),
  close: jest.fn(),
};

beforeEach(() => {
  OPSQLite.open.mockReturnValue(connection);
});

afterEach(() => jest.restoreAllMocks());

it('opens the iOS database in a directory that is excluded from backup', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const location = '/Library/Application Support/Database';

  await openNativeDatabase();

  expect(ReactNativeFs.mkdir).toHaveBeenCalledWith(location, {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(OPSQLite.open).toHaveBeenCalledWith({
    name: 'fivebar.sqlite',
    location,
  });
});

it('opens the Android database in the databases directory', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await openNativeDatabase();

  expect(OPSQLite.open).toHaveBeenCalledWith({
    name: 'fivebar.sqlite',
    location: '/data/databases/',
  });
});

it('rejects when op-sqlite cannot open the file', async () => {
  OPSQLite.open.mockImplementation(() => {
    throw new Error('unable to open database file');
  });

  await expect(openNativeDatabase()).rejects.toThrow('unable to open');
});

it('returns the rows of a statement with parameters', async () => {
  connection.execute.mockResolvedValue({ rows: [{ value: 7 }] });
  const database = await openNativeDatabase();

  const rows = await database.execute('SELECT ? AS value', [7]);

  expect(connection.execute).toHaveBeenCalledWith('SELECT ? AS value', [7]);
  expect(rows).toEqual([{ value: 7 }]);
});

it('compiles a cached statement once and binds it for each call', async () => {
  const statement = {
    bindSync: jest.fn(),
    execute: async () => ({ rows: [] }),
  };
  connection.prepareStatement.mockReturnValue(statement);
  const database = await openNativeDatabase();

  await database.execute('SELECT ?', [1], { isCached: true });
  await database.execute('SELECT ?', [2], { isCached: true });

  expect(connection.prepareStatement.mock.calls).toEqual([['SELECT ?']]);
  expect(statement.bindSync.mock.calls).toEqual([[[1]], [[2]]]);
});

it('closes the connection', async () => {
  const database = await openNativeDatabase();

  database.close();

  expect(connection.close).toHaveBeenCalledTimes(1);
});
