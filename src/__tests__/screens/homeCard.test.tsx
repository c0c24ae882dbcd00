import { screen, userEvent, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderCounterApp } from '../../../test/counterApp';
import { buildCounter } from '../../../test/factories';
import {
  advanceTimers,
  getButton,
  pressButton,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const WRITE_FAILED =
  'Couldn’t save. Check your phone’s free space and try again.';

function getAnnouncements() {
  return jest
    .mocked(AccessibilityInfo)
    .announceForAccessibility.mock.calls.flat();
}

beforeEach(() => {
  jest.mocked(AccessibilityInfo).announceForAccessibility.mockClear();
});

describe('counting on a card', () => {
  it('subtracts the step on −', async () => {
    await renderCounterApp({ value: 1, step: 2.5 });

    await pressButton('Decrease Water');

    expect(await screen.findByLabelText('−1.5 glasses')).toBeOnTheScreen();
  });

  it('plays a haptic tick for a tap', async () => {
    const { haptics } = await renderCounterApp();

    await pressButton('Increase Water');

    expect(haptics.playedPatterns).toEqual(['tick']);
  });

  it('announces the new value', async () => {
    await renderCounterApp({ value: 2 });

    await pressButton('Increase Water');

    expect(getAnnouncements()).toEqual(['3 glasses']);
  });

  it('counts a long press on + as one tap', async () => {
    await renderCounterApp({ value: 2 });

    await userEvent.longPress(getButton('Increase Water'), { duration: 1500 });

    expect(await screen.findByLabelText('3 glasses')).toBeOnTheScreen();
  });

  it('counts every tap when the taps are faster than the writes', async () => {
    const { database } = await renderCounterApp();
    database.writeDelay = 200;

    await pressButton('Increase Water', 20);

    expect(await screen.findByLabelText('20 glasses')).toBeOnTheScreen();
  });

  it('shows 9 and one error toast when write 4 of 10 fails', async () => {
    const { database } = await renderCounterApp();
    database.failWrite(4);

    await pressButton('Increase Water', 10);

    expect(await screen.findByLabelText('9 glasses')).toBeOnTheScreen();
    expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
    expect(
      getAnnouncements().filter(text => text === WRITE_FAILED),
    ).toHaveLength(1);
  });
});

describe('the caption', () => {
  it.each([
    ['Not counted yet', {}],
    ['+40 today', { '2027-01-07': 5, '2027-01-08': 40 }],
    ['−3 today', { '2027-01-08': -3 }],
    ['Last counted yesterday', { '2027-01-07': 1 }],
    ['Last counted 2 Jan', { '2027-01-02': -1 }],
    ['Last counted 2 Jan 2026', { '2026-01-02': 1 }],
  ])('is "%s" after the history %j', async (expectedCaption, deltaByDay) => {
    await renderCounterApp({}, { deltaByDay });

    expect(
      within(getButton('Water')).getByText(expectedCaption),
    ).toBeOnTheScreen();
  });

  it('shows the net of the goal’s period', async () => {
    await renderCounterApp(
      { goal: { kind: 'atLeast', amount: 3, period: 'week' } },
      { deltaByDay: { '2027-01-01': 5, '2027-01-04': 1, '2027-01-06': 1 } },
    );

    expect(screen.getByText('2 of 3 this week')).toBeOnTheScreen();
  });

  it('marks a goal as reached at the tap that reaches it', async () => {
    await renderCounterApp(
      { goal: { kind: 'atLeast', amount: 8, period: 'day' } },
      { deltaByDay: { '2027-01-08': 7 } },
    );

    await pressButton('Increase Water');

    expect(getButton('Water')).toHaveAccessibilityValue({
      text: /8 of 8 today, Goal reached$/,
    });
  });

  it('marks a limit as exceeded at the tap that passes it', async () => {
    await renderCounterApp(
      { goal: { kind: 'atMost', amount: 2, period: 'day' } },
      { deltaByDay: { '2027-01-08': 2 } },
    );

    await pressButton('Increase Water');

    expect(getButton('Water')).toHaveAccessibilityValue({
      text: /3 today, limit 2, Over the limit$/,
    });
  });
});

describe('the card body', () => {
  it('gives a screen reader the value, lock, streak and caption', async () => {
    await renderCounterApp(
      { locked: true },
      { deltaByDay: { '2027-01-07': 4, '2027-01-08': 3 } },
    );

    expect(getButton('Water')).toHaveAccessibilityValue({
      text: '7 glasses, Locked, 2-day streak, +3 today',
    });
  });

  it('drops a lapsed streak at the day boundary, with no restart', async () => {
    const counter = buildCounter({
      lastActiveDate: '2027-05-19',
      currentStreak: 5,
      longestStreak: 5,
    });
    const { clock } = await renderApp({
      counters: [counter],
      now: '2027-05-20T23:59Z',
    });
    expect(within(getButton('Water')).getByText('5')).toBeOnTheScreen();

    clock.setTime('2027-05-21T00:00Z');
    await advanceTimers(60_000);

    expect(within(getButton('Water')).queryByText('5')).not.toBeOnTheScreen();
  });
});
