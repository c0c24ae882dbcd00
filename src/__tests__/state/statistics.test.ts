import { createCounterStore } from '../../../test/counterStore';
import { resetCounter, stepCounter } from '../../state/counting';
import { loadStatistics, loadWeekNet } from '../../state/statistics';

// Today is Friday 2027-01-08, and counters are created on 2027-01-01.

async function loadFromHistory(
  deltaByDay,
  range = 'last7Days',
  counterOverrides = {},
) {
  const { store, counterId } = await createCounterStore(counterOverrides, {
    deltaByDay,
    isPro: true,
  });
  return loadStatistics(store, counterId, range);
}

describe('periods', () => {
  it.each([
    ['last7Days', '2027-01-02'],
    ['last30Days', '2026-12-10'],
    ['last12Months', '2026-02-01'],
  ])('runs %s from %s to today', async (range, firstDay) => {
    const { period } = await loadFromHistory({}, range);

    expect(period).toEqual({ firstDay, lastDay: '2027-01-08' });
  });

  it('starts all time on the creation day when the first event is later', async () => {
    const { period } = await loadFromHistory({ '2027-01-05': 1 }, 'allTime');

    expect(period.firstDay).toBe('2027-01-01');
  });

  it('starts all time on the first event when it predates the counter', async () => {
    const { period } = await loadFromHistory({ '2025-03-04': 1 }, 'allTime');

    expect(period.firstDay).toBe('2025-03-04');
  });

  it('does not start all time on an automatic reset that predates the counter', async () => {
    const { store, counterId } = await createCounterStore(
      { autoResetPeriod: 'month', createdAt: '2027-01-08T09:00:00.000Z' },
      { isPro: true },
    );
    await stepCounter(store, counterId, 'inc');

    const { period } = await loadStatistics(store, counterId, 'allTime');

    expect(period.firstDay).toBe('2027-01-08');
  });

  it('starts all time today when the creation day is after today', async () => {
    const { dailyNets } = await loadFromHistory({}, 'allTime', {
      createdAt: '2027-01-09T01:00:00.000Z',
    });

    expect(dailyNets).toEqual([null]);
  });

  it('leaves out events dated after today', async () => {
    const { net } = await loadFromHistory({ '2027-01-08': 2, '2027-01-09': 5 });

    expect(net).toBe(2);
  });
});

describe('totals', () => {
  it('sums what was added and what was removed', async () => {
    const statistics = await loadFromHistory({
      '2027-01-06': 0.1,
      '2027-01-07': 0.2,
      '2027-01-08': -2,
    });

    expect(statistics).toMatchObject({ added: 0.3, removed: -2, net: -1.7 });
  });

  it('divides the average by the days in the period', async () => {
    const { dailyAverage } = await loadFromHistory({ '2027-01-08': 39 });

    expect(dailyAverage).toBeCloseTo(5.57);
  });

  it('gives a counter younger than the period its own average', async () => {
    const { averageSinceStart } = await loadFromHistory(
      { '2027-01-08': 39 },
      'last7Days',
      {
        createdAt: '2027-01-05T09:00:00.000Z',
      },
    );

    expect(averageSinceStart).toBe(9.75);
  });

  it('gives a counter as old as the period no second average', async () => {
    const { averageSinceStart } = await loadFromHistory(
      { '2027-01-08': 39 },
      'allTime',
    );

    expect(averageSinceStart).toBeNull();
  });

  it('takes the latest of the highest days as the best day', async () => {
    const { bestDay } = await loadFromHistory({
      '2027-01-03': 5,
      '2027-01-06': 5,
      '2027-01-08': 2,
    });

    expect(bestDay).toEqual({ day: '2027-01-06', net: 5 });
  });

  it('never takes a day without entries as the best day', async () => {
    const { bestDay } = await loadFromHistory({
      '2027-01-03': -1,
      '2027-01-06': -4,
    });

    expect(bestDay).toEqual({ day: '2027-01-03', net: -1 });
  });

  it('averages each weekday over its occurrences since the counter started', async () => {
    const { weekdayAverages } = await loadFromHistory(
      { '2027-01-04': 3, '2027-01-08': 5 },
      'last30Days',
    );

    expect(weekdayAverages).toEqual([3, 0, 0, 0, 2.5, 0, 0]);
  });
});

