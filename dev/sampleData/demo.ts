import { COUNTER_COLORS } from '../../src/domain/counterColors';
import {
  buildDays,
  getSeededInteger,
  repeatDelta,
  type SampleData,
} from './SampleData';

const YEAR_DAY_COUNT = 365;

/** Today first. */
const RECENT_PUSH_UP_SET_COUNTS = [
  4, 7, 6, 8, 0, 6, 7, 4, 0, 5, 6, 9, 5, 6, 0, 0, 4, 7, 5, 5, 4, 0, 3, 6, 4, 5,
  0, 4, 3, 4,
];

/** Today first. */
const RECENT_RUN_DISTANCES = [[], [5], [7.5], [], [], [4.5]];

/** The goal streak is 12 days, and the longest is the 31 days before it. */
function getGlassCount(daysAgo: number): number {
  if (daysAgo === 0) {
    return 6;
  }
  const isGoalMissed =
    daysAgo === 13 ||
    daysAgo === 45 ||
    (daysAgo > 45 && getSeededInteger(daysAgo * 3, 1, 4) === 1);
  return isGoalMissed
    ? getSeededInteger(daysAgo, 4, 7)
    : getSeededInteger(daysAgo, 8, 9);
}

function getPushUpSetCount(daysAgo: number): number {
  const maxSetCount = 7 - Math.floor(daysAgo / 80);
  return (
    RECENT_PUSH_UP_SET_COUNTS[daysAgo] ??
    getSeededInteger(daysAgo, 0, maxSetCount)
  );
}

function getRunDistances(daysAgo: number): number[] {
  const isRunDay = getSeededInteger(daysAgo * 7, 1, 3) === 1;
  return (
    RECENT_RUN_DISTANCES[daysAgo] ??
    (isRunDay ? [getSeededInteger(daysAgo, 6, 20) / 2] : [])
  );
}

/** A year of typical use. */
export const DEMO_DATA: SampleData = {
  categoryNames: ['Health', 'Fitness', 'Hobbies'],
  counters: [
    {
      fields: {
        name: 'Water',
        color: COUNTER_COLORS.blue,
        suffix: 'glasses',
        min: 0,
        autoResetPeriod: 'day',
        goal: { kind: 'atLeast', amount: 8, period: 'day' },
      },
      categoryName: 'Health',
      days: buildDays(YEAR_DAY_COUNT, daysAgo =>
        repeatDelta(1, getGlassCount(daysAgo)),
      ),
      reminders: [{ kind: 'weekly', time: '09:00', weekdays: [1, 3, 5] }],
    },
    {
      fields: {
        name: 'Push-ups',
        color: COUNTER_COLORS.coral,
        suffix: 'reps',
        step: 10,
      },
      categoryName: 'Fitness',
      days: buildDays(YEAR_DAY_COUNT, daysAgo =>
        repeatDelta(10, getPushUpSetCount(daysAgo)),
      ),
    },
    {
      fields: {
        name: 'Running',
        color: COUNTER_COLORS.green,
        suffix: 'km',
        step: 0.5,
      },
      categoryName: 'Fitness',
      days: buildDays(YEAR_DAY_COUNT, getRunDistances),
    },
    {
      fields: {
        name: 'Scarf',
        color: COUNTER_COLORS.violet,
        suffix: 'rows',
        locked: true,
      },
      categoryName: 'Hobbies',
      days: [
        { daysAgo: 27, deltas: repeatDelta(1, 18) },
        { daysAgo: 21, deltas: repeatDelta(1, 26) },
        { daysAgo: 20, deltas: repeatDelta(1, 22) },
        { daysAgo: 13, deltas: repeatDelta(1, 34) },
        { daysAgo: 12, deltas: repeatDelta(1, 28) },
        { daysAgo: 6, deltas: [...repeatDelta(1, 22), -1, -1] },
      ],
    },
  ],
};
