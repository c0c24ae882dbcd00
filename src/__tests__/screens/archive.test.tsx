import { screen } from '@testing-library/react-native';
import {
  buildCounter,
  buildCounters,
  buildReminder,
} from '../../../test/factories';
import { getButton, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const books = buildCounter({ name: 'Books', value: 12, archived: true });

async function openArchive(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton('Archive');
  return app;
}

it('explains an empty archive', async () => {
  await openArchive({ isPro: true });

  expect(screen.getByText('Nothing archived')).toBeOnTheScreen();
});

it('returns a restored counter to Home', async () => {
  await openArchive({ counters: [books], isPro: true });

  await pressButton('Restore Books');
  await pressButton('Back');
  await pressButton('Back');

  expect(getButton('Increase Books')).toBeOnTheScreen();
});

it('resumes the reminders of a restored counter', async () => {
  const reminders = [buildReminder({ counterId: books.id })];
  const { notifier } = await openArchive({
    counters: [books],
    reminders,
    isPro: true,
  });
  expect(notifier.getTriggers()).toEqual([]);

  await pressButton('Restore Books');
  await screen.findByText('“Books” is back on your list');

  expect(notifier.getTriggers()).toHaveLength(1);
});

it('deletes an archived counter after confirmation', async () => {
  await openArchive({ counters: [books], isPro: true });

  await pressButton('Delete Books');
  await pressButton('Delete');

  expect(await screen.findByText('Nothing archived')).toBeOnTheScreen();
});

it('lets a free user restore below the limit', async () => {
  await openArchive({
    counters: [...buildCounters(4), books],
  });

  await pressButton('Restore Books');

  expect(await screen.findByText('Nothing archived')).toBeOnTheScreen();
});

it('opens the Paywall when a free user restores at the limit', async () => {
  await openArchive({
    counters: [...buildCounters(5), books],
  });

  await pressButton('Restore Books');

  expect(
    await screen.findByText('You’ve used all 5 free counters.'),
  ).toBeOnTheScreen();
});
