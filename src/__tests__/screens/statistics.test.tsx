import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderDetail } from '../../../test/counterApp';
import { buildDailyDeltas } from '../../../test/historyPages';
import {
  advanceTimers,
  findButton,
  getButton,
  pressButton,
  runAccessibilityAction,
  selectOption,
} from '../../../test/interactions';
import { deleteCounter } from '../../state/counters';
import {
  resetCounter,
  setCounterValue,
  stepCounter,
} from '../../state/counting';
import { HISTORY_PAGE_SIZE } from '../../state/statistics';

// Today is Friday 2027-01-08. Seeded events are at 10:00, and new ones at 12:00.

const TWO_DAYS = { '2027-01-07': 8, '2027-01-08': 3 };
const TODAY_ENTRY = '10:00, +3, value 11';

function openDetail({ counter = {}, ...options } = {}) {
  return renderDetail(
    { suffix: '', ...counter },
    { isPro: true, deltaByDay: TWO_DAYS, ...options },
  );
}

async function openStatistics(options = {}) {
  const app = await openDetail(options);
  await pressButton('Statistics');
  return app;
}

async function selectTab(name) {
  await fireEvent.press(screen.getByRole('tab', { name }));
}

/** Applies a screen reader's adjust gestures to a chart, and returns the chart. */
async function adjustChart(name, ...actionNames) {
  for (const actionName of actionNames) {
    await runAccessibilityAction(
      await screen.findByRole('adjustable', { name }),
      actionName,
    );
  }
  return screen.getByRole('adjustable', { name });
}

/** Shows three pages' worth of all-time history. `database.statements` starts at the tab's selection. */
async function openLongHistory() {
  const app = await openStatistics({
    deltaByDay: buildDailyDeltas(3 * HISTORY_PAGE_SIZE),
  });
  app.database.statements.length = 0;
  await selectTab('All time');
  await screen.findByText('History');
  return app;
}

function countHistoryReads({ database }) {
  return database.statements.filter(sql =>
    /FROM count_events.*local_day >=/s.test(sql),
  ).length;
}

