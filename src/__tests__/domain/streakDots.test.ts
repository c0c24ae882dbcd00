import type { DailyTotal } from '../../domain/dailyTotal';
import type { Goal } from '../../domain/goal';
import { computeStreakDots } from '../../domain/streakDots';

const EIGHT_A_DAY: Goal = { kind: 'atLeast', amount: 8, period: 'day' };
const THREE_A_WEEK: Goal = { kind: 'atLeast', amount: 3, period: 'week' };
const AT_MOST_TWO_A_DAY: Goal = { kind: 'atMost', amount: 2, period: 'day' };

function buildTotal([localDay, net]: [string, number]): DailyTotal {
  return {
    localDay,
    positiveDeltaSum: Math.max(net, 0),
    negativeDeltaSum: Math.min(net, 0),
    closingValue: net,
    closingSortKey: 0,
    userEventCount: 1,
    activeEventCount: net > 0 ? 1 : 0,
  };
}

function computeDots(
  goal: Goal | null,
  netByDay: Record<string, number>,
  { today = '2027-01-08', firstDay = '2026-01-01', firstWeekday = 1 } = {},
) {
  const totals = Object.entries(netByDay).map(buildTotal);
  return computeStreakDots(goal, { firstDay, totals }, { today, firstWeekday });
}

function computeStatuses(...parameters: Parameters<typeof computeDots>) {
  return computeDots(...parameters).map(dot => dot.status);
}

describe('with no goal', () => {
  it('covers the seven days that end today', () => {
    const dots = computeDots(null, {});

    expect(dots).toHaveLength(7);
    expect(dots[0]).toMatchObject({
      periodStart: '2027-01-02',
      isCurrent: false,
    });
    expect(dots[6]).toMatchObject({
      periodStart: '2027-01-08',
      isCurrent: true,
    });
  });

  it('marks an active day as met', () => {
    expect(computeStatuses(null, { '2027-01-07': 1 })[5]).toBe('met');
  });

  it('marks a day with only decreases as missed', () => {
    expect(computeStatuses(null, { '2027-01-07': -1 })[5]).toBe('missed');
  });

  it('keeps today open until it is active', () => {
    expect(computeStatuses(null, {})[6]).toBe('open');
  });
});

describe('with an atLeast goal', () => {
  it('marks a completed period by whether its net reached the amount', () => {
    const statuses = computeStatuses(EIGHT_A_DAY, {
      '2027-01-02': 8,
      '2027-01-03': 7.99,
    });

    expect(statuses.slice(0, 2)).toEqual(['met', 'missed']);
  });

  it('gives the open period its partial progress', () => {
    expect(computeDots(EIGHT_A_DAY, { '2027-01-08': 6 })[6]).toMatchObject({
      status: 'open',
      fraction: 0.75,
    });
  });

  it('marks the open period as met once it reaches the amount', () => {
    expect(computeStatuses(EIGHT_A_DAY, { '2027-01-08': 8 })[6]).toBe('met');
  });

  it.each([
    { firstWeekday: 1, periodStart: '2027-01-04', status: 'open' },
    { firstWeekday: 7, periodStart: '2027-01-03', status: 'met' },
  ])(
    'starts a week on weekday $firstWeekday',
    ({ firstWeekday, ...expected }) => {
      const dots = computeDots(
        THREE_A_WEEK,
        { '2027-01-03': 2, '2027-01-04': 1 },
        { firstWeekday },
      );

      expect(dots[6]).toMatchObject(expected);
    },
  );

  it('covers seven whole months from the 31st', () => {
    const dots = computeDots(
      { ...EIGHT_A_DAY, period: 'month' },
      {},
      { today: '2027-08-31' },
    );

    expect(dots[0]?.periodStart).toBe('2027-02-01');
    expect(dots[6]?.periodStart).toBe('2027-08-01');
  });

  it('evaluates the period that holds the first day', () => {
    const statuses = computeStatuses(
      THREE_A_WEEK,
      {},
      { firstDay: '2027-01-03' },
    );

    expect(statuses.slice(4, 6)).toEqual(['untracked', 'missed']);
  });
});

describe('with an atMost goal', () => {
  it('marks empty periods as met only from the first day on', () => {
    const statuses = computeStatuses(
      AT_MOST_TWO_A_DAY,
      {},
      { firstDay: '2027-01-07' },
    );

    expect(statuses.slice(4, 6)).toEqual(['untracked', 'met']);
  });

  it('keeps today open at the limit', () => {
    expect(computeStatuses(AT_MOST_TWO_A_DAY, { '2027-01-08': 2 })[6]).toBe(
      'open',
    );
  });

  it('marks any period above the limit as exceeded', () => {
    const statuses = computeStatuses(AT_MOST_TWO_A_DAY, {
      '2027-01-07': 3,
      '2027-01-08': 3,
    });

    expect(statuses.slice(5)).toEqual(['exceeded', 'exceeded']);
  });
});

it('keeps today open when a flight west puts it before the first day', () => {
  expect(computeStatuses(null, {}, { firstDay: '2027-01-09' })[6]).toBe('open');
});
