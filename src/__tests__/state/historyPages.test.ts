import { createCounterStore } from '../../../test/counterStore';
import { buildCounter, buildEvent } from '../../../test/factories';
import {
  buildDailyDeltas,
  loadAllHistoryPages,
} from '../../../test/historyPages';
import { createTestStore } from '../../../test/testStore';
import { HISTORY_PAGE_SIZE, loadHistoryPage } from '../../state/statistics';

const FIRST_DAY = '2020-01-01';

function createStoreWithEvents(eventCount) {
  return createCounterStore(
    {},
    { isPro: true, deltaByDay: buildDailyDeltas(eventCount) },
  );
}

describe('loadHistoryPage', () => {
  it('lists the newest event first', async () => {
    const { store, counterId } = await createStoreWithEvents(3);

    const { events } = await loadHistoryPage(store, counterId, FIRST_DAY);

    expect(events.map(event => event.valueAfter)).toEqual([3, 2, 1]);
  });

  it('reads one page and one look-ahead row from the database', async () => {
    const { store, counterId, database } = await createStoreWithEvents(
      3 * HISTORY_PAGE_SIZE,
    );
    const execute = jest.spyOn(database, 'execute');

    const { events } = await loadHistoryPage(store, counterId, FIRST_DAY);

    const rows = await Promise.all(
      execute.mock.results.map(result => result.value),
    );
    expect(events).toHaveLength(HISTORY_PAGE_SIZE);
    expect(rows.flat()).toHaveLength(HISTORY_PAGE_SIZE + 1);
  });

  it('searches a bounded index range and sorts nothing', async () => {
    const { store, counterId, database } = await createStoreWithEvents(1);
    await loadHistoryPage(store, counterId, FIRST_DAY);

    const plan = await database.execute(
      `EXPLAIN QUERY PLAN ${database.statements.at(-1)}`,
    );

    expect(plan.map(step => step.detail)).toEqual([
      expect.stringContaining(
        '(counter_id=? AND sort_key>? AND (sort_key,id)<(?,?))',
      ),
    ]);
  });

  it('reports no further page when the events fill exactly one', async () => {
    const { store, counterId } = await createStoreWithEvents(HISTORY_PAGE_SIZE);

    const { hasMore } = await loadHistoryPage(store, counterId, FIRST_DAY);

    expect(hasMore).toBe(false);
  });

  it('pages through events that share a sort key without gaps or repeats', async () => {
    const counter = buildCounter();
    const events = Array.from({ length: 2 * HISTORY_PAGE_SIZE + 1 }, () =>
      buildEvent({ counterId: counter.id }),
    );
    const { store } = await createTestStore({
      counters: [counter],
      events,
      isPro: true,
    });

    const loadedEvents = await loadAllHistoryPages(
      store,
      counter.id,
      FIRST_DAY,
    );

    expect(loadedEvents).toEqual(events.reverse());
  });

  it('leaves out events before firstDay', async () => {
    const { store, counterId } = await createStoreWithEvents(5);

    const { events } = await loadHistoryPage(store, counterId, '2027-01-07');

    expect(events.map(event => event.localDay)).toEqual([
      '2027-01-08',
      '2027-01-07',
    ]);
  });

  it('includes the first minute of firstDay in the easternmost time zone', async () => {
    const { store, counterId, incrementAt } = await createCounterStore(
      {},
      { isPro: true, timeZone: 'Pacific/Kiritimati' },
    );
    await incrementAt('2027-01-10T00:00+14:00');

    const { events } = await loadHistoryPage(store, counterId, '2027-01-10');

    expect(events).toHaveLength(1);
  });

  it('includes an event dated after today', async () => {
    const { store, counterId } = await createCounterStore(
      {},
      { isPro: true, deltaByDay: { '2030-05-01': 1 } },
    );

    const { events } = await loadHistoryPage(store, counterId, FIRST_DAY);

    expect(events).toHaveLength(1);
  });

  it('rejects a free user', async () => {
    const { store, counterId } = await createCounterStore();

    await expect(
      loadHistoryPage(store, counterId, FIRST_DAY),
    ).rejects.toMatchObject({ reason: 'proRequired' });
  });
});