describe('access', () => {
  it('shows the net of this week on Detail', async () => {
    await openDetail({ deltaByDay: { '2027-01-01': 5, ...TWO_DAYS } });

    expect(await screen.findByText('11 this week')).toBeOnTheScreen();
  });

  it('opens the Paywall from the locked preview', async () => {
    await openStatistics({ isPro: false });

    expect(await screen.findByText('Unlimited counters')).toBeOnTheScreen();
  });

  it('locks when Pro is refunded while it is open', async () => {
    const { billing } = await openStatistics();

    await act(() => billing.refundPurchase());

    expect(
      await screen.findByText('Statistics are part of Pro'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Net change')).not.toBeOnTheScreen();
  });
});

describe('figures', () => {
  it('shows both averages of a counter younger than the period', async () => {
    await openStatistics({
      counter: { createdAt: '2027-01-05T09:00:00.000Z' },
      deltaByDay: { '2027-01-06': 39 },
    });

    await selectTab('7 days');

    expect(
      await screen.findByLabelText(
        'Daily average, 5.57, 9.75 since you started',
      ),
    ).toBeOnTheScreen();
  });

  it('compares the period with the previous one', async () => {
    await openStatistics({
      deltaByDay: { '2026-12-01': -10, '2027-01-08': -5 },
    });

    expect(
      await screen.findByLabelText('Trend, +50%, vs previous 30 days'),
    ).toBeOnTheScreen();
  });

  it('shows a dash as the trend of all time', async () => {
    await openStatistics();

    await selectTab('All time');

    expect(
      await screen.findByLabelText('Trend, —, No earlier period'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['atLeast', 'Best day'],
    ['atMost', 'Highest day'],
  ])('with an %s goal calls the highest net "%s"', async (kind, label) => {
    await openStatistics({
      counter: { goal: { kind, amount: 2, period: 'day' } },
    });

    expect(
      await screen.findByLabelText(`${label}, 8, Yesterday`),
    ).toBeOnTheScreen();
  });

  it('refreshes when the counter changes', async () => {
    const { store, counterId } = await openStatistics();

    await act(() => stepCounter(store, counterId, 'dec'));

    expect(await screen.findByLabelText('Removed, −1')).toBeOnTheScreen();
  });

  it('says so when the period has no activity', async () => {
    await openStatistics({ deltaByDay: { '2026-03-01': 4 } });

    expect(
      await screen.findByText('No activity in this period.'),
    ).toBeOnTheScreen();
  });

  it('leads from an empty period to all time', async () => {
    await openStatistics({ deltaByDay: { '2026-03-01': 4 } });

    await pressButton('Show all time');

    expect(await screen.findByLabelText('Added, +4')).toBeOnTheScreen();
  });

  it('loads again on Retry after a failed read', async () => {
    const { database } = await openDetail();
    database.failStatement(/json_group_array/);
    await pressButton('Statistics');

    await pressButton('Retry');

    expect(await screen.findByLabelText('Added, +11')).toBeOnTheScreen();
  });
});

describe('charts', () => {
  it('summarises the bar chart for a screen reader', async () => {
    await openStatistics({ counter: { suffix: 'km' } });

    expect(
      await screen.findByRole('adjustable', { name: /^Bar chart/ }),
    ).toHaveAccessibleName(
      'Bar chart of the net change per day, 10 Dec – 8 Jan. Lowest 0 km, highest +8 km.',
    );
  });

  it.each([
    [/^Bar chart/, 'Yesterday, +8'],
    [/^Line chart/, 'Yesterday, 8'],
    [/^Calendar/, 'Yesterday, +8'],
  ])('lets a screen reader step back from today in %s', async (name, text) => {
    await openStatistics();

    const chart = await adjustChart(name, 'decrement', 'decrement');

    expect(chart).toHaveAccessibilityValue({ text });
  });

  it('sums the bars by month on the Month switch', async () => {
    await openStatistics();
    await selectTab('12 months');

    await selectOption('Month');

    expect(
      await adjustChart(/per month/, 'decrement'),
    ).toHaveAccessibilityValue({ text: 'January 2027, +11' });
  });

  it('draws no weekly goal over daily bars', async () => {
    await openStatistics({
      counter: { goal: { kind: 'atLeast', amount: 3, period: 'week' } },
    });

    await screen.findByText('Net change');

    expect(screen.queryByText(/^Goal:/)).not.toBeOnTheScreen();
  });

  it('draws a weekly goal over weekly bars', async () => {
    await openStatistics({
      counter: { goal: { kind: 'atLeast', amount: 3, period: 'week' } },
    });

    await selectOption('Week');

    expect(screen.getByText('Goal: 3 a week')).toBeOnTheScreen();
  });

  it('pages the calendar back by 12 months', async () => {
    await openStatistics({ deltaByDay: { '2024-05-01': 1, ...TWO_DAYS } });
    await selectTab('All time');

    await pressButton('Earlier months');

    expect(screen.getByText('Feb 2025 – Jan 2026')).toBeOnTheScreen();
  });

  it('lists the weekdays from the first of the locale', async () => {
    await openStatistics({ device: { localeTags: ['en-US'] } });

    expect(
      await screen.findByRole('img', { name: /by weekday/ }),
    ).toHaveAccessibleName(
      'Average net change by weekday: Sunday 0, Monday 0, Tuesday 0, Wednesday 0, Thursday 8, Friday 1.5, Saturday 0.',
    );
  });
});

describe('history', () => {
  it('groups entries under their day and its net', async () => {
    const { store, counterId } = await openStatistics();

    await act(() => stepCounter(store, counterId, 'inc'));

    expect(
      await screen.findByRole('heading', { name: /^Today/ }),
    ).toHaveTextContent('Today+4');
  });

  it('shows the time of the zone where an entry was recorded', async () => {
    const { store, counterId, clock } = await openDetail({
      timeZone: 'Asia/Tokyo',
    });
    await act(() => stepCounter(store, counterId, 'inc'));
    clock.setTimeZone('America/Los_Angeles');

    await pressButton('Statistics');

    expect(await findButton('21:00, +1, value 12')).toBeOnTheScreen();
  });

  it('labels a set', async () => {
    const { store, counterId } = await openStatistics();

    await act(() => setCounterValue(store, counterId, 20));

    expect(
      await findButton('12:00, Value set, +9, value 20'),
    ).toBeOnTheScreen();
  });

  it('labels a reset', async () => {
    const { store, counterId } = await openStatistics();

    await act(() => resetCounter(store, counterId));

    expect(await findButton('12:00, Reset, value 0')).toBeOnTheScreen();
  });

  it('shows an automatic reset as text that cannot be deleted', async () => {
    const { store, counterId } = await openStatistics({
      counter: { autoResetPeriod: 'day' },
      deltaByDay: {},
    });

    await act(() => stepCounter(store, counterId, 'inc'));

    expect(
      await screen.findByLabelText('Started over, value 0'),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Started over/ }),
    ).not.toBeOnTheScreen();
  });

  it('reads one page until the list scrolls', async () => {
    const app = await openLongHistory();

    expect(countHistoryReads(app)).toBe(1);
  });

  it('reads one more page at the end of the list', async () => {
    const app = await openLongHistory();

    await fireEvent(screen.getByText('History'), 'endReached');

    expect(countHistoryReads(app)).toBe(2);
  });

  it('reloads as many pages as it had when the counter changes', async () => {
    const app = await openLongHistory();
    await fireEvent(screen.getByText('History'), 'endReached');
    app.database.statements.length = 0;

    await act(() => stepCounter(app.store, app.counterId, 'inc'));

    expect(countHistoryReads(app)).toBe(2);
  });

  it('loads a page again on Retry after a failed read', async () => {
    const { database } = await openDetail();
    database.failStatement(/FROM count_events/);
    await pressButton('Statistics');

    await pressButton('Retry');

    expect(await findButton(TODAY_ENTRY)).toBeOnTheScreen();
  });
});

describe('deleting an entry', () => {
  it('recomputes later values after confirmation', async () => {
    await openStatistics();
    await pressButton('10:00, +8, value 8');

    await pressButton('Delete');

    expect(await findButton('10:00, +3, value 3')).toBeOnTheScreen();
  });

  it('keeps the entry on Cancel', async () => {
    await openStatistics();
    await pressButton(TODAY_ENTRY);

    await pressButton('Cancel');
    await advanceTimers(1000);

    expect(getButton(TODAY_ENTRY)).toBeOnTheScreen();
  });

  it('is an accessibility action that names the entry', async () => {
    await openStatistics();
    const row = await findButton(TODAY_ENTRY);

    await runAccessibilityAction(row, 'delete');

    expect(await screen.findByText(/^Today, 10:00, \+3\s/)).toBeOnTheScreen();
  });

  it('is refused without a question when the counter is locked', async () => {
    await openStatistics({ counter: { locked: true } });

    await pressButton(TODAY_ENTRY);

    expect(await screen.findByText('Locked')).toBeOnTheScreen();
    expect(screen.queryByText('Delete this entry?')).not.toBeOnTheScreen();
  });
});

it('closes when its counter is deleted', async () => {
  const { store, counterId } = await openStatistics();

  await act(() => deleteCounter(store, counterId));

  expect(await screen.findByText('No counters yet')).toBeOnTheScreen();
});
