import { screen } from '@testing-library/react-native';
import {
  buildCounter,
  buildCounters,
  buildReminder,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

const books = buildCounter({ name: 'Books', value: 12, archived: true });

async function openArchive(options) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('button', { name: 'Settings' }));
  await app.user.press(screen.getByRole('button', { name: 'Archive' }));
  return app;
}

it('explains an empty archive', async () => {
  await openArchive({ isPro: true });

  expect(screen.getByText('Nothing archived')).toBeOnTheScreen();
});

it('returns a restored counter to Home', async () => {
  const { user } = await openArchive({ counters: [books], isPro: true });

  await user.press(screen.getByRole('button', { name: 'Restore Books' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(
    screen.getByRole('button', { name: 'Increase Books' }),
  ).toBeOnTheScreen();
});

it('resumes the reminders of a restored counter', async () => {
  const reminders = [buildReminder({ counterId: books.id })];
  const { user, notifier } = await openArchive({
    counters: [books],
    reminders,
    isPro: true,
  });
  expect(notifier.getTriggers()).toEqual([]);

  await user.press(screen.getByRole('button', { name: 'Restore Books' }));
  await screen.findByText('“Books” is back on your list');

  expect(notifier.getTriggers()).toHaveLength(1);
});

it('deletes an archived counter after confirmation', async () => {
  const { user } = await openArchive({ counters: [books], isPro: true });

  await user.press(screen.getByRole('button', { name: 'Delete Books' }));
  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('Nothing archived')).toBeOnTheScreen();
});

it('lets a free user restore below the limit', async () => {
  const { user } = await openArchive({
    counters: [...buildCounters(4), books],
  });

  await user.press(screen.getByRole('button', { name: 'Restore Books' }));

  expect(await screen.findByText('Nothing archived')).toBeOnTheScreen();
});

it('opens the Paywall when a free user restores at the limit', async () => {
  const { user } = await openArchive({
    counters: [...buildCounters(5), books],
  });

  await user.press(screen.getByRole('button', { name: 'Restore Books' }));

  expect(
    await screen.findByText('You’ve used all 5 free counters.'),
  ).toBeOnTheScreen();
});
