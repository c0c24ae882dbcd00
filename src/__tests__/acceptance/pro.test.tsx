import { screen } from '@testing-library/react-native';
import { buildCounters } from '../../../test/factories';
import { findButton, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

it('check 1: the sixth counter of a free user opens the Paywall', async () => {
  const { store } = await renderApp({ counters: buildCounters(5) });

  await pressButton('New counter');

  expect(await findButton('Buy for €4.99')).toBeOnTheScreen();
  expect(store.getState().summaries.size).toBe(5);
});

it('check 12: Restore fails offline, and online turns Pro on and removes the ad', async () => {
  const { billing } = await renderApp({
    counters: buildCounters(1),
    billing: { isOwned: true, isOffline: true },
  });
  expect(screen.getByText('Ad placeholder')).toBeOnTheScreen();
  await pressButton('Settings');

  await pressButton('Restore purchase');
  expect(
    await screen.findByText('Store unavailable, try later'),
  ).toBeOnTheScreen();

  billing.isOffline = false;
  await pressButton('Restore purchase');
  expect(await screen.findByText('Pro active')).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.queryByText('Ad placeholder')).not.toBeOnTheScreen();
});
