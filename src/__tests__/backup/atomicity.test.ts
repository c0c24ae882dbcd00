import {
  createProStore,
  importContent,
  listSummaries,
  readFixture,
  readStoredData,
  stageContent,
} from '../../../test/backupHelpers';
import { buildCounterFields } from '../../../test/factories';
import type { TestStore } from '../../../test/testStore';
import { createCounter, deleteCounter } from '../../state/counters';
import { stepCounter } from '../../state/counting';
import { deleteEntry } from '../../state/historyEdits';
import { applyImport, discardImport, stageImport } from '../../state/importing';

const BACKUP_TEXT = readFixture('backup-v1.json');
const ANY_STATEMENT = /./;

/** A store that restored the backup and then changed, so both modes have work to do. */
async function createDivergedStore() {
  const app = await createProStore();
  await importContent(app, BACKUP_TEXT, 'replace');
  const { counters, events } = await readStoredData(app);
  const counterId = counters[0]!.id;
  await deleteEntry(
    app.store,
    events.find(
      event => event.counterId === counterId && event.kind === 'inc',
    )!,
  );
  await deleteCounter(app.store, counters[1]!.id);
  await createCounter(app.store, buildCounterFields({ name: 'Local' }));
  return { ...app, counterId };
}

async function hasStagingTable({ database }: TestStore) {
  const rows = await database.execute(
    "SELECT 1 FROM sqlite_master WHERE name = 'staged_events'",
  );
  return rows.length > 0;
}

function cancelAtEnd(fraction: number) {
  if (fraction === 1) {
    throw new Error('cancelled');
  }
}

/** Runs `action` and returns the number of its statements, up to and including the first COMMIT. */
async function countStatements(
  { database }: TestStore,
  action: () => Promise<unknown>,
) {
  database.statements.length = 0;
  await action();
  return database.statements.indexOf('COMMIT') + 1;
}

async function expectRollbackAtEachStatement(
  app: TestStore,
  statementCount: number,
  action: () => Promise<unknown>,
) {
  const expectedData = await readStoredData(app);
  const expectedState = app.store.getState();
  expect(statementCount).toBeGreaterThan(5);

  for (let ordinal = 1; ordinal <= statementCount; ordinal++) {
    app.database.failStatement(ANY_STATEMENT, ordinal);

    await expect(action()).rejects.toThrow('disk is full');

    expect(await readStoredData(app)).toEqual(expectedData);
    expect(app.store.getState()).toBe(expectedState);
  }
}

describe('staging', () => {
  it('leaves the data unchanged when any statement fails', async () => {
    const app = await createDivergedStore();
    const stageBackup = () => stageContent(app, BACKUP_TEXT);

    await expectRollbackAtEachStatement(
      app,
      await countStatements(app, stageBackup),
      stageBackup,
    );
  });

  it('leaves no staging table when it is cancelled', async () => {
    const app = await createProStore();
    app.fileSystem.setPickedFile(BACKUP_TEXT);

    await expect(stageImport(app.store, cancelAtEnd)).rejects.toThrow(
      'cancelled',
    );

    expect(await hasStagingTable(app)).toBe(false);
  });

  it('leaves no staging table when it is discarded', async () => {
    const app = await createProStore();
    await stageContent(app, BACKUP_TEXT);

    await discardImport(app.store);

    expect(await hasStagingTable(app)).toBe(false);
  });

  it('leaves no staging table after a relaunch', async () => {
    const app = await createProStore();
    await stageContent(app, BACKUP_TEXT);

    await app.relaunch();

    expect(await hasStagingTable(app)).toBe(false);
  });

  it('counts a tap while the user reads the summary', async () => {
    const app = await createDivergedStore();
    await stageContent(app, BACKUP_TEXT);

    const { summary } = await stepCounter(app.store, app.counterId, 'inc');

    expect(summary.value).toBe(3);
  });

  it('resolves to null when the picker is dismissed', async () => {
    const { store } = await createProStore();

    await expect(stageImport(store)).resolves.toBeNull();
  });

  it('requires Pro before it opens the picker', async () => {
    const { store, fileSystem } = await createProStore({ isPro: false });
    const pickFile = jest.spyOn(fileSystem, 'pickFile');

    await expect(stageImport(store)).rejects.toMatchObject({
      reason: 'proRequired',
    });

    expect(pickFile).not.toHaveBeenCalled();
  });
});

describe.each(['replace', 'merge'] as const)('applying in %s mode', mode => {
  it('leaves the data unchanged when any statement fails', async () => {
    const reference = await createDivergedStore();
    const referenceImport = await stageContent(reference, BACKUP_TEXT);
    const statementCount = await countStatements(reference, () =>
      applyImport(reference.store, referenceImport, mode),
    );
    const app = await createDivergedStore();
    const staged = await stageContent(app, BACKUP_TEXT);

    await expectRollbackAtEachStatement(app, statementCount, () =>
      applyImport(app.store, staged, mode),
    );
  });

  it('can be repeated after a failure', async () => {
    const app = await createProStore();
    const staged = await stageContent(app, BACKUP_TEXT);
    app.database.failWrite();
    await expect(applyImport(app.store, staged, mode)).rejects.toThrow(
      'disk is full',
    );

    await expect(applyImport(app.store, staged, mode)).resolves.toEqual({
      counterCount: 3,
      userEventCount: 11,
    });
  });

  it('leaves the data unchanged when it is cancelled just before the commit', async () => {
    const app = await createDivergedStore();
    const expectedData = await readStoredData(app);
    const staged = await stageContent(app, BACKUP_TEXT);

    await expect(
      applyImport(app.store, staged, mode, cancelAtEnd),
    ).rejects.toThrow('cancelled');

    expect(await readStoredData(app)).toEqual(expectedData);
  });

  it('applies a queued tap after the commit', async () => {
    const app = await createDivergedStore();
    let tap: Promise<unknown> | undefined;

    await applyImport(
      app.store,
      await stageContent(app, BACKUP_TEXT),
      mode,
      () => {
        tap ??= stepCounter(app.store, app.counterId, 'inc');
      },
    );
    await tap;

    expect(listSummaries(app)[0]!.value).toBe(3);
  });

  it('leaves no staging table', async () => {
    const app = await createProStore();

    await importContent(app, BACKUP_TEXT, mode);

    expect(await hasStagingTable(app)).toBe(false);
  });
});
