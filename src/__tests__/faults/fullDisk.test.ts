import {
  exportText,
  readFixture,
  readStoredData,
  stageContent,
} from '../../../test/backupHelpers';
import {
  buildCategory,
  buildCounter,
  buildCounterFields,
  buildHistory,
  buildReminder,
} from '../../../test/factories';
import { assertConsistency } from '../../../test/faults/consistency';
import {
  allocatePageForEachRowChange,
  AMPLE_PAGE_COUNT,
  setFreePageCount,
} from '../../../test/faults/fullDisk';
import {
  attachFileDatabase,
  createFileStore,
  createTemporaryDirectory,
} from '../../../test/fileStore';
import { createTestStore } from '../../../test/testStore';
import { archiveCounter, restoreCounter } from '../../state/archive';
import {
  createCategory,
  deleteCategory,
  renameCategory,
  reorderCategories,
} from '../../state/categories';
import {
  createCounter,
  deleteCounter,
  editCounter,
  reorderCounters,
} from '../../state/counters';
import {
  resetCounter,
  setCounterValue,
  stepCounter,
} from '../../state/counting';
import { buyPro } from '../../state/entitlement';
import { addEntry, deleteEntry, undoLastEntry } from '../../state/historyEdits';
import { applyImport } from '../../state/importing';
import { refreshApp } from '../../state/lifecycle';
import {
  createReminder,
  deleteReminder,
  disableReminder,
  editReminder,
} from '../../state/reminders';
import { updateSettings } from '../../state/settings';

const DISK_FULL = 'database or disk is full';
const BACKUP_TEXT = readFixture('backup-v1.json');

const category = buildCategory();
const otherCategory = buildCategory({ name: 'Work', sortOrder: 1 });
const { counter, events } = buildHistory(
  { categoryId: category.id },
  { '2027-01-06': 2, '2027-01-07': 3 },
);
const dailyCounter = buildCounter({ autoResetPeriod: 'day', sortOrder: 1 });
const archivedCounter = buildCounter({ archived: true, sortOrder: 2 });
const reminder = buildReminder({ counterId: counter.id });
const pastEntry = { amount: 5, timestamp: Date.parse('2027-01-05T10:00Z') };

const WRITES = {
  'a tap': store => stepCounter(store, counter.id, 'inc'),
  'a tap that starts a period': store =>
    stepCounter(store, dailyCounter.id, 'inc'),
  'a tap from a notification': store =>
    stepCounter(store, counter.id, 'inc', 'idempotency-key'),
  'setting the value': store => setCounterValue(store, counter.id, 70),
  'a reset': store => resetCounter(store, counter.id),
  'adding a past entry': store => addEntry(store, counter.id, pastEntry),
  'deleting an entry': store => deleteEntry(store, events[0]),
  'an undo': store => undoLastEntry(store, counter.id),
  'creating a counter': store => createCounter(store, buildCounterFields()),
  'editing a counter': store => editCounter(store, counter.id, { name: 'Tea' }),
  'deleting a counter': store => deleteCounter(store, counter.id),
  'reordering counters': store =>
    reorderCounters(store, [dailyCounter.id, counter.id]),
  'archiving a counter': store => archiveCounter(store, counter.id),
  'restoring a counter': store => restoreCounter(store, archivedCounter.id),
  'creating a category': store => createCategory(store, 'Books'),
  'renaming a category': store => renameCategory(store, category.id, 'Books'),
  'deleting a category': store => deleteCategory(store, category.id),
  'reordering categories': store =>
    reorderCategories(store, [otherCategory.id, category.id]),
  'creating a reminder': store => createReminder(store, counter.id, reminder),
  'editing a reminder': store =>
    editReminder(store, reminder.id, { ...reminder, time: '09:00' }),
  'disabling a reminder': store => disableReminder(store, reminder.id),
  'deleting a reminder': store => deleteReminder(store, reminder.id),
  'changing a setting': store => updateSettings(store, { dayStartHour: 3 }),
  'Replace all': (store, staged) => applyImport(store, staged, 'replace'),
  Merge: (store, staged) => applyImport(store, staged, 'merge'),
};

