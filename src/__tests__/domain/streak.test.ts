import {
  computeStreak,
  extendStreak,
  getDisplayedStreak,
  rebuildStreak,
} from '../../domain/streak';

const streak = {
  currentStreak: 3,
  longestStreak: 3,
  lastActiveDate: '2027-01-07',
};

it('is unchanged by a second event on the last active day', () => {
  expect(extendStreak(streak, '2027-01-07')).toEqual(streak);
});

it('grows on the day after the last active day', () => {
  expect(extendStreak(streak, '2027-01-08')).toEqual({
    currentStreak: 4,
    longestStreak: 4,
    lastActiveDate: '2027-01-08',
  });
});

it('restarts at 1 after a missed day', () => {
  expect(extendStreak(streak, '2027-01-09')).toEqual({
    currentStreak: 1,
    longestStreak: 3,
    lastActiveDate: '2027-01-09',
  });
});

it('is still displayed on the day after the last active day', () => {
  expect(getDisplayedStreak(streak, '2027-01-08')).toBe(3);
});

it('is displayed as 0 after a missed day', () => {
  expect(getDisplayedStreak(streak, '2027-01-09')).toBe(0);
});

it('is computed without days that a wrong clock recorded', () => {
  const activeDays = ['2027-01-05', '2027-01-06', '2027-01-07', '2030-01-01'];

  expect(computeStreak(activeDays, '2027-01-08')).toEqual(streak);
});

it('lowers a longestStreak that depended on a removed day', () => {
  const previousDays = ['2027-01-05', '2027-01-06', '2027-01-07'];

  const rebuilt = rebuildStreak(
    streak,
    previousDays,
    ['2027-01-05', '2027-01-06'],
    '2027-01-07',
  );

  expect(rebuilt.longestStreak).toBe(2);
});

it('keeps a longestStreak that the events never supported', () => {
  const rebuilt = rebuildStreak(
    { ...streak, longestStreak: 40 },
    ['2027-01-07'],
    [],
    '2027-01-07',
  );

  expect(rebuilt.longestStreak).toBe(40);
});
