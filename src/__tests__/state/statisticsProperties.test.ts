import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { runCleanups } from '../../../test/cleanup';
import { createCounterStore } from '../../../test/counterStore';
import { loadAllHistoryPages } from '../../../test/historyPages';
import { computeNaiveStatistics } from '../../../test/naiveStatistics';
import { STATISTICS_RANGES } from '../../domain/statistics/statisticsPeriod';
import {
  resetCounter,
  setCounterValue,
  stepCounter,
} from '../../state/counting';
import { addEntry, deleteEntry } from '../../state/historyEdits';
import { loadStatistics } from '../../state/statistics';
import { getTimeContext } from '../../state/timeContext';

const PARAMETERS = { seed: 20270108, numRuns: 30 };

const amountArbitrary = fc
  .integer({ min: -2000, max: 2000 })
  .filter(hundredths => hundredths !== 0)
  .map(hundredths => hundredths / 100);

const hourCountArbitrary = fc.oneof(
  { arbitrary: fc.nat(30), weight: 6 },
  { arbitrary: fc.nat(20 * 24), weight: 3 },
  { arbitrary: fc.nat(300 * 24), weight: 1 },
);

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'inc',
    'dec',
    'set',
    'reset',
    'addPastEntry',
    'deleteEntry',
    'none',
  ),
  amount: amountArbitrary,
  elapsedHourCount: hourCountArbitrary,
  pastHourCount: hourCountArbitrary,
  eventIndex: fc.nat(),
  timeZone: fc.constantFrom(
    'UTC',
    'Pacific/Kiritimati',
    'Asia/Kathmandu',
    'America/New_York',
    'Pacific/Pago_Pago',
  ),
});

const historyArbitrary = fc.record({
  fields: fc.record({
    startValue: amountArbitrary,
    autoResetPeriod: fc.constantFrom('none', 'day', 'week', 'month'),
  }),
  dayStartHour: fc.nat(6),
  steps: fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
});

async function applyStep({ store, clock, counterId, readEvents }, step) {
  clock.advanceTime(step.elapsedHourCount * millisecondsInHour);
  clock.setTimeZone(step.timeZone);
  switch (step.action) {
    case 'inc':
    case 'dec':
      return stepCounter(store, counterId, step.action);
    case 'set':
      return setCounterValue(store, counterId, step.amount);
    case 'reset':
      return resetCounter(store, counterId);
    case 'addPastEntry':
      return addEntry(store, counterId, {
        amount: step.amount,
        timestamp:
          clock.getTimestamp() - step.pastHourCount * millisecondsInHour,
      });
    case 'deleteEntry': {
      const events = (await readEvents()).filter(
        ({ origin }) => origin === 'user',
      );
      const event = events[step.eventIndex % events.length];
      return event && deleteEntry(store, event);
    }
  }
}

async function recordHistory({ fields, dayStartHour, steps }) {
  const counterStore = await createCounterStore(fields, {
    isPro: true,
    settings: { dayStartHour },
  });
  for (const step of steps) {
    await applyStep(counterStore, step);
  }
  return counterStore;
}

describe('over random histories and time zones', () => {
  it('statistics read from daily totals equal a naive computation from the events', async () => {
    const property = fc.asyncProperty(historyArbitrary, async history => {
      const { store, counterId, getSummary, readEvents } =
        await recordHistory(history);
      const events = await readEvents();
      const { today } = getTimeContext(store);

      for (const range of STATISTICS_RANGES) {
        expect(await loadStatistics(store, counterId, range)).toEqual(
          computeNaiveStatistics(getSummary().counter, events, range, today),
        );
      }
    });

    await fc.assert(property.afterEach(runCleanups), PARAMETERS);
  });

  it('history pages hold exactly the events from the first day of the period', async () => {
    const property = fc.asyncProperty(
      historyArbitrary,
      fc.constantFrom(...STATISTICS_RANGES),
      async (history, range) => {
        const { store, counterId, readEvents } = await recordHistory(history);
        const { firstDay } = (await loadStatistics(store, counterId, range))
          .period;
        const expectedEvents = (await readEvents())
          .filter(event => event.localDay >= firstDay)
          .reverse();

        expect(await loadAllHistoryPages(store, counterId, firstDay)).toEqual(
          expectedEvents,
        );
      },
    );

    await fc.assert(property.afterEach(runCleanups), PARAMETERS);
  });
});
