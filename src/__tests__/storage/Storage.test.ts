import { openMemoryDatabase } from '../../../test/memoryDatabase';
import {
  NewerDatabaseError,
  SCHEMA_VERSION,
} from '../../storage/migrations/migrateDatabase';
import { readCounters } from '../../storage/counterRepository';
import { createStorage } from '../../storage/Storage';

async function createTestStorage() {
  const database = await openMemoryDatabase();
  return { database, storage: createStorage(async () => database) };
}

it('migrates a new database at the first operation', async () => {
  const { database, storage } = await createTestStorage();

  await storage.runExclusive(readCounters);

  expect(await database.execute('PRAGMA user_version')).toEqual([
    { user_version: SCHEMA_VERSION },
  ]);
});

it('refuses a database from a newer release', async () => {
  const { database, storage } = await createTestStorage();
  await database.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

  await expect(storage.runExclusive(readCounters)).rejects.toThrow(
    NewerDatabaseError,
  );
});

it('retries a migration that failed halfway', async () => {
  const { database, storage } = await createTestStorage();
  database.failStatement(/CREATE TABLE reminders/);
  await expect(storage.runExclusive(readCounters)).rejects.toThrow(
    'disk is full',
  );

  expect(await storage.runExclusive(readCounters)).toEqual([]);
});

it('reports the first error when SQLite has already rolled back', async () => {
  const { storage } = await createTestStorage();

  const result = storage.runTransaction(async database => {
    await database.execute('ROLLBACK');
    throw new Error('first error');
  });

  await expect(result).rejects.toThrow('first error');
});
