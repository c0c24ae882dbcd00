import { act, screen, waitFor } from '@testing-library/react-native';
import { readFixture, readStoredData } from '../../../test/backupHelpers';
import { pickImportFile } from '../../../test/backupScreens';
import { buildHistory } from '../../../test/factories';
import {
  advanceTimers,
  findButton,
  pressButton,
} from '../../../test/interactions';
import { buildHabitsCsv, buildZip } from '../../../test/loopExport';
import { renderApp, type RenderedApp } from '../../../test/renderApp';

const BACKUP_TEXT = readFixture('backup-v1.json');

function renderAppWithCounter() {
  const { counter, events } = buildHistory(
    { name: 'Laps' },
    { '2027-01-07': 8, '2027-01-08': 3 },
  );
  return renderApp({ isPro: true, counters: [counter], events });
}

/** Holds the storage mutex, so that a task stays in progress until the returned function is called. */
function lockStorage({ store }: RenderedApp) {
  let unlock = () => {};
  const unlocked = new Promise<void>(resolve => {
    unlock = resolve;
  });
  void store.storage.runExclusive(() => unlocked);
  return async () => {
    await act(unlock);
    await waitFor(() =>
      expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen(),
    );
  };
}

describe('Export', () => {
  it('shares a dated CSV file for spreadsheets', async () => {
    const app = await renderAppWithCounter();

    await pressButton('Settings');
    await pressButton('Export');
    await pressButton('Export for spreadsheets');

    expect(await screen.findByText('Spreadsheet exported')).toBeOnTheScreen();
    expect(app.fileSystem.sharedFiles).toMatchObject([
      { fileName: 'fivebar-entries-2027-01-08.csv', mimeType: 'text/csv' },
    ]);
  });

  it('reports neither success nor failure when the share sheet is dismissed', async () => {
    const app = await renderAppWithCounter();
    app.fileSystem.shouldDismissShareSheet = true;

    await pressButton('Settings');
    await pressButton('Export');
    await pressButton('Export backup');

    await waitFor(() => expect(app.fileSystem.sharedFiles).toHaveLength(1));
    expect(
      screen.queryByText(/Backup exported|Couldn’t export/),
    ).not.toBeOnTheScreen();
  });

  it('shows a failed write', async () => {
    const app = await renderAppWithCounter();
    app.fileSystem.shouldFailWrites = true;

    await pressButton('Settings');
    await pressButton('Export');
    await pressButton('Export backup');

    expect(await screen.findByText('Couldn’t export')).toBeOnTheScreen();
  });

  it('shares nothing after Cancel', async () => {
    const app = await renderAppWithCounter();
    await pressButton('Settings');
    await pressButton('Export');
    const unlockStorage = lockStorage(app);

    await pressButton('Export backup');
    await pressButton('Cancel');
    await unlockStorage();

    expect(app.fileSystem.sharedFiles).toEqual([]);
    expect(screen.queryByText('Couldn’t export')).not.toBeOnTheScreen();
  });
});

describe('Import', () => {
  it('summarises the file before anything changes', async () => {
    const app = await renderAppWithCounter();
    const expectedData = await readStoredData(app);

    await pickImportFile(app, BACKUP_TEXT);

    expect(
      await screen.findByText('Exported 8 Jan 2027 at 10:20'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Tea, "green" 茶 👍')).toBeOnTheScreen();
    expect(
      screen.getByText(/Anything you deleted .* comes back/),
    ).toBeOnTheScreen();
    expect(await readStoredData(app)).toEqual(expectedData);
  });

  it('says what Replace all will lose', async () => {
    const app = await renderAppWithCounter();
    await pickImportFile(app, BACKUP_TEXT);

    await pressButton('Replace all');

    expect(
      await screen.findByText(/You’ll lose .*: 1 counter, 2 entries\./),
    ).toBeOnTheScreen();
  });

  it('changes nothing when Replace all is not confirmed', async () => {
    const app = await renderAppWithCounter();
    const expectedData = await readStoredData(app);
    await pickImportFile(app, BACKUP_TEXT);

    await pressButton('Replace all');
    await pressButton('Cancel');
    await advanceTimers(1000);

    expect(await readStoredData(app)).toEqual(expectedData);
  });

  it('says what Merge added', async () => {
    const app = await renderAppWithCounter();
    await pickImportFile(app, BACKUP_TEXT);

    await pressButton('Merge');

    expect(
      await screen.findByText('Added: 3 counters, 11 entries.'),
    ).toBeOnTheScreen();
  });

  it('changes nothing after Cancel', async () => {
    const app = await renderAppWithCounter();
    const expectedData = await readStoredData(app);
    await pickImportFile(app, BACKUP_TEXT);
    const unlockStorage = lockStorage(app);

    await pressButton('Merge');
    await pressButton('Cancel');
    await unlockStorage();

    expect(await readStoredData(app)).toEqual(expectedData);
  });

  it('lets the user try again after a failed write', async () => {
    const app = await renderAppWithCounter();
    await pickImportFile(app, BACKUP_TEXT);
    await findButton('Merge');
    app.database.failWrite();
    await pressButton('Merge');
    await screen.findByText('Couldn’t import');

    await pressButton('Merge');

    expect(await screen.findByText('Import complete')).toBeOnTheScreen();
  });

  it('names the invalid field below "File not recognised"', async () => {
    const app = await renderAppWithCounter();

    await pickImportFile(app, BACKUP_TEXT.replace('"step":2.5', '"step":0'));

    expect(
      await screen.findByText(
        'The value of counters[1].step is missing or invalid.',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText('File not recognised')).toBeOnTheScreen();
  });

  it('asks for an update when the backup is from a newer version', async () => {
    const app = await renderAppWithCounter();

    await pickImportFile(app, '{"schemaVersion":2}');

    expect(await screen.findByText('Update Fivebar')).toBeOnTheScreen();
  });

  it('shows a failed read', async () => {
    const app = await renderAppWithCounter();
    app.fileSystem.shouldFailReads = true;

    await pickImportFile(app, BACKUP_TEXT);

    expect(await screen.findByText('Couldn’t read the file')).toBeOnTheScreen();
  });
});

describe('Import from other apps', () => {
  it('turns the BetterCounter row "Tea, green,1767268800000" into one counter with one event', async () => {
    const app = await renderApp({ isPro: true });
    await pickImportFile(app, 'Tea, green,1767268800000\n');

    await pressButton('Merge');
    await pressButton('Show my counters');

    expect(await findButton('Increase Tea, green')).toBeOnTheScreen();
    expect(await readStoredData(app)).toMatchObject({
      counters: [{ name: 'Tea, green', value: 1 }],
      events: [{ timestamp: Date.parse('2026-01-01T12:00Z') }],
    });
  });

  it('names what does not carry over from Loop', async () => {
    const app = await renderApp({ isPro: true });

    await pickImportFile(
      app,
      buildZip({ 'Habits.csv': buildHabitsCsv([{ Name: 'a'.repeat(41) }]) }),
    );

    expect(await screen.findByText(/^Notes, questions/)).toBeOnTheScreen();
    expect(screen.getByText('Long names are shortened')).toBeOnTheScreen();
  });

  it('does not offer Replace all', async () => {
    const app = await renderApp({ isPro: true });

    await pickImportFile(app, 'Tea,1767268800000\n');

    await findButton('Merge');
    expect(
      screen.queryByRole('button', { name: 'Replace all' }),
    ).not.toBeOnTheScreen();
  });
});
