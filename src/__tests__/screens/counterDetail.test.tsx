import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDotNames, renderDetail } from '../../../test/counterApp';
import {
  advanceTimers,
  fillField,
  findButton,
  getButton,
  pressButton,
  pressDialogButton,
} from '../../../test/interactions';
import type { Goal } from '../../domain/goal';

const TODAY = '2027-01-08';
const EIGHT_A_DAY: Goal = { kind: 'atLeast', amount: 8, period: 'day' };
const THREE_DAY_STREAK = { '2027-01-05': 1, '2027-01-06': 1, '2027-01-07': 1 };

async function chooseMenuAction(name: string) {
  await pressButton('More actions');
  await pressDialogButton(name);
}

describe('counting', () => {
  it.each([
    ['Increase Water', '12.5 glasses'],
    ['Decrease Water', '7.5 glasses'],
  ])('applies one step on "%s"', async (buttonName, expectedValue) => {
    await renderDetail({ value: 10, step: 2.5 });

    await pressButton(buttonName);

    expect(screen.getByLabelText(expectedValue)).toBeOnTheScreen();
  });

  it('says when a tap reaches the goal', async () => {
    await renderDetail({ goal: EIGHT_A_DAY }, { deltaByDay: { [TODAY]: 7 } });
    expect(screen.queryByText('Goal reached')).not.toBeOnTheScreen();

    await pressButton('Increase Water');

    expect(screen.getByText('Goal reached')).toBeOnTheScreen();
    expect(screen.getByText('8 of 8 today')).toBeOnTheScreen();
  });

  it('says when a tap exceeds the limit', async () => {
    await renderDetail({ goal: { kind: 'atMost', amount: 0, period: 'day' } });

    await pressButton('Increase Water');

    expect(screen.getByText('Over the limit')).toBeOnTheScreen();
    expect(getDotNames()[6]).toBe('Today, over the limit');
  });
});

describe('the streak panel', () => {
  it('says that a new counter has no streak yet', async () => {
    await renderDetail();

    expect(screen.getByText('No streak yet')).toBeOnTheScreen();
  });

  it('names the state of each of the last seven days', async () => {
    await renderDetail(
      { createdAt: '2027-01-04T09:00:00.000Z' },
      { deltaByDay: THREE_DAY_STREAK },
    );

    expect(getDotNames()).toEqual([
      'Saturday 2 January, before you started',
      'Sunday 3 January, before you started',
      'Monday 4 January, not counted',
      'Tuesday 5 January, counted',
      'Wednesday 6 January, counted',
      'Thursday 7 January, counted',
      'Today, not counted yet',
    ]);
  });

  it('tracks from the first entry when it precedes the creation day', async () => {
    await renderDetail(
      { createdAt: '2027-01-08T09:00:00.000Z' },
      { deltaByDay: { '2026-12-01': 1 } },
    );

    expect(getDotNames()[0]).toBe('Saturday 2 January, not counted');
  });

  it('shows months for a monthly goal', async () => {
    await renderDetail(
      { goal: { ...EIGHT_A_DAY, period: 'month' } },
      { deltaByDay: { '2026-11-30': 8, '2026-12-01': 7 } },
    );

    expect(getDotNames().slice(4)).toEqual([
      'November, goal met',
      'December, goal missed',
      'January, in progress',
    ]);
    expect(screen.getByText('Longest 1 month')).toBeOnTheScreen();
  });

  it('matches the final value after fast taps with slow writes', async () => {
    const { database } = await renderDetail({ goal: EIGHT_A_DAY });
    database.writeDelay = 200;
    const button = getButton('Increase Water');

    for (let index = 0; index < 8; index++) {
      await fireEvent.press(button);
    }
    await advanceTimers(8 * 200);

    expect(screen.getByLabelText('8 glasses')).toBeOnTheScreen();
    expect(getDotNames()[6]).toBe('Today, goal met');
  });

  it('moves the dots on at the day boundary', async () => {
    const { clock } = await renderDetail(
      {},
      { deltaByDay: { [TODAY]: 1 }, now: '2027-01-08T23:59:59Z' },
    );

    clock.advanceTime(1000);
    await advanceTimers(1000);

    expect(getDotNames().slice(5)).toEqual([
      'Friday 8 January, counted',
      'Today, not counted yet',
    ]);
  });

  it('replaces the dots with Retry after a failed read', async () => {
    const { database, device } = await renderDetail();
    database.failStatement(/SELECT local_day FROM daily_totals/);
    await act(() => device.emitForeground());
    await screen.findByText('Couldn’t load this');

    await pressButton('Retry');

    expect(getDotNames()).toHaveLength(7);
  });
});

