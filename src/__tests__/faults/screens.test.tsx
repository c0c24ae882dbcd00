import { fireEvent, screen } from '@testing-library/react-native';
import { exportText } from '../../../test/backupHelpers';
import { pickImportFile } from '../../../test/backupScreens';
import { buildCounter } from '../../../test/factories';
import {
  allocatePageForEachRowChange,
  AMPLE_PAGE_COUNT,
  setFreePageCount,
} from '../../../test/faults/fullDisk';
import {
  attachFileDatabase,
  createTemporaryDirectory,
} from '../../../test/fileStore';
import {
  advanceTimers,
  findButton,
  pressButton,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

function renderAppOnFile() {
  const counters = [buildCounter({ value: 3, suffix: 'glasses' })];
  return renderApp({
    isPro: true,
    beforeLaunch: services =>
      attachFileDatabase(services, createTemporaryDirectory(), { counters }),
  });
}

describe('a full disk', () => {
  async function renderAppOnFullDisk() {
    const app = await renderAppOnFile();
    await allocatePageForEachRowChange(app.database);
    await setFreePageCount(app.database, 0);
    return app;
  }

  it('shows the error toast and the last good value after a tap', async () => {
    await renderAppOnFullDisk();

    await pressButton('Increase Water');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('3 glasses')).toBeOnTheScreen();
  });

  it('counts the next tap once there is room', async () => {
    const app = await renderAppOnFullDisk();
    await pressButton('Increase Water');
    await setFreePageCount(app.database, AMPLE_PAGE_COUNT);

    await pressButton('Increase Water');

    expect(await screen.findByLabelText('4 glasses')).toBeOnTheScreen();
  });
});

describe('a double press on Import', () => {
  /** The second press arrives while the first one's write is running. */
  async function pressTwice({ database }, name) {
    const button = await findButton(name);
    database.writeDelay = 500;
    database.statements.length = 0;
    await fireEvent.press(button);
    await fireEvent.press(button);
    await advanceTimers(3000);
    await advanceTimers(3000);
  }

  function countTransactions({ database }) {
    return database.statements.filter(sql => sql.startsWith('BEGIN')).length;
  }

  it('opens one picker', async () => {
    const app = await renderAppOnFile();
    app.fileSystem.setPickedFile(await exportText(app));
    const pickFile = jest.spyOn(app.fileSystem, 'pickFile');
    await pressButton('Settings');
    await pressButton('Import');

    await pressTwice(app, 'Choose a file');

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  it('merges once', async () => {
    const app = await renderAppOnFile();
    await pickImportFile(app, await exportText(app));

    await pressTwice(app, 'Merge');

    expect(countTransactions(app)).toBe(1);
  });

  it('replaces once', async () => {
    const app = await renderAppOnFile();
    await pickImportFile(app, await exportText(app));
    await pressButton('Replace all');

    await pressTwice(app, 'Replace');

    expect(countTransactions(app)).toBe(1);
  });
});
