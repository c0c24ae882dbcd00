import { COUNTER_COLORS } from '../../src/domain/counterColors';
import {
  buildDays,
  getSeededInteger,
  repeatDelta,
  type SampleData,
} from './SampleData';

export const LONG_COUNTER_NAME = 'Wholemeal flour shipped to both bakeries';
const LONG_CATEGORY_NAME = 'Warehouse and stock deliveries';

/** The longest text and the most unusual histories that layouts and charts must hold. */
export const EXTREMES_DATA: SampleData = {
  categoryNames: [LONG_CATEGORY_NAME, 'Habits', 'Unused'],
  counters: [
    {
      fields: {
        name: LONG_COUNTER_NAME,
        color: COUNTER_COLORS.amber,
        suffix: 'kg',
        step: 1234.56,
      },
      categoryName: LONG_CATEGORY_NAME,
      days: [
        { daysAgo: 400, deltas: [1_000_000] },
        { daysAgo: 3, deltas: [233_333.33] },
        { daysAgo: 0, deltas: [1234.56] },
      ],
      reminders: [
        {
          kind: 'daily',
          message:
            'Weigh the morning delivery and check it against the invoice before the driver leaves',
        },
        {
          kind: 'weekly',
          time: '23:59',
          weekdays: [1, 2, 3, 4, 6, 7],
          enabled: false,
        },
      ],
    },
    {
      fields: {
        name: 'Balance',
        color: COUNTER_COLORS.pink,
        suffix: '€',
        step: 12.5,
      },
      days: buildDays(60, daysAgo => [
        12.5,
        getSeededInteger(daysAgo, 1, 8) * -6.25,
      ]),
    },
    {
      fields: { name: 'Steps', color: COUNTER_COLORS.green, step: 1000 },
      days: buildDays(1000, daysAgo => [daysAgo % 2 === 0 ? 24_000 : 36_000]),
    },
    {
      fields: { name: 'Single event', color: COUNTER_COLORS.teal },
      days: [{ daysAgo: 0, deltas: [1] }],
    },
    {
      fields: { name: 'Zeros', color: COUNTER_COLORS.slate },
      days: buildDays(10, () => [0]),
    },
    {
      fields: {
        name: 'Coffee',
        color: COUNTER_COLORS.coral,
        suffix: 'cups',
        autoResetPeriod: 'day',
        goal: { kind: 'atMost', amount: 3, period: 'day' },
      },
      categoryName: 'Habits',
      days: buildDays(40, daysAgo =>
        repeatDelta(1, daysAgo === 0 ? 5 : getSeededInteger(daysAgo, 0, 4)),
      ),
    },
    {
      fields: {
        name: 'Gym',
        color: COUNTER_COLORS.indigo,
        suffix: 'visits',
        autoResetPeriod: 'week',
        goal: { kind: 'atLeast', amount: 3, period: 'week' },
      },
      categoryName: 'Habits',
      days: buildDays(70, daysAgo => repeatDelta(1, daysAgo % 2)),
    },
    {
      fields: { name: 'Books', color: COUNTER_COLORS.lime, archived: true },
      days: [
        { daysAgo: 500, deltas: [11] },
        { daysAgo: 380, deltas: [13] },
      ],
    },
  ],
};