describe('trend', () => {
  it('is +50% from −10 to −5', async () => {
    const { trend } = await loadFromHistory({
      '2027-01-01': -10,
      '2027-01-02': -5,
    });

    expect(trend).toBe(0.5);
  });

  it('is null when the previous net is 0', async () => {
    const { trend } = await loadFromHistory({
      '2026-12-25': 4,
      '2027-01-08': 5,
    });

    expect(trend).toBeNull();
  });

  it('is null for all time', async () => {
    const { trend } = await loadFromHistory(
      { '2020-01-01': 4, '2027-01-08': 5 },
      'allTime',
    );

    expect(trend).toBeNull();
  });
});

describe('running value', () => {
  it('carries across days with no events', async () => {
    const { runningValues } = await loadFromHistory({
      '2026-06-01': 10,
      '2027-01-04': 2,
      '2027-01-07': -5,
    });

    expect(runningValues).toEqual([10, 10, 12, 12, 12, 7, 7]);
  });

  it('is the initial value before the first event', async () => {
    const { runningValues } = await loadFromHistory(
      { '2027-01-08': 1 },
      'last7Days',
      { value: 70 },
    );

    expect(runningValues).toEqual([70, 70, 70, 70, 70, 70, 71]);
  });

  it('ends on the last event after a flight west', async () => {
    const { store, counterId, clock, incrementAt } = await createCounterStore(
      {},
      { isPro: true, timeZone: 'Asia/Tokyo' },
    );
    await incrementAt('2027-01-09T08:00+09:00');
    clock.setTimeZone('America/Los_Angeles');
    await incrementAt('2027-01-08T20:00-08:00');
    clock.advanceDays(1);

    const { runningValues } = await loadStatistics(
      store,
      counterId,
      'last7Days',
    );

    expect(runningValues.at(-1)).toBe(2);
  });

  it('drops on a reset, which does not change the net', async () => {
    const { store, counterId } = await createCounterStore(
      {},
      { isPro: true, deltaByDay: { '2027-01-08': 8 } },
    );
    await resetCounter(store, counterId);

    const { net, runningValues } = await loadStatistics(
      store,
      counterId,
      'last7Days',
    );

    expect([net, runningValues.at(-1)]).toEqual([8, 0]);
  });
});

describe('activity', () => {
  it('includes +1 then −1', async () => {
    const { store, counterId } = await createCounterStore(
      {},
      { isPro: true, deltaByDay: { '2027-01-08': 1 } },
    );
    await stepCounter(store, counterId, 'dec');

    const statistics = await loadStatistics(store, counterId, 'last7Days');

    expect(statistics).toMatchObject({ net: 0, hasActivity: true });
  });

  it('excludes a day that has only an automatic reset', async () => {
    const { store, counterId } = await createCounterStore(
      { autoResetPeriod: 'week' },
      { isPro: true },
    );
    await stepCounter(store, counterId, 'inc');

    const { dailyNets } = await loadStatistics(store, counterId, 'last7Days');

    expect(dailyNets).toEqual([null, null, null, null, null, null, 1]);
  });
});

describe('loadStatistics', () => {
  it.each(['last7Days', 'last30Days', 'last12Months', 'allTime'])(
    'reads no events for %s',
    async range => {
      const { store, counterId, database } = await createCounterStore(
        {},
        { isPro: true, deltaByDay: { '2027-01-08': 1 } },
      );
      database.statements.length = 0;

      await loadStatistics(store, counterId, range);

      expect(database.statements.join()).toContain('daily_totals');
      expect(database.statements.join()).not.toContain('count_events');
    },
  );

  it('rejects a free user', async () => {
    const { store, counterId } = await createCounterStore();

    await expect(
      loadStatistics(store, counterId, 'allTime'),
    ).rejects.toMatchObject({ reason: 'proRequired' });
  });
});

describe('loadWeekNet', () => {
  it.each([
    ['en-GB', 2],
    ['en-US', 12],
  ])(
    'starts the week on the first weekday of %s',
    async (localeTag, expectedNet) => {
      const { store, counterId } = await createCounterStore(
        {},
        {
          isPro: true,
          device: { localeTags: [localeTag] },
          deltaByDay: { '2027-01-03': 10, '2027-01-04': 2 },
        },
      );

      expect(await loadWeekNet(store, counterId)).toBe(expectedNet);
    },
  );

  it('rejects a free user', async () => {
    const { store, counterId } = await createCounterStore();

    await expect(loadWeekNet(store, counterId)).rejects.toMatchObject({
      reason: 'proRequired',
    });
  });
});
