import { screen } from '@testing-library/react-native';
import { buildCounters } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

it('check 1: the sixth counter of a free user opens the Paywall', async () => {
  const { user, store } = await renderApp({ counters: buildCounters(5) });

  await user.press(screen.getByRole('button', { name: 'New counter' }));

  expect(
    await screen.findByRole('button', { name: 'Buy for €4.99' }),
  ).toBeOnTheScreen();
  expect(store.getState().summaries.size).toBe(5);
});

it('check 12: Restore fails offline, and online turns Pro on and removes the ad', async () => {
  const { user, billing } = await renderApp({
    counters: buildCounters(1),
    billing: { isOwned: true, isOffline: true },
  });
  expect(screen.getByText('Ad placeholder')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Settings' }));

  await user.press(screen.getByRole('button', { name: 'Restore purchase' }));
  expect(
    await screen.findByText('Store unavailable, try later'),
  ).toBeOnTheScreen();

  billing.isOffline = false;
  await user.press(screen.getByRole('button', { name: 'Restore purchase' }));
  expect(await screen.findByText('Pro active')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen.queryByText('Ad placeholder')).not.toBeOnTheScreen();
});
