import { computeGoalProgress } from '../../domain/goal';

it.each([
  ['atLeast', 8, 6, 0.75, 'open'],
  ['atLeast', 8, 8, 1, 'reached'],
  ['atLeast', 8, 9, 1, 'reached'],
  ['atLeast', 8, -1, 0, 'open'],
  ['atMost', 2, 2, 1, 'open'],
  ['atMost', 2, 3, 1, 'exceeded'],
  ['atMost', 0, 0, 0, 'open'],
  ['atMost', 0, 1, 1, 'exceeded'],
])(
  '%s %d with net %d has fraction %d and is %s',
  (kind, amount, net, fraction, status) => {
    expect(
      computeGoalProgress({ kind, amount, period: 'day' }, net),
    ).toMatchObject({ fraction, status });
  },
);
