import { createCounterStore } from '../../../test/counterStore';
import { getDailyNet } from '../../domain/dailyTotal';
import {
  resetCounter,
  setCounterValue,
  stepCounter,
} from '../../state/counting';
import { addEntry, undoLastEntry } from '../../state/historyEdits';
import { loadState } from '../../state/loadState';

describe('stepCounter', () => {
  it('keeps the value across a relaunch', async () => {
    const { store, counterId, relaunch } = await createCounterStore({
      step: 2.5,
    });
    await stepCounter(store, counterId, 'inc');

    const relaunched = await relaunch();

    expect(relaunched.store.getState().summaries.get(counterId).value).toBe(
      2.5,
    );
  });

  it('applies taps in order when they arrive faster than writes complete', async () => {
    const { store, counterId, database, clock, readEvents } =
      await createCounterStore();
    database.writeDelay = 200;

    const pendingTaps = Array.from({ length: 20 }, () => {
      clock.advanceTime(30);
      return stepCounter(store, counterId, 'inc');
    });
    await Promise.all(pendingTaps);

    const values = (await readEvents()).map(event => event.valueAfter);
    expect(values).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
  });

  it('leaves no event behind when the commit fails', async () => {
    const { store, counterId, database, readEvents } =
      await createCounterStore();
    database.failWrite();

    await expect(stepCounter(store, counterId, 'inc')).rejects.toThrow(
      'disk is full',
    );

    expect(await readEvents()).toEqual([]);
  });

  it('counts the taps queued behind a failed write', async () => {
    const { store, counterId, database, getSummary } =
      await createCounterStore();
    database.failWrite(4);

    await Promise.allSettled(
      Array.from({ length: 10 }, () => stepCounter(store, counterId, 'inc')),
    );

    expect(getSummary().value).toBe(9);
  });

  it('dates a queued tap by the time of the press', async () => {
    const { store, counterId, clock, readEvents } = await createCounterStore(
      {},
      { now: '2027-01-08T23:59:59Z' },
    );

    const pendingTap = stepCounter(store, counterId, 'inc');
    clock.setTime('2027-01-09T00:00:01Z');
    await pendingTap;

    expect(await readEvents()).toMatchObject([{ localDay: '2027-01-08' }]);
  });

  it('keeps the order of taps when the clock moves back', async () => {
    const { incrementAt, readEvents } = await createCounterStore();

    await incrementAt('2027-01-08T12:00Z', '2027-01-08T11:00Z');

    expect(await readEvents()).toMatchObject([
      { valueAfter: 1 },
      { valueAfter: 2 },
    ]);
  });

  it('ignores a repeated idempotencyKey, even after an undo', async () => {
    const { store, counterId, getSummary } = await createCounterStore();
    await stepCounter(store, counterId, 'inc', 'key');
    await undoLastEntry(store, counterId);

    await stepCounter(store, counterId, 'inc', 'key');

    expect(getSummary().value).toBe(0);
  });

  it('reports the step that reaches max as a limit', async () => {
    const { store, counterId } = await createCounterStore({
      value: 9,
      max: 10,
    });

    expect((await stepCounter(store, counterId, 'inc')).milestone).toBe(
      'limit',
    );
  });

  it('reads no events', async () => {
    const { store, counterId, database } = await createCounterStore(
      {},
      { deltaByDay: { '2027-01-07': 1 } },
    );

    await stepCounter(store, counterId, 'inc');

    expect(database.statements.join()).not.toMatch(/FROM count_events/);
  });
});

it('reads no events to load Home after a tap', async () => {
  const { store, counterId, database } = await createCounterStore(
    {},
    { deltaByDay: { '2027-01-07': 1 } },
  );
  await stepCounter(store, counterId, 'inc');

  await loadState(store);

  expect(database.statements.join()).not.toMatch(/FROM count_events/);
});

describe('setCounterValue', () => {
  it('makes the day active even if the value is unchanged', async () => {
    const { store, counterId } = await createCounterStore({ value: 70 });

    const summary = await setCounterValue(store, counterId, 70);

    expect(summary).toMatchObject({ todayNet: 0, streak: { current: 1 } });
  });

  it('rejects a value outside the bounds', async () => {
    const { store, counterId } = await createCounterStore({ max: 10 });

    await expect(setCounterValue(store, counterId, 11)).rejects.toMatchObject({
      reason: 'aboveMax',
      bound: 10,
    });
  });
});

describe('resetCounter', () => {
  it('logs delta 0 with the start value', async () => {
    const { store, counterId, readEvents } = await createCounterStore({
      value: 8,
      startValue: 2,
    });

    await resetCounter(store, counterId);

    expect(await readEvents()).toMatchObject([
      { kind: 'reset', delta: 0, valueAfter: 2 },
    ]);
  });

  it('leaves the daily net unchanged', async () => {
    const { store, counterId, readTotals } = await createCounterStore(
      {},
      { deltaByDay: { '2027-01-08': 8 } },
    );

    await resetCounter(store, counterId);

    expect((await readTotals()).map(getDailyNet)).toEqual([8]);
  });

  it('logs nothing at the start value', async () => {
    const { store, counterId, readEvents } = await createCounterStore();

    await resetCounter(store, counterId);

    expect(await readEvents()).toEqual([]);
  });
});

it.each([
  ['a step', (store, counterId) => stepCounter(store, counterId, 'inc')],
  ['a set', (store, counterId) => setCounterValue(store, counterId, 1)],
  ['a reset', resetCounter],
  ['an undo', undoLastEntry],
  [
    'an added entry',
    (store, counterId) =>
      addEntry(store, counterId, { amount: 1, timestamp: null }),
  ],
])('a locked counter rejects %s', async (_name, runAction) => {
  const { store, counterId } = await createCounterStore({
    locked: true,
    value: 5,
  });

  await expect(runAction(store, counterId)).rejects.toMatchObject({
    reason: 'locked',
  });
});
