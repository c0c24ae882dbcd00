import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderDetail } from '../../../test/counterApp';
import { getButton, pressButton } from '../../../test/interactions';

const SURFACE_TARGET = 1;
const OTHER_TARGET = 2;
const FOOTER_TOP = 700;

async function renderFullScreen(
  ...parameters: Parameters<typeof renderDetail>
) {
  const app = await renderDetail(...parameters);
  await pressButton('Full screen');
  return app;
}

/** Lifts one finger at `pageY` while other fingers stay on `remainingTargets`. */
async function liftFinger(pageY: number, remainingTargets: number[]) {
  await fireEvent(getButton('Increase Water'), 'touchEnd', {
    nativeEvent: {
      changedTouches: [{ target: SURFACE_TARGET, pageY }],
      touches: remainingTargets.map(target => ({ target, pageY: 0 })),
    },
  });
}

it('counts each tap with a haptic tick', async () => {
  const { haptics } = await renderFullScreen();

  await pressButton('Increase Water', 2);

  expect(screen.getByLabelText('2 glasses')).toBeOnTheScreen();
  expect(haptics.playedPatterns).toEqual(['tick', 'tick']);
});

it.each(['Decrease Water', 'Undo'])('reverts a tap on "%s"', async name => {
  await renderFullScreen();
  await pressButton('Increase Water', 3);

  await pressButton(name);

  expect(screen.getByLabelText('2 glasses')).toBeOnTheScreen();
});

it('plays different haptics for reaching the maximum and for tapping past it', async () => {
  const { haptics } = await renderFullScreen({ value: 9, max: 10 });

  await pressButton('Increase Water', 2);

  expect(haptics.playedPatterns).toEqual(['tick', 'limit', 'rejection']);
});

it('rejects taps until the counter is unlocked', async () => {
  await renderFullScreen({ value: 3, locked: true });
  await pressButton('Increase Water');

  await pressButton('Unlock');
  await pressButton('Increase Water');

  expect(screen.getByLabelText('4 glasses')).toBeOnTheScreen();
});

describe('a lifted finger', () => {
  it('counts while another finger stays on the surface', async () => {
    await renderFullScreen({ value: 3 });

    await liftFinger(300, [SURFACE_TARGET]);

    expect(await screen.findByLabelText('4 glasses')).toBeOnTheScreen();
  });

  it('is not counted twice when it also ends the press', async () => {
    await renderFullScreen({ value: 3 });

    await liftFinger(300, [OTHER_TARGET]);
    await pressButton('Increase Water');

    expect(screen.getByLabelText('4 glasses')).toBeOnTheScreen();
  });

  it('does not count over the footer', async () => {
    const { haptics } = await renderFullScreen();
    const footer = getButton('Undo').parent!.parent!;
    await fireEvent(footer, 'layout', {
      nativeEvent: { layout: { y: FOOTER_TOP } },
    });

    await liftFinger(FOOTER_TOP + 10, [SURFACE_TARGET]);

    expect(haptics.playedPatterns).toEqual([]);
  });
});

describe('the display', () => {
  it('stays awake until the screen closes', async () => {
    const { device } = await renderFullScreen();
    expect(device.isKeepAwakeEnabled).toBe(true);

    await pressButton('Close');

    expect(device.isKeepAwakeEnabled).toBe(false);
  });

  it('may sleep while a notification has opened another screen on top', async () => {
    const { device, store, counterId } = await renderFullScreen();

    await act(() => store.setState({ openedCounterId: counterId }));

    expect(device.isKeepAwakeEnabled).toBe(false);
  });
});
