import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readStoredData } from '../../../test/backupHelpers';
import { pickImportFile } from '../../../test/backupScreens';
import {
  buildCategory,
  buildHistory,
  buildReminder,
} from '../../../test/factories';
import { pressButton } from '../../../test/interactions';
import { renderApp, type RenderedApp } from '../../../test/renderApp';

function renderAppWithData() {
  const category = buildCategory();
  const laps = buildHistory(
    { name: 'Laps', categoryId: category.id },
    { '2027-01-07': 8, '2027-01-08': 3 },
  );
  const pages = buildHistory(
    { name: 'Pages', sortOrder: 1 },
    { '2027-01-06': 40 },
  );
  return renderApp({
    isPro: true,
    categories: [category],
    counters: [laps.counter, pages.counter],
    events: [...laps.events, ...pages.events],
    reminders: [buildReminder({ counterId: laps.counter.id })],
  });
}

async function swipeAndDelete(app: RenderedApp, name: string) {
  await fireEvent(screen.getByText(name), 'swipeableOpen');
  await pressButton('Delete');
  await waitFor(() =>
    expect(screen.queryByText(name, { hidden: true })).not.toBeOnTheScreen(),
  );
}

it('check 10: export, delete all counters and Replace all brings every record back', async () => {
  const app = await renderAppWithData();
  const expectedData = await readStoredData(app);
  await pressButton('Settings');
  await pressButton('Export');
  await pressButton('Export backup');
  await screen.findByText('Backup exported');
  await pressButton('Back');
  await pressButton('Back');
  await swipeAndDelete(app, 'Laps');
  await swipeAndDelete(app, 'Pages');
  await screen.findByText('No counters yet');

  await pickImportFile(app, app.fileSystem.sharedFiles[0]!.text);
  await pressButton('Replace all');
  await pressButton('Replace');
  await pressButton('Show my counters');

  expect(await screen.findByText('Laps')).toBeOnTheScreen();
  expect(screen.getByText('Pages')).toBeOnTheScreen();
  expect(await readStoredData(app)).toEqual(expectedData);
  expect(app.notifier.getTriggers()).toHaveLength(1);
});

it('check 11: a text file that is not an export shows "File not recognised" and changes nothing', async () => {
  const app = await renderAppWithData();
  const expectedData = await readStoredData(app);

  await pickImportFile(app, 'Shopping list\nMilk, 2\nEggs, 12\n');

  expect(await screen.findByText('File not recognised')).toBeOnTheScreen();
  expect(await readStoredData(app)).toEqual(expectedData);
});
