import { act, screen } from '@testing-library/react-native';
import { buildCounters } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

const BUY = { name: 'Buy for €4.99' };

function createPendingPromise() {
  return new Promise(() => {});
}

async function openPaywall(options = {}) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('button', { name: 'Settings' }));
  await app.user.press(screen.getByRole('button', { name: 'Upgrade to Pro' }));
  return app;
}

describe('the Paywall', () => {
  it('is busy until the store gives the price', async () => {
    await openPaywall({
      beforeLaunch: ({ billing }) => {
        billing.getPrice = createPendingPromise;
      },
    });

    expect(
      screen.getByRole('button', { name: 'Getting the price…' }),
    ).toBeBusy();
  });

  it('says that an unreachable store is unavailable', async () => {
    await openPaywall({ billing: { isOffline: true } });

    expect(
      await screen.findByText('Store unavailable, try later'),
    ).toBeOnTheScreen();
  });

  it('loads the price on Retry', async () => {
    const { user, billing } = await openPaywall({
      billing: { isOffline: true },
    });
    billing.isOffline = false;

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('button', BUY)).toBeOnTheScreen();
  });

  it.each([
    ['success', 'You have Fivebar Pro', true],
    ['pending', 'Purchase pending', false],
    ['cancelled', 'Purchase cancelled', false],
    ['error', 'That didn’t go through', false],
  ])(
    'shows the purchase result %s as "%s"',
    async (purchaseResult, message, isPro) => {
      const { user, store } = await openPaywall({
        billing: { purchaseResult },
      });

      await user.press(await screen.findByRole('button', BUY));

      expect(await screen.findByText(message)).toBeOnTheScreen();
      expect(store.getState().entitlement.isPro).toBe(isPro);
    },
  );

  it('turns Pro on when the store confirms a pending purchase', async () => {
    const { user, billing } = await openPaywall({
      billing: { purchaseResult: 'pending' },
    });
    await user.press(await screen.findByRole('button', BUY));

    await act(() => billing.approvePurchase());

    expect(await screen.findByText('You have Fivebar Pro')).toBeOnTheScreen();
  });

  it('starts one purchase when Buy is pressed twice', async () => {
    const { user, billing } = await openPaywall();
    billing.buy = jest.fn(createPendingPromise);
    const buyButton = await screen.findByRole('button', BUY);

    await user.press(buyButton);
    await user.press(buyButton);

    expect(billing.buy).toHaveBeenCalledTimes(1);
  });

  it('says when Restore finds no purchase', async () => {
    const { user } = await openPaywall();

    await user.press(screen.getByRole('button', { name: 'Restore purchase' }));

    expect(await screen.findByText('No purchase found')).toBeOnTheScreen();
  });
});

describe('after a refund with 8 counters', () => {
  async function renderRefundedApp() {
    const app = await renderApp({ counters: buildCounters(8), isPro: true });
    await act(() => app.billing.refundPurchase());
    await screen.findByText('Ad placeholder');
    return app;
  }

  it('all 8 still count', async () => {
    const { user, store } = await renderRefundedApp();

    for (const button of screen.getAllByRole('button', { name: /^Increase/ })) {
      await user.press(button);
    }

    expect(
      Array.from(store.getState().summaries.values(), summary => summary.value),
    ).toEqual(Array(8).fill(1));
  });

  it('a ninth opens the Paywall', async () => {
    const { user } = await renderRefundedApp();

    await user.press(screen.getByRole('button', { name: 'New counter' }));

    expect(await screen.findByRole('button', BUY)).toBeOnTheScreen();
  });
});

describe('the ad slot', () => {
  it('opens the Paywall from the bundled banner', async () => {
    const { user } = await renderApp({
      counters: buildCounters(1),
      adMode: 'release',
    });

    await user.press(screen.getByRole('button', { name: 'Ad: Fivebar Pro' }));

    expect(await screen.findByRole('button', BUY)).toBeOnTheScreen();
  });

  it('stays collapsed after a failure', async () => {
    const { ads } = await renderApp({
      counters: buildCounters(1),
      adMode: 'failure',
    });

    await act(() => ads.setMode('placeholder'));

    expect(screen.queryByText('Ad placeholder')).not.toBeOnTheScreen();
  });

  it('tries again on foreground', async () => {
    const { ads, device } = await renderApp({
      counters: buildCounters(1),
      adMode: 'failure',
    });
    await act(() => ads.setMode('placeholder'));

    await act(() => device.emitForeground());

    expect(await screen.findByText('Ad placeholder')).toBeOnTheScreen();
  });
});
