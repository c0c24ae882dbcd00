import {
  exportText,
  importContent,
  listSummaries,
  readStoredData,
  stageContent,
} from '../../../test/backupHelpers';
import { buildCounter } from '../../../test/factories';
import { assertConsistency } from '../../../test/faults/consistency';
import { buildLargeBackup } from '../../../test/faults/largeBackup';
import {
  createFileStore,
  createTemporaryDirectory,
} from '../../../test/fileStore';
import { deleteCounter } from '../../state/counters';
import { stepCounter } from '../../state/counting';
import { exportData } from '../../state/exporting';
import { applyImport, stageImport } from '../../state/importing';
import { refreshApp } from '../../state/lifecycle';

/** An export of this many events takes two batches. */
const STORED_EVENT_COUNT = 1200;
const FILE_EVENT_COUNT = 1500;

const localCounter = buildCounter();

/** A store with `localCounter` and with the large backup's counter, `counterId`. */
async function createLargeStore() {
  const app = await createFileStore(createTemporaryDirectory(), {
    counters: [localCounter],
  });
  await importContent(app, await buildLargeBackup(STORED_EVENT_COUNT), 'merge');
  return { ...app, counterId: listSummaries(app)[1].counter.id };
}

async function stageLargerBackup(app) {
  return stageContent(app, await buildLargeBackup(FILE_EVENT_COUNT));
}

/** Taps + whenever `runOperation` reports progress, and returns the number of taps. */
async function tapDuring({ store, counterId }, runOperation) {
  const taps = [];
  await runOperation(() => taps.push(stepCounter(store, counterId, 'inc')));
  await Promise.all(taps);
  expect(taps.length).toBeGreaterThan(1);
  return taps.length;
}

/** Checks the value in memory, on disk and after a relaunch. */
async function expectValue(app, counterId, expected) {
  expect(app.store.getState().summaries.get(counterId)?.value).toBe(expected);
  await assertConsistency(app);
  const { store } = await app.relaunch();
  expect(store.getState().summaries.get(counterId)?.value).toBe(expected);
}

describe('taps during an export', () => {
  it.each(['backup', 'spreadsheet'])(
    'are all counted for a %s',
    async format => {
      const app = await createLargeStore();

      const tapCount = await tapDuring(app, tap =>
        exportData(app.store, format, tap),
      );

      await expectValue(app, app.counterId, STORED_EVENT_COUNT + tapCount);
    },
  );

  it('stay out of the file', async () => {
    const app = await createLargeStore();
    const expected = await exportText(app);

    await tapDuring(app, tap => exportData(app.store, 'backup', tap));

    expect(app.fileSystem.sharedFiles[1].text).toBe(expected);
  });
});

describe('taps during an import', () => {
  it('survive Merge when they arrive while the file is read', async () => {
    const app = await createLargeStore();
    app.fileSystem.setPickedFile(await buildLargeBackup(FILE_EVENT_COUNT));

    const tapCount = await tapDuring(app, async tap =>
      applyImport(app.store, await stageImport(app.store, tap), 'merge'),
    );

    await expectValue(app, app.counterId, FILE_EVENT_COUNT + tapCount);
  });

  it.each(['merge', 'replace'])('are added to the result of %s', async mode => {
    const app = await createLargeStore();
    const staged = await stageLargerBackup(app);

    const tapCount = await tapDuring(app, tap =>
      applyImport(app.store, staged, mode, tap),
    );

    await expectValue(app, app.counterId, FILE_EVENT_COUNT + tapCount);
  });

  it('are not rolled back with a failed import', async () => {
    const app = await createLargeStore();
    const staged = await stageLargerBackup(app);
    app.database.failWrite();

    const tapCount = await tapDuring(app, tap =>
      expect(applyImport(app.store, staged, 'replace', tap)).rejects.toThrow(
        'disk is full',
      ),
    );

    await expectValue(app, app.counterId, STORED_EVENT_COUNT + tapCount);
  });

  it('are rejected for a counter that Replace all removes', async () => {
    const app = await createLargeStore();
    const staged = await stageLargerBackup(app);

    const [, tap] = await Promise.allSettled([
      applyImport(app.store, staged, 'replace'),
      stepCounter(app.store, localCounter.id, 'inc'),
    ]);

    expect(tap.reason).toMatchObject({ reason: 'counterNotFound' });
    await expectValue(app, localCounter.id, undefined);
  });

  it('count for the day of the press when the import ends after midnight', async () => {
    const app = await createLargeStore();
    const merge = applyImport(app.store, await stageLargerBackup(app), 'merge');

    const tap = stepCounter(app.store, localCounter.id, 'inc');
    app.clock.advanceDays(1);
    await Promise.all([merge, tap]);

    expect(listSummaries(app)[0]).toMatchObject({
      value: 1,
      todayNet: null,
      counter: { lastEventDay: '2027-01-08' },
    });
  });
});

describe('a tap during a delete', () => {
  it('is counted on another counter', async () => {
    const app = await createLargeStore();

    await Promise.all([
      deleteCounter(app.store, app.counterId),
      stepCounter(app.store, localCounter.id, 'inc'),
    ]);

    await expectValue(app, localCounter.id, 1);
  });

  it('is rejected on the deleted counter and stores no event', async () => {
    const app = await createLargeStore();

    const [, tap] = await Promise.allSettled([
      deleteCounter(app.store, app.counterId),
      stepCounter(app.store, app.counterId, 'inc'),
    ]);

    expect(tap.reason).toMatchObject({ reason: 'counterNotFound' });
    expect((await readStoredData(app)).events).toEqual([]);
  });

  it('does not bring the counter back when it started first', async () => {
    const app = await createLargeStore();

    await Promise.all([
      stepCounter(app.store, app.counterId, 'inc'),
      deleteCounter(app.store, app.counterId),
    ]);

    await expectValue(app, app.counterId, undefined);
  });
});

it('never shows an older value when reloads run between taps', async () => {
  const { store } = await createLargeStore();
  const values = [];
  store.subscribe(state =>
    values.push(state.summaries.get(localCounter.id).value),
  );

  await Promise.all(
    Array.from({ length: 10 }, () => [
      refreshApp(store),
      stepCounter(store, localCounter.id, 'inc'),
    ]).flat(),
  );

  expect(values).toEqual(values.toSorted((left, right) => left - right));
  expect(values.at(-1)).toBe(10);
});