describe('Undo', () => {
  it('is disabled when nothing was recorded today', async () => {
    await renderDetail({}, { deltaByDay: THREE_DAY_STREAK });

    expect(getButton('Undo')).toBeDisabled();
  });

  it('removes one entry for each press until none is left', async () => {
    await renderDetail({ value: 5 });
    await pressButton('Increase Water', 2);

    await pressButton('Undo', 2);

    expect(screen.getByLabelText('5 glasses')).toBeOnTheScreen();
    expect(getButton('Undo')).toBeDisabled();
  });

  it('restores the current and the longest streak', async () => {
    await renderDetail({}, { deltaByDay: THREE_DAY_STREAK });
    await pressButton('Increase Water');
    expect(screen.getByText('Longest 4 days')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('3-day streak')).toBeOnTheScreen();
    expect(screen.getByText('Longest 3 days')).toBeOnTheScreen();
  });
});

describe('Set value', () => {
  it('shows the typed value', async () => {
    await renderDetail();
    await pressButton('Set value');

    await fillField('New value', '70,5');
    await pressDialogButton('Save');

    expect(screen.getByLabelText('70.5 glasses')).toBeOnTheScreen();
    expect(screen.queryByLabelText('New value')).not.toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter a number'],
    ['0.125', 'Use at most 2 decimal places'],
    ['11', 'That would go above the maximum of 10'],
    ['-1', 'That would go below the minimum of 0'],
  ])('rejects "%s" beside the field', async (text, expectedError) => {
    await renderDetail({ min: 0, max: 10 });
    await pressButton('Set value');

    await fillField('New value', text);
    await pressButton('Save');

    expect(screen.getByHintText(expectedError)).toHaveDisplayValue(text);
  });

  it('logs one event for a double press on Save', async () => {
    const { database } = await renderDetail();
    await pressButton('Set value');

    await pressButton('Save', 2);

    expect(await database.execute('SELECT kind FROM count_events')).toEqual([
      { kind: 'set' },
    ]);
  });

  it('asks before it discards typed text', async () => {
    await renderDetail();
    await pressButton('Set value');
    await fillField('New value', '70');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the lock', () => {
  it('rejects taps after Lock in the menu', async () => {
    await renderDetail({ value: 3 });
    await chooseMenuAction('Lock');

    await pressButton('Increase Water');

    expect(screen.getByRole('alert', { name: 'Locked' })).toBeOnTheScreen();
    expect(screen.getByLabelText('3 glasses')).toBeOnTheScreen();
  });

  it('counts again after Unlock', async () => {
    await renderDetail({ value: 3, locked: true });
    await pressButton('Unlock');

    await pressButton('Increase Water');

    expect(screen.getByLabelText('4 glasses')).toBeOnTheScreen();
  });

  it('keeps a dot from opening Add entry', async () => {
    await renderDetail({ locked: true });

    await pressButton('Tuesday 5 January, not counted');

    expect(screen.getByRole('alert', { name: 'Locked' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen();
  });

  it('disables the reset', async () => {
    await renderDetail({ locked: true });

    await pressButton('More actions');

    expect(await findButton('Reset to start value')).toBeDisabled();
  });
});

describe('the menu', () => {
  it.each([
    ['Reset', '2 glasses'],
    ['Cancel', '9 glasses'],
  ])(
    'answers "%s" in the reset question with %s',
    async (answer, expectedValue) => {
      await renderDetail({ startValue: 2, value: 9 });
      await chooseMenuAction('Reset to start value');

      await pressDialogButton(answer);

      expect(screen.getByLabelText(expectedValue)).toBeOnTheScreen();
    },
  );

  it('archives the counter of a Pro user and returns to Home', async () => {
    const { store, counterId } = await renderDetail({}, { isPro: true });

    await chooseMenuAction('Archive');

    expect(await screen.findByText('Counters')).toBeOnTheScreen();
    expect(store.getState().summaries.get(counterId)?.counter.archived).toBe(
      true,
    );
  });

  it('opens the Paywall when a free user archives', async () => {
    await renderDetail();

    await chooseMenuAction('Archive');

    expect(await findButton('Restore purchase')).toBeOnTheScreen();
  });

  it('deletes the counter after confirmation and returns to Home', async () => {
    await renderDetail();
    await chooseMenuAction('Delete');

    await pressDialogButton('Delete');

    expect(await screen.findByText('No counters yet')).toBeOnTheScreen();
  });
});
