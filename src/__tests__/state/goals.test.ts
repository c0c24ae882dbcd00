import { createCounterStore } from '../../../test/counterStore';
import { editCounter } from '../../state/counters';
import { stepCounter } from '../../state/counting';
import { updateSettings } from '../../state/settings';

const THREE_A_WEEK = { goal: { kind: 'atLeast', amount: 3, period: 'week' } };
const NONE_A_DAY = {
  goal: { kind: 'atMost', amount: 0, period: 'day' },
  createdAt: '2026-03-01T09:00Z',
};
const MARCH_ENTRIES = {
  now: '2026-03-11T12:00Z',
  deltaByDay: { '2026-03-01': 1, '2026-03-02': 1, '2026-03-03': 1 },
};

it('does not break an atLeast streak while the period is open', async () => {
  const deltaByDay = { '2026-12-21': 3, '2026-12-28': 3, '2027-01-04': 1 };

  const { getSummary } = await createCounterStore(THREE_A_WEEK, { deltaByDay });

  expect(getSummary().streak).toEqual({
    current: 2,
    longest: 2,
    period: 'week',
  });
});

it('counts the open period once an atLeast goal is met', async () => {
  const { store, counterId } = await createCounterStore(THREE_A_WEEK, {
    deltaByDay: { '2026-12-28': 3, '2027-01-04': 2 },
  });

  const { summary } = await stepCounter(store, counterId, 'inc');

  expect(summary.streak.current).toBe(2);
});

it('ends an atLeast streak after a period with no events', async () => {
  const { getSummary } = await createCounterStore(THREE_A_WEEK, {
    deltaByDay: { '2026-12-21': 3 },
  });

  expect(getSummary().streak).toMatchObject({ current: 0, longest: 1 });
});

it('counts completed periods within an atMost goal', async () => {
  const { getSummary } = await createCounterStore(NONE_A_DAY, MARCH_ENTRIES);

  expect(getSummary().streak.current).toBe(7);
});

it('ends an atMost streak as soon as the limit is passed', async () => {
  const { store, counterId } = await createCounterStore(
    NONE_A_DAY,
    MARCH_ENTRIES,
  );

  const { summary } = await stepCounter(store, counterId, 'inc');

  expect(summary.streak).toMatchObject({ current: 0, longest: 7 });
});

it('reports the goal only for the step that reaches it', async () => {
  const { store, counterId } = await createCounterStore(THREE_A_WEEK);

  const results = await Promise.all(
    Array.from({ length: 4 }, () => stepCounter(store, counterId, 'inc')),
  );

  expect(results.map(result => result.milestone)).toEqual([
    null,
    null,
    'goal',
    null,
  ]);
});

it('applies a changed goal to the whole history', async () => {
  const deltaByDay = { '2026-12-21': 2, '2026-12-28': 2 };
  const { store, counterId, getSummary } = await createCounterStore(
    THREE_A_WEEK,
    { deltaByDay },
  );
  await stepCounter(store, counterId, 'inc');

  await editCounter(store, counterId, {
    goal: { ...THREE_A_WEEK.goal, amount: 2 },
  });

  expect(getSummary().streak.current).toBe(2);
});

it('regroups the weeks when the first weekday changes', async () => {
  const sundayAndMonday = { '2026-12-27': 2, '2026-12-28': 1 };
  const { store, counterId, getSummary } = await createCounterStore(
    THREE_A_WEEK,
    { deltaByDay: sundayAndMonday },
  );
  await stepCounter(store, counterId, 'inc');

  await updateSettings(store, { language: 'ja' });

  expect(getSummary().streak.current).toBe(1);
});

it('still maintains the daily streak under a goal', async () => {
  const { store, counterId } = await createCounterStore(THREE_A_WEEK, {
    deltaByDay: { '2027-01-07': 1 },
  });

  const { summary } = await stepCounter(store, counterId, 'inc');

  expect(summary.counter.currentStreak).toBe(2);
});

it('counts no periods before the creation day after an edit on a clock set into the past', async () => {
  const { store, counterId, clock, reloadAt, getSummary } =
    await createCounterStore(NONE_A_DAY);
  clock.setTime('2020-01-01T12:00Z');
  await editCounter(store, counterId, { name: 'Cigarettes' });

  await reloadAt('2026-03-11T12:00Z');

  expect(getSummary().streak.current).toBe(10);
});

it('keeps a goal streak after a flight west', async () => {
  const { incrementAt, reloadAt, getSummary } = await createCounterStore({
    goal: { kind: 'atLeast', amount: 1, period: 'day' },
  });
  await incrementAt('2027-01-08T12:00Z', '2027-01-09T08:00Z');

  await reloadAt('2027-01-08T20:00Z');

  expect(getSummary().streak).toMatchObject({ current: 2, longest: 2 });
});
