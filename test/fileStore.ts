import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createStorage } from '../src/storage/Storage';
import { registerCleanup } from './cleanup';
import { openFileDatabase } from './fileDatabase';
import { instrumentDatabase } from './instrumentedDatabase';
import { seedDatabase, type SeedData } from './seedDatabase';
import type { TestServices } from './testServices';
import { createTestStore, type TestStore } from './testStore';

/** It is deleted after the current test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'fivebar-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  return directory;
}

/**
 * Replaces the in-memory database with the file in `directory`, until the
 * current test ends. No running process may have that file open.
 */
export async function attachFileDatabase(
  services: TestServices,
  directory: string,
  seeds?: SeedData,
): Promise<void> {
  const filePath = join(directory, 'fivebar.sqlite');
  // A phone's operating system releases the lock of a killed process.
  rmSync(`${filePath}.lock`, { recursive: true, force: true });
  const fileDatabase = openFileDatabase(filePath);
  registerCleanup(() => fileDatabase.close());

  const database = instrumentDatabase({ ...fileDatabase, close() {} });
  services.database = database;
  services.openDatabase = () => Promise.resolve(database);
  if (seeds) {
    await createStorage(services.openDatabase).runTransaction(() =>
      seedDatabase(database, seeds),
    );
  }
}

/** A Pro user's started store on the database file in `directory`. */
export function createFileStore(
  directory: string,
  seeds?: SeedData,
): Promise<TestStore> {
  return createTestStore({
    isPro: true,
    beforeLaunch: services => attachFileDatabase(services, directory, seeds),
  });
}
