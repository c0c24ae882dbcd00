import { act, screen, userEvent } from '@testing-library/react-native';
import { buildCounters } from '../../../test/factories';
import { findButton, getButton, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const BUY_LABEL = 'Buy for €4.99';

function createPendingPromise() {
  return new Promise(() => {});
}

async function openPaywall(options = {}) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton('Upgrade to Pro');
  return app;
}

describe('the Paywall', () => {
  it('is busy until the store gives the price', async () => {
    await openPaywall({
      beforeLaunch: ({ billing }) => {
        billing.getPrice = createPendingPromise;
      },
    });

    expect(getButton('Getting the price…')).toBeBusy();
  });

  it('says that an unreachable store is unavailable', async () => {
    await openPaywall({ billing: { isOffline: true } });

    expect(
      await screen.findByText('Store unavailable, try later'),
    ).toBeOnTheScreen();
  });

  it('loads the price on Retry', async () => {
    const { billing } = await openPaywall({
      billing: { isOffline: true },
    });
    billing.isOffline = false;

    await pressButton('Retry');

    expect(await findButton(BUY_LABEL)).toBeOnTheScreen();
  });

  it.each([
    ['success', 'You have Fivebar Pro', true],
    ['pending', 'Purchase pending', false],
    ['cancelled', 'Purchase cancelled', false],
    ['error', 'That didn’t go through', false],
  ])(
    'shows the purchase result %s as "%s"',
    async (purchaseResult, message, isPro) => {
      const { store } = await openPaywall({
        billing: { purchaseResult },
      });

      await pressButton(BUY_LABEL);

      expect(await screen.findByText(message)).toBeOnTheScreen();
      expect(store.getState().entitlement.isPro).toBe(isPro);
    },
  );

  it('turns Pro on when the store confirms a pending purchase', async () => {
    const { billing } = await openPaywall({
      billing: { purchaseResult: 'pending' },
    });
    await pressButton(BUY_LABEL);

    await act(() => billing.approvePurchase());

    expect(await screen.findByText('You have Fivebar Pro')).toBeOnTheScreen();
  });

  it('starts one purchase when Buy is pressed twice', async () => {
    const { billing } = await openPaywall();
    billing.buy = jest.fn(createPendingPromise);

    await pressButton(BUY_LABEL, 2);

    expect(billing.buy).toHaveBeenCalledTimes(1);
  });

  it('says when Restore finds no purchase', async () => {
    await openPaywall();

    await pressButton('Restore purchase');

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
    const { store } = await renderRefundedApp();

    for (const button of screen.getAllByRole('button', { name: /^Increase/ })) {
      await userEvent.press(button);
    }

    expect(
      Array.from(store.getState().summaries.values(), summary => summary.value),
    ).toEqual(Array(8).fill(1));
  });

  it('a ninth opens the Paywall', async () => {
    await renderRefundedApp();

    await pressButton('New counter');

    expect(await findButton(BUY_LABEL)).toBeOnTheScreen();
  });
});

describe('the ad slot', () => {
  it('opens the Paywall from the bundled banner', async () => {
    await renderApp({
      counters: buildCounters(1),
      adMode: 'release',
    });

    await pressButton('Ad: Fivebar Pro');

    expect(await findButton(BUY_LABEL)).toBeOnTheScreen();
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
