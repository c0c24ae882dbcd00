import { createCounterStore } from '../../../test/counterStore';
import { buildEntry } from '../../../test/factories';
import { addDays } from '../../domain/localDay';
import { editCounter } from '../../state/counters';
import { setCounterValue, stepCounter } from '../../state/counting';
import { addEntry, deleteEntry, undoLastEntry } from '../../state/historyEdits';

describe('undoLastEntry', () => {
  it('restores the current and the longest streak', async () => {
    const deltaByDay = { '2027-01-05': 1, '2027-01-06': 1, '2027-01-07': 1 };
    const { store, counterId } = await createCounterStore({}, { deltaByDay });
    await stepCounter(store, counterId, 'inc');

    const summary = await undoLastEntry(store, counterId);

    expect(summary.streak).toMatchObject({ current: 3, longest: 3 });
  });

  it('returns to the initial value, not to an edited start value', async () => {
    const { store, counterId } = await createCounterStore();
    await stepCounter(store, counterId, 'inc');
    await editCounter(store, counterId, { startValue: 100 });

    expect((await undoLastEntry(store, counterId)).value).toBe(0);
  });

  it('follows the order of recording, not of the entries’ dates', async () => {
    const { store, counterId } = await createCounterStore();
    await stepCounter(store, counterId, 'inc');
    await addEntry(store, counterId, buildEntry(5, '2027-01-02T10:00Z'));

    expect((await undoLastEntry(store, counterId)).value).toBe(1);
  });

  it('does not reach an event recorded yesterday', async () => {
    const { store, counterId, clock } = await createCounterStore();
    await stepCounter(store, counterId, 'inc');
    clock.advanceDays(1);

    await expect(undoLastEntry(store, counterId)).rejects.toMatchObject({
      reason: 'nothingToUndo',
    });
  });
});

describe('addEntry', () => {
  it('joins the streaks on both sides of the added day', async () => {
    const { store, counterId } = await createCounterStore(
      {},
      { deltaByDay: { '2027-01-06': 1, '2027-01-08': 1 } },
    );

    const summary = await addEntry(
      store,
      counterId,
      buildEntry(1, '2027-01-07T10:00Z'),
    );

    expect(summary.streak.current).toBe(3);
  });

  it('recomputes the delta of a later set', async () => {
    const { store, counterId, readEvents } = await createCounterStore();
    await setCounterValue(store, counterId, 10);

    await addEntry(store, counterId, buildEntry(3, '2027-01-07T10:00Z'));

    expect((await readEvents()).at(-1)).toMatchObject({
      kind: 'set',
      delta: 7,
      valueAfter: 10,
    });
  });

  it('rejects a future time', async () => {
    const { store, counterId } = await createCounterStore();

    const result = addEntry(
      store,
      counterId,
      buildEntry(1, '2027-01-08T12:01Z'),
    );

    await expect(result).rejects.toMatchObject({ reason: 'futureEntry' });
  });

  it('rolls back an entry that would put the value above max', async () => {
    const { store, counterId, readEvents } = await createCounterStore(
      { max: 10 },
      { deltaByDay: { '2027-01-08': 9 } },
    );
    const expected = await readEvents();

    const result = addEntry(
      store,
      counterId,
      buildEntry(2, '2027-01-07T10:00Z'),
    );

    await expect(result).rejects.toMatchObject({ reason: 'aboveMax' });
    expect(await readEvents()).toEqual(expected);
  });
});

describe('deleteEntry', () => {
  it('shifts the values of later events', async () => {
    const { store, readEvents } = await createCounterStore(
      {},
      { deltaByDay: { '2027-01-06': 5, '2027-01-07': 2 } },
    );
    const [firstEvent] = await readEvents();

    await deleteEntry(store, firstEvent);

    expect(await readEvents()).toMatchObject([{ delta: 2, valueAfter: 2 }]);
  });

  it('rejects a deletion that would put the value below min', async () => {
    const deltaByDay = { '2027-01-06': 5, '2027-01-07': -2 };
    const { store, readEvents } = await createCounterStore(
      { min: 0 },
      { deltaByDay },
    );
    const [firstEvent] = await readEvents();

    await expect(deleteEntry(store, firstEvent)).rejects.toMatchObject({
      reason: 'belowMin',
    });
  });

  it('is rejected by a locked counter', async () => {
    const { store, readEvents } = await createCounterStore(
      { locked: true },
      { deltaByDay: { '2027-01-06': 5 } },
    );
    const [firstEvent] = await readEvents();

    await expect(deleteEntry(store, firstEvent)).rejects.toMatchObject({
      reason: 'locked',
    });
  });
});

describe('a replay of several batches', () => {
  const deltaByDay = Object.fromEntries(
    Array.from({ length: 2500 }, (_, index) => [
      addDays('2020-01-01', index),
      -1,
    ]),
  );

  it('reaches the last event', async () => {
    const { store, counterId } = await createCounterStore({}, { deltaByDay });

    const summary = await addEntry(
      store,
      counterId,
      buildEntry(100, '2019-01-01T10:00Z'),
    );

    expect(summary.value).toBe(-2400);
  });

  it('publishes its progress until it ends', async () => {
    const { store, counterId } = await createCounterStore({}, { deltaByDay });
    const fractions = new Set();
    store.subscribe(state => fractions.add(state.historyProgress));

    await addEntry(store, counterId, buildEntry(100, '2019-01-01T10:00Z'));

    expect([...fractions]).toEqual([1000 / 2501, 2000 / 2501, null]);
  });
});
