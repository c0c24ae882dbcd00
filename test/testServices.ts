import {
  createFakeBilling,
  type FakeBilling,
  type FakeBillingState,
} from '../dev/fakeBilling';
import type { Services } from '../src/services/Services';
import {
  createFakeClock,
  type FakeClock,
  type FakeClockOptions,
} from './fakeClock';
import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceState,
} from './fakeDevice';
import { createFakeFileSystem, type FakeFileSystem } from './fakeFileSystem';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import type { InstrumentedDatabase } from './instrumentedDatabase';
import { openMemoryDatabase } from './memoryDatabase';

export interface TestServicesOptions extends FakeClockOptions {
  device?: Partial<FakeDeviceState>;
  billing?: Partial<FakeBillingState>;
}

export interface TestServices extends Services {
  database: InstrumentedDatabase;
  clock: FakeClock;
  device: FakeDevice;
  haptics: FakeHaptics;
  notifier: FakeNotifier;
  billing: FakeBilling;
  fileSystem: FakeFileSystem;
  /** The arguments of `logError`, oldest first. */
  loggedErrors: unknown[];
}

/** The fakes and an empty database. The two components render nothing. */
export async function createTestServices(
  options: TestServicesOptions = {},
): Promise<TestServices> {
  const database = await openMemoryDatabase();
  const clock = createFakeClock(options);
  const loggedErrors: unknown[] = [];
  return {
    database,
    openDatabase: () => Promise.resolve(database),
    clock,
    device: createFakeDevice(options.device),
    haptics: createFakeHaptics(),
    notifier: createFakeNotifier(clock),
    billing: createFakeBilling(clock, options.billing),
    fileSystem: createFakeFileSystem(),
    AdSlot: () => null,
    DateTimePicker: () => null,
    loggedErrors,
    logError: error => loggedErrors.push(error),
  };
}
