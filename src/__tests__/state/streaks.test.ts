import { createCounterStore } from '../../../test/counterStore';
import { stepCounter } from '../../state/counting';
import { loadState } from '../../state/loadState';

const FIVE_DAYS = {
  '2027-01-04': 1,
  '2027-01-05': 1,
  '2027-01-06': 1,
  '2027-01-07': 1,
  '2027-01-08': 1,
};

it('does not count a dec as activity', async () => {
  const { store, counterId, getSummary } = await createCounterStore();

  await stepCounter(store, counterId, 'dec');

  expect(getSummary().streak.current).toBe(0);
});

it('keeps the day of an event after a change of time zone', async () => {
  const { store, clock, incrementAt, readTotals } = await createCounterStore(
    {},
    { timeZone: 'Asia/Tokyo' },
  );
  await incrementAt('2027-01-09T08:00+09:00');

  clock.setTimeZone('America/Los_Angeles');
  await loadState(store);

  expect(await readTotals()).toMatchObject([{ localDay: '2027-01-09' }]);
});

it('treats a 25-hour day as one day', async () => {
  const { incrementAt, readTotals } = await createCounterStore(
    {},
    { timeZone: 'America/New_York' },
  );

  await incrementAt('2026-11-01T04:10Z', '2026-11-02T04:50Z');

  expect(await readTotals()).toMatchObject([
    { localDay: '2026-11-01', userEventCount: 2 },
  ]);
});

it('keeps the streak after a flight west', async () => {
  const { incrementAt, getSummary } = await createCounterStore({
    currentStreak: 10,
    longestStreak: 10,
    lastActiveDate: '2027-01-10',
  });

  await incrementAt('2027-01-08T23:30Z');

  expect(getSummary().streak).toMatchObject({ current: 10, longest: 10 });
});

it('restores the streak when a wrong clock is corrected', async () => {
  const { incrementAt, reloadAt, getSummary } = await createCounterStore(
    {},
    { deltaByDay: FIVE_DAYS },
  );
  await incrementAt('2030-01-01T12:00Z');

  await reloadAt('2027-01-09T12:00Z');

  expect(getSummary().streak.current).toBe(5);
});

it('continues the streak after a tap misdated into the future', async () => {
  const { incrementAt, getSummary } = await createCounterStore(
    {},
    { deltaByDay: FIVE_DAYS },
  );

  await incrementAt('2030-01-01T12:00Z', '2027-01-09T12:00Z');

  expect(getSummary().streak.current).toBe(6);
});

it('continues the streak after a tap misdated into the past', async () => {
  const { incrementAt, getSummary } = await createCounterStore(
    {},
    { deltaByDay: FIVE_DAYS },
  );

  await incrementAt('2020-01-01T12:00Z', '2027-01-09T12:00Z');

  expect(getSummary().streak.current).toBe(6);
});

it('restores the streak when a clock set into the past is corrected', async () => {
  const { incrementAt, reloadAt, getSummary } = await createCounterStore(
    {},
    { deltaByDay: FIVE_DAYS },
  );
  await incrementAt('2020-01-01T12:00Z');

  await reloadAt('2027-01-09T12:00Z');

  expect(getSummary().streak.current).toBe(5);
});
