import { createCounterStore } from '../../../test/counterStore';
import {
  buildCounter,
  buildCounterFields,
  buildCounters,
  buildReminder,
} from '../../../test/factories';
import { createTestStore } from '../../../test/testStore';
import { archiveCounter, restoreCounter } from '../../state/archive';
import {
  createCounter,
  deleteCounter,
  editCounter,
} from '../../state/counters';
import { stepCounter } from '../../state/counting';

it('lets only one of two concurrent creations take the last free counter', async () => {
  const { store } = await createTestStore({ counters: buildCounters(4) });

  await Promise.allSettled([
    createCounter(store, buildCounterFields()),
    createCounter(store, buildCounterFields()),
  ]);

  expect(store.getState().summaries.size).toBe(5);
});

it('does not count archived counters towards the free limit', async () => {
  const { store } = await createTestStore({
    counters: [...buildCounters(4), buildCounter({ archived: true })],
  });

  await createCounter(store, buildCounterFields());

  expect(store.getState().summaries.size).toBe(6);
});

it('rejects restoring at the free limit', async () => {
  const archivedCounter = buildCounter({ archived: true });
  const { store } = await createTestStore({
    counters: [...buildCounters(5), archivedCounter],
  });

  await expect(restoreCounter(store, archivedCounter.id)).rejects.toMatchObject(
    { reason: 'counterLimit' },
  );
});

it('rejects archiving without Pro', async () => {
  const { store, counterId } = await createCounterStore();

  await expect(archiveCounter(store, counterId)).rejects.toMatchObject({
    reason: 'proRequired',
  });
});

it('keeps the value when the start value is edited', async () => {
  const { store, counterId, getSummary } = await createCounterStore({
    value: 5,
  });

  await editCounter(store, counterId, { startValue: 100 });

  expect(getSummary().value).toBe(5);
});

it('rejects a max that a concurrent tap has passed', async () => {
  const { store, counterId } = await createCounterStore({ value: 5 });

  void stepCounter(store, counterId, 'inc');

  await expect(editCounter(store, counterId, { max: 5 })).rejects.toMatchObject(
    { reason: 'aboveMax' },
  );
});

it('advances updatedAt on an edit', async () => {
  const { store, counterId, getSummary } = await createCounterStore();

  await editCounter(store, counterId, { name: 'Tea' });

  expect(getSummary().counter.updatedAt).toBe('2027-01-08T12:00:00.000Z');
});

it('keeps updatedAt on a tap', async () => {
  const { store, counterId, getSummary } = await createCounterStore();
  const expected = getSummary().counter.updatedAt;

  await stepCounter(store, counterId, 'inc');

  expect(getSummary().counter.updatedAt).toBe(expected);
});

it.each(['count_events', 'daily_totals', 'reminders'])(
  'deletes the %s of a deleted counter',
  async table => {
    const { store, counterId, database } = await createCounterStore(
      { id: 'water' },
      {
        deltaByDay: { '2027-01-07': 1 },
        reminders: [buildReminder({ counterId: 'water' })],
      },
    );

    await deleteCounter(store, counterId);

    expect(await database.execute(`SELECT * FROM ${table}`)).toEqual([]);
  },
);
