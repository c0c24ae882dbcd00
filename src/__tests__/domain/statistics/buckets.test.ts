import { getBarUnits } from '../../../domain/statistics/barUnits';
import {
  getBucketRange,
  sumByBucket,
} from '../../../domain/statistics/buckets';

function buildBucketing(unit, firstDay, lastDay, firstWeekday = 1) {
  return { unit, period: { firstDay, lastDay }, firstWeekday };
}

describe('sumByBucket', () => {
  it('tells a bucket without entries from one whose net is 0', () => {
    const bucketing = buildBucketing('month', '2026-12-31', '2027-01-03');

    expect(sumByBucket([null, 1, null, -1], bucketing)).toEqual([null, 0]);
  });

  it('sums calendar months of a period that starts on the 31st', () => {
    const bucketing = buildBucketing('month', '2024-01-31', '2024-03-02');

    expect(sumByBucket(Array(32).fill(0.1), bucketing)).toEqual([
      0.1, 2.9, 0.2,
    ]);
  });

  it.each([
    [1, [2, 5]],
    [7, [1, 6]],
  ])('starts weeks on weekday %i', (firstWeekday, expectedSums) => {
    const bucketing = buildBucketing(
      'week',
      '2027-01-02',
      '2027-01-08',
      firstWeekday,
    );

    expect(sumByBucket(Array(7).fill(1), bucketing)).toEqual(expectedSums);
  });
});

describe('getBucketRange', () => {
  it('clips the first and last buckets to the period', () => {
    const bucketing = buildBucketing('month', '2026-12-10', '2027-01-08');

    expect([
      getBucketRange(bucketing, 0),
      getBucketRange(bucketing, 1),
    ]).toEqual([
      { firstDay: '2026-12-10', lastDay: '2026-12-31' },
      { firstDay: '2027-01-01', lastDay: '2027-01-08' },
    ]);
  });
});

describe('getBarUnits', () => {
  it.each([
    ['last7Days', ['day']],
    ['last30Days', ['day']],
    ['last12Months', ['day', 'month']],
    ['allTime', ['day', 'month']],
  ])('offers %s the units %j', (range, expectedUnits) => {
    expect(getBarUnits(range, null)).toEqual(expectedUnits);
  });

  it('adds weeks for a weekly goal', () => {
    const goal = { kind: 'atLeast', amount: 3, period: 'week' };

    expect(getBarUnits('last30Days', goal)).toEqual(['day', 'week']);
  });
});
