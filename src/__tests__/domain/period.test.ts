import { getPeriodIndex, getPeriodRange } from '../../domain/period';

it.each([
  ['day', 1, '2027-01-08', '2027-01-08'],
  ['week', 1, '2027-01-04', '2027-01-10'],
  ['week', 6, '2027-01-02', '2027-01-08'],
  ['week', 7, '2027-01-03', '2027-01-09'],
  ['month', 1, '2027-01-01', '2027-01-31'],
])(
  'the %s of 8 January with first weekday %d runs from %s to %s',
  (period, firstWeekday, firstDay, lastDay) => {
    expect(getPeriodRange('2027-01-08', period, firstWeekday)).toEqual({
      firstDay,
      lastDay,
    });
  },
);

it.each([
  ['week', 1, '2027-01-03', '2027-01-04'],
  ['week', 7, '2027-01-02', '2027-01-03'],
  ['month', 1, '2026-12-31', '2027-01-01'],
])(
  'the %s index with first weekday %d increases from %s to %s',
  (period, firstWeekday, lastDay, nextDay) => {
    expect(getPeriodIndex(nextDay, period, firstWeekday)).toBe(
      getPeriodIndex(lastDay, period, firstWeekday) + 1,
    );
  },
);
