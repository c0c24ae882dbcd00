import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import fc from 'fast-check';
import { createCounterStore } from '../../../test/counterStore';
import { DEFAULT_NOW } from '../../../test/fakeClock';
import {
  computeDailyTotals,
  computeStreakLengths,
  computeValue,
  getEpochDay,
} from '../../../test/naiveCounterModel';
import {
  resetCounter,
  setCounterValue,
  stepCounter,
} from '../../state/counting';
import { addEntry, deleteEntry, undoLastEntry } from '../../state/historyEdits';
import { loadState } from '../../state/loadState';

// Generated amounts are hundredths, as in the model.
const periods = fc.constantFrom('day', 'week', 'month');
const amounts = fc
  .integer({ min: -300, max: 500 })
  .filter(amount => amount !== 0);

const counters = fc.record({
  createdDay: fc.constant(getEpochDay(Date.parse(DEFAULT_NOW))),
  startValue: fc.integer({ min: -100, max: 100 }),
  step: fc.integer({ min: 1, max: 250 }),
  autoResetPeriod: fc.oneof(fc.constant('none'), periods),
  goal: fc.option(
    fc.record({
      kind: fc.constantFrom('atLeast', 'atMost'),
      amount: fc.integer({ min: 1, max: 300 }),
      period: periods,
    }),
    { freq: 2 },
  ),
});

const commands = fc.record({
  name: fc.constantFrom(
    'inc',
    'inc',
    'dec',
    'set',
    'reset',
    'undo',
    'addEntry',
    'deleteEntry',
    'advanceDays',
    'advanceDays',
  ),
  amount: amounts,
  dayCount: fc.constantFrom(0, 1, 1, 1, 2, 3, 9, 35),
  index: fc.nat(),
});

/** Applies `command` to the store and returns the model's entries after it. */
async function applyCommand(
  { store, counterId, clock, readEvents },
  counter,
  entries,
  command,
) {
  const now = clock.getTimestamp();
  const today = getEpochDay(now);
  const appendEntry = (kind, amount, timestamp = now) => [
    ...entries,
    { kind, amount, timestamp, recordedDay: today },
  ];
  const removeEntry = removed => entries.filter(entry => entry !== removed);

  switch (command.name) {
    case 'inc':
    case 'dec':
      await stepCounter(store, counterId, command.name);
      return appendEntry(
        'add',
        command.name === 'inc' ? counter.step : -counter.step,
      );
    case 'set':
      await setCounterValue(store, counterId, command.amount / 100);
      return appendEntry('set', command.amount);
    case 'reset':
      await resetCounter(store, counterId);
      return computeValue(counter, entries, today) === counter.startValue
        ? entries
        : appendEntry('reset', 0);
    case 'addEntry': {
      const timestamp = now - command.dayCount * millisecondsInDay;
      await addEntry(store, counterId, {
        amount: command.amount / 100,
        timestamp,
      });
      return appendEntry('add', command.amount, timestamp);
    }
    case 'undo': {
      const entry = entries.findLast(
        ({ recordedDay }) => recordedDay === today,
      );
      if (entry) {
        await undoLastEntry(store, counterId);
      }
      return removeEntry(entry);
    }
    case 'deleteEntry': {
      const entry = entries[command.index % entries.length];
      if (entry) {
        const events = await readEvents();
        await deleteEntry(
          store,
          events.find(({ timestamp }) => timestamp === entry.timestamp),
        );
      }
      return removeEntry(entry);
    }
    case 'advanceDays':
      clock.advanceDays(command.dayCount);
      await loadState(store);
      return entries;
  }
}

it('has the value, streak and daily totals of a naive model after any command sequence', async () => {
  const property = fc.asyncProperty(
    counters,
    fc.array(commands, { minLength: 10, maxLength: 40 }),
    async (counter, sequence) => {
      const counterStore = await createCounterStore({
        createdAt: DEFAULT_NOW,
        startValue: counter.startValue / 100,
        step: counter.step / 100,
        autoResetPeriod: counter.autoResetPeriod,
        goal: counter.goal && {
          ...counter.goal,
          amount: counter.goal.amount / 100,
        },
      });
      const { clock, getSummary, readTotals } = counterStore;
      let entries = [];

      for (const command of sequence) {
        clock.advanceTime(millisecondsInSecond);
        entries = await applyCommand(counterStore, counter, entries, command);

        const today = getEpochDay(clock.getTimestamp());
        const totals = (await readTotals()).filter(
          total => total.userEventCount > 0,
        );
        expect({ ...getSummary(), totals }).toMatchObject({
          value: computeValue(counter, entries, today) / 100,
          streak: computeStreakLengths(counter, entries, today),
          totals: computeDailyTotals(counter, entries),
        });
      }
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 200 });
});
