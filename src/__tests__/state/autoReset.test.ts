import { createCounterStore } from '../../../test/counterStore';
import { editCounter } from '../../state/counters';
import { stepCounter } from '../../state/counting';
import { addEntry, undoLastEntry } from '../../state/historyEdits';

const DAILY = { autoResetPeriod: 'day' };
const YESTERDAY = { deltaByDay: { '2027-01-07': 8 } };

it('shows the start value in a new period', async () => {
  const { getSummary } = await createCounterStore(
    { ...DAILY, startValue: 2 },
    YESTERDAY,
  );

  expect(getSummary().value).toBe(2);
});

it('logs a reset dated at the start of the period before its first event', async () => {
  const { store, counterId, readEvents } = await createCounterStore(
    DAILY,
    YESTERDAY,
  );

  await stepCounter(store, counterId, 'inc');

  expect((await readEvents()).slice(1)).toMatchObject([
    {
      kind: 'reset',
      origin: 'period',
      timestamp: Date.parse('2027-01-08T00:00Z'),
    },
    { kind: 'inc', valueAfter: 1 },
  ]);
});

it('removes the reset together with the only event of its period', async () => {
  const { store, counterId, readEvents } = await createCounterStore(
    DAILY,
    YESTERDAY,
  );
  const expected = await readEvents();
  await stepCounter(store, counterId, 'inc');

  await undoLastEntry(store, counterId);

  expect(await readEvents()).toEqual(expected);
});

it('shows the stored value again when the setting is turned off', async () => {
  const { store, counterId, getSummary } = await createCounterStore(
    DAILY,
    YESTERDAY,
  );

  await editCounter(store, counterId, { autoResetPeriod: 'none' });

  expect(getSummary().value).toBe(8);
});

it.each([
  ['en-US', 0],
  ['en-GB', 8],
])(
  'on a Sunday in %s, a weekly counter shows %d',
  async (localeTag, expected) => {
    const { getSummary } = await createCounterStore(
      { autoResetPeriod: 'week' },
      {
        ...YESTERDAY,
        now: '2027-01-10T12:00Z',
        device: { localeTags: [localeTag] },
      },
    );

    expect(getSummary().value).toBe(expected);
  },
);

it('does not start over before dayStartHour', async () => {
  const { getSummary } = await createCounterStore(DAILY, {
    ...YESTERDAY,
    now: '2027-01-08T02:59Z',
    settings: { dayStartHour: 3 },
  });

  expect(getSummary().value).toBe(8);
});

it('keeps an entry added to an earlier period out of today’s value', async () => {
  const { store, counterId } = await createCounterStore(DAILY);
  await stepCounter(store, counterId, 'inc');

  const summary = await addEntry(store, counterId, {
    amount: 5,
    timestamp: Date.parse('2027-01-07T10:00Z'),
  });

  expect(summary.value).toBe(1);
});

it('counts an entry added at the exact start of the period', async () => {
  const { store, counterId } = await createCounterStore(DAILY);
  await stepCounter(store, counterId, 'inc');

  const summary = await addEntry(store, counterId, {
    amount: 5,
    timestamp: Date.parse('2027-01-08T00:00Z'),
  });

  expect(summary.value).toBe(6);
});

it('keeps an entry for yesterday out of today’s value after a change of time zone', async () => {
  const { store, counterId, clock, incrementAt } = await createCounterStore(
    DAILY,
    { timeZone: 'Europe/Berlin' },
  );
  await incrementAt('2027-01-08T12:00Z');
  clock.setTimeZone('America/New_York');

  const summary = await addEntry(store, counterId, {
    amount: 5,
    timestamp: Date.parse('2027-01-07T22:00-05:00'),
  });

  expect(summary.value).toBe(1);
});

it('counts a tap when a period starts for the second time', async () => {
  const { incrementAt, getSummary } = await createCounterStore(DAILY);

  await incrementAt(
    '2027-01-09T08:00Z',
    '2027-01-08T20:00Z',
    '2027-01-09T09:00Z',
  );

  expect(getSummary().todayNet).toBe(2);
});

it('starts over after a tap misdated into the future', async () => {
  const { incrementAt, reloadAt, getSummary } = await createCounterStore(DAILY);
  await incrementAt('2030-01-01T12:00Z');

  await reloadAt('2027-01-09T12:00Z');

  expect(getSummary().value).toBe(0);
});
