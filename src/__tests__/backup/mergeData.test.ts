import {
  createProStore,
  exchangeBackups,
  exportText,
  importContent,
  listSummaries,
  readStoredData,
} from '../../../test/backupHelpers';
import {
  buildCategory,
  buildCounter,
  buildHistory,
  buildReminder,
} from '../../../test/factories';
import type { TestStore, TestStoreOptions } from '../../../test/testStore';
import type { Counter } from '../../domain/counter';
import { deleteCounter, editCounter } from '../../state/counters';
import { setCounterValue } from '../../state/counting';
import { addEntry, undoLastEntry } from '../../state/historyEdits';

const LATER_UPDATED_AT = '2027-01-05T09:00:00.000Z';

/** Two phones that hold the same counter. The remote clock is a minute ahead. */
async function createPhones(
  overrides: Partial<Counter>,
  remoteOptions: TestStoreOptions = {},
) {
  const counter = buildCounter(overrides);
  const local = await createProStore({ counters: [counter] });
  const remote = await createProStore({
    counters: [counter],
    now: '2027-01-08T12:01Z',
    ...remoteOptions,
  });
  const addAmount = (phone: TestStore, amount: number) =>
    addEntry(phone.store, counter.id, { amount, timestamp: null });
  return { counterId: counter.id, local, remote, addAmount };
}

async function mergeSeeds(
  localSeeds: TestStoreOptions,
  fileSeeds: TestStoreOptions,
) {
  const app = await createProStore(localSeeds);
  await importContent(
    app,
    await exportText(await createProStore(fileSeeds)),
    'merge',
  );
  return readStoredData(app);
}

function getValues(...phones: TestStore[]) {
  return phones.flatMap(listSummaries).map(summary => summary.value);
}

describe('events', () => {
  it('gives 15 from 10 with +3 on one phone and +2 on another', async () => {
    const { local, remote, addAmount } = await createPhones({ value: 10 });
    await addAmount(local, 3);
    await addAmount(remote, 2);

    await exchangeBackups(local, remote);

    expect(getValues(local, remote)).toEqual([15, 15]);
  });

  it('keeps the result of a later set and recomputes its delta', async () => {
    const { counterId, local, remote, addAmount } = await createPhones({
      value: 10,
    });
    await addAmount(local, 3);
    await setCounterValue(remote.store, counterId, 70);

    await exchangeBackups(local, remote);

    expect((await readStoredData(local)).events[1]).toMatchObject({
      kind: 'set',
      delta: 57,
      valueAfter: 70,
    });
  });

  it('gives both phones the same reset to the bound', async () => {
    const { local, remote, addAmount } = await createPhones({
      value: 8,
      max: 10,
    });
    await addAmount(local, 2);
    await addAmount(remote, 2);

    await exchangeBackups(local, remote);

    const { events } = await readStoredData(local);
    expect(events).toMatchObject([
      { valueAfter: 10 },
      { valueAfter: 12 },
      { origin: 'bound', delta: 0, valueAfter: 10 },
    ]);
    expect((await readStoredData(remote)).events).toEqual(events);
  });

  it('applies a bound that only the newer record has', async () => {
    const { counterId, local, remote, addAmount } = await createPhones({});
    await addAmount(local, 20);
    await editCounter(remote.store, counterId, { max: 10 });

    await exchangeBackups(local, remote);

    expect(getValues(local, remote)).toEqual([10, 10]);
  });

  it('starts a period at the earlier of two phones’ resets', async () => {
    const { local, remote, addAmount } = await createPhones(
      { autoResetPeriod: 'day' },
      { timeZone: 'Asia/Tokyo', now: '2027-01-08T01:00+09:00' },
    );
    await addAmount(local, 3);
    await addAmount(remote, 2);

    await exchangeBackups(local, remote);

    expect(getValues(local, remote)).toEqual([5, 5]);
  });

  it('joins the active days of both phones into one streak', async () => {
    const { local, remote, addAmount } = await createPhones(
      {},
      { now: '2027-01-07T12:00Z' },
    );
    await addAmount(local, 1);
    await addAmount(remote, 1);

    await exchangeBackups(local, remote);

    expect(listSummaries(local)).toMatchObject([
      { streak: { current: 2, longest: 2 } },
    ]);
  });

  it('lets Undo remove only what this phone recorded', async () => {
    const { counterId, local, remote, addAmount } = await createPhones({});
    await addAmount(local, 3);
    await addAmount(remote, 2);
    await exchangeBackups(local, remote);

    await undoLastEntry(local.store, counterId);

    expect(getValues(local)).toEqual([2]);
  });
});

describe('records', () => {
  const category = buildCategory();
  const counter = buildCounter();
  const reminder = buildReminder({ counterId: counter.id });

  function buildSeeds(text: string, updatedAt = counter.updatedAt) {
    return {
      categories: [{ ...category, name: text, updatedAt }],
      counters: [{ ...counter, name: text, updatedAt }],
      reminders: [{ ...reminder, message: text, updatedAt }],
    };
  }

  it('takes the file’s records when they are newer', async () => {
    const fileSeeds = buildSeeds('File', LATER_UPDATED_AT);

    expect(await mergeSeeds(buildSeeds('Local'), fileSeeds)).toMatchObject(
      fileSeeds,
    );
  });

  it('keeps the local records when they are newer', async () => {
    const localSeeds = buildSeeds('Local', LATER_UPDATED_AT);

    expect(await mergeSeeds(localSeeds, buildSeeds('File'))).toMatchObject(
      localSeeds,
    );
  });

  it('keeps the local records on a tie', async () => {
    expect(
      await mergeSeeds(buildSeeds('Local'), buildSeeds('File')),
    ).toMatchObject(buildSeeds('Local'));
  });

  it('puts a new counter in the local category of the same name', async () => {
    const fileCategory = buildCategory({ name: 'HEALTH' });
    const fileCounter = buildCounter({ categoryId: fileCategory.id });

    const data = await mergeSeeds(
      { categories: [category] },
      { categories: [fileCategory], counters: [fileCounter] },
    );

    expect(data).toMatchObject({
      categories: [category],
      counters: [{ categoryId: category.id }],
    });
  });

  it('keeps the local settings', async () => {
    const { settings } = await mergeSeeds(
      { settings: { theme: 'dark' } },
      { settings: { theme: 'light' } },
    );

    expect(settings.theme).toBe('dark');
  });

  it('keeps the greater longestStreak', async () => {
    const { counters } = await mergeSeeds(
      { counters: [counter] },
      { counters: [{ ...counter, longestStreak: 30 }] },
    );

    expect(counters).toMatchObject([{ longestStreak: 30 }]);
  });

  it('puts new counters last, in the file’s order', async () => {
    const { counters } = await mergeSeeds(
      { counters: [buildCounter({ name: 'Local', sortOrder: 5 })] },
      {
        counters: [
          buildCounter({ name: 'Second', sortOrder: 1 }),
          buildCounter({ name: 'First', sortOrder: 0 }),
        ],
      },
    );

    expect(counters.map(({ name }) => name)).toEqual([
      'Local',
      'First',
      'Second',
    ]);
  });

  it('brings back a deleted counter with its events', async () => {
    const history = buildHistory({}, { '2027-01-06': 1, '2027-01-07': 2 });
    const app = await createProStore({
      counters: [history.counter],
      events: history.events,
    });
    const backup = await exportText(app);
    await deleteCounter(app.store, history.counter.id);

    const addedCounts = await importContent(app, backup, 'merge');

    expect(addedCounts).toEqual({ counterCount: 1, userEventCount: 2 });
    expect(getValues(app)).toEqual([3]);
  });
});
