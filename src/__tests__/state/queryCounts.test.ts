import { buildHistory } from '../../../test/factories';
import { createTestStore } from '../../../test/testStore';
import { stepCounter } from '../../state/counting';
import { loadState } from '../../state/loadState';

/** Its streak has lapsed, and its goal has periods to evaluate. */
function buildLapsedHistory() {
  return buildHistory(
    {
      goal: { kind: 'atLeast', amount: 1, period: 'day' },
      goalStreak: { current: 0, longest: 0, openPeriodStart: '2027-01-02' },
    },
    { '2027-01-02': 1 },
  );
}

async function countHomeStatements(counterCount: number) {
  const histories = Array.from({ length: counterCount }, buildLapsedHistory);
  const { store, database } = await createTestStore({
    counters: histories.map(history => history.counter),
    events: histories.flatMap(history => history.events),
  });
  database.statements.length = 0;
  await loadState(store);
  return database.statements.length;
}

it('loads Home with as many statements for 50 counters as for one', async () => {
  expect(await countHomeStatements(50)).toBe(await countHomeStatements(1));
});

it('runs four statements in one transaction for a further tap of the day', async () => {
  const { counter, events } = buildLapsedHistory();
  const { store, database } = await createTestStore({
    counters: [counter],
    events,
  });
  await stepCounter(store, counter.id, 'inc');
  database.statements.length = 0;

  await stepCounter(store, counter.id, 'inc');

  expect(database.statements.map(sql => sql.split(' ')[0])).toEqual([
    'BEGIN',
    'SELECT',
    'INSERT',
    'SELECT',
    'UPDATE',
    'COMMIT',
  ]);
});