/** `counter` has the value 6. */
async function createSeededStore() {
  const app = await createFileStore(createTemporaryDirectory(), {
    counters: [counter, dailyCounter, archivedCounter],
    events,
    categories: [category, otherCategory],
    reminders: [reminder],
  });
  await stepCounter(app.store, counter.id, 'inc');
  return app;
}

async function fillDisk({ database }) {
  await allocatePageForEachRowChange(database);
  await setFreePageCount(database, 0);
}

async function readSnapshot(app) {
  return {
    storedData: await readStoredData(app),
    state: app.store.getState(),
    scheduledIds: await app.notifier.getScheduledIds(),
  };
}

function getValue({ store }) {
  return store.getState().summaries.get(counter.id).value;
}

/** Null if `promise` resolves. */
function getErrorMessage(promise) {
  return promise.then(
    () => null,
    error => error.message,
  );
}

describe.each(Object.entries(WRITES))('%s', (_, runWrite) => {
  it('keeps the last good state wherever the disk fills, and works once there is room', async () => {
    const app = await createSeededStore();
    const staged = await stageContent(app, BACKUP_TEXT);
    const expected = await readSnapshot(app);
    await fillDisk(app);

    let errorMessage = await getErrorMessage(runWrite(app.store, staged));
    let freePageCount = 0;
    do {
      expect(errorMessage).toBe(DISK_FULL);
      expect(await readSnapshot(app)).toEqual(expected);
      freePageCount += 1;
      await setFreePageCount(app.database, freePageCount);
      errorMessage = await getErrorMessage(runWrite(app.store, staged));
    } while (errorMessage !== null);

    expect(await readStoredData(app)).not.toEqual(expected.storedData);
    await assertConsistency(app);
  });
});

it('counts exactly the taps that succeed while the events fill the disk', async () => {
  const app = await createSeededStore();
  await setFreePageCount(app.database, 0);

  const errorMessages = await Promise.all(
    Array.from({ length: 100 }, () =>
      getErrorMessage(stepCounter(app.store, counter.id, 'inc')),
    ),
  );

  expect(new Set(errorMessages)).toEqual(new Set([null, DISK_FULL]));
  const successCount = errorMessages.filter(message => message === null).length;
  expect(getValue(await app.relaunch())).toBe(6 + successCount);
});

it('reads an import file once there is room', async () => {
  const app = await createSeededStore();
  await fillDisk(app);
  await expect(stageContent(app, BACKUP_TEXT)).rejects.toThrow(DISK_FULL);
  await setFreePageCount(app.database, AMPLE_PAGE_COUNT);

  const staged = await stageContent(app, BACKUP_TEXT);

  expect(staged.userEventCount).toBe(11);
});

it('launches on a full disk', async () => {
  const app = await createSeededStore();
  await fillDisk(app);

  expect(getValue(await app.relaunch())).toBe(6);
});

it('exports without writing to the database', async () => {
  const app = await createSeededStore();
  const expected = await exportText(app);
  await fillDisk(app);

  expect(await exportText(app)).toBe(expected);
});

it('turns Pro on after a purchase that cannot be stored', async () => {
  const app = await createTestStore({
    beforeLaunch: services =>
      attachFileDatabase(services, createTemporaryDirectory()),
  });
  await fillDisk(app);

  await buyPro(app.store);

  expect(app.loggedErrors).toMatchObject([{ message: DISK_FULL }]);
  expect(app.store.getState().entitlement.isPro).toBe(true);
});

it('completes a migration that filled the disk once there is room', async () => {
  const { store, database } = await createTestStore({
    async beforeLaunch(services) {
      await attachFileDatabase(services, createTemporaryDirectory());
      await setFreePageCount(services.database, 5);
    },
  });
  expect(store.getState().status).toBe('openFailed');
  await setFreePageCount(database, AMPLE_PAGE_COUNT);

  await refreshApp(store);

  expect(store.getState().status).toBe('ready');
});
