import {
  createProStore,
  exportText,
  importContent,
} from '../../../test/backupHelpers';
import { buildHistory } from '../../../test/factories';
import { stepCounter } from '../../state/counting';
import { addEntry, undoLastEntry } from '../../state/historyEdits';

const STREAK = {
  currentStreak: 3,
  longestStreak: 3,
  lastActiveDate: '2027-01-07',
};

/** Imports a counter whose fields in `overrides` disagree with its events. */
async function importCounter(overrides, deltaByDay = {}) {
  const { counter, events } = buildHistory({}, deltaByDay);
  const source = await createProStore({
    counters: [{ ...counter, ...overrides }],
    events,
  });
  const app = await createProStore();
  await importContent(app, await exportText(source), 'replace');
  return { store: app.store, counterId: counter.id };
}

it.each([
  ['its last event has another value', { '2027-01-07': 3 }],
  ['it has no events and another initialValue', {}],
])(
  'returns to the file’s value after a tap and Undo when %s',
  async (_, deltaByDay) => {
    const { store, counterId } = await importCounter({ value: 50 }, deltaByDay);
    await stepCounter(store, counterId, 'inc');

    const summary = await undoLastEntry(store, counterId);

    expect(summary.value).toBe(50);
  },
);

it.each([
  ['no events', {}],
  ['events for its last day only', { '2027-01-07': 1 }],
])(
  'returns to the file’s streak after a tap and Undo when it has %s',
  async (_, deltaByDay) => {
    const { store, counterId } = await importCounter(STREAK, deltaByDay);
    await stepCounter(store, counterId, 'inc');

    const summary = await undoLastEntry(store, counterId);

    expect(summary.streak).toMatchObject({ current: 3, longest: 3 });
  },
);

it('extends a streak that has no events with an added entry', async () => {
  const { store, counterId } = await importCounter(STREAK);

  const summary = await addEntry(store, counterId, {
    amount: 1,
    timestamp: Date.parse('2027-01-08T08:00Z'),
  });

  expect(summary.streak).toMatchObject({ current: 4, longest: 4 });
});
