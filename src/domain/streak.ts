import { addDays, countDaysBetween, type LocalDay } from './localDay';
import { getLatestValidDay } from './period';

export interface Streak {
  /** The run of active days that ends on `lastActiveDate`, even if it has lapsed. */
  currentStreak: number;
  longestStreak: number;
  lastActiveDate: LocalDay | null;
}

export const EMPTY_STREAK: Streak = {
  currentStreak: 0,
  longestStreak: 0,
  lastActiveDate: null,
};

/** A `day` on or before `lastActiveDate`, as after a flight west, changes nothing. */
export function extendStreak(streak: Streak, day: LocalDay): Streak {
  const { currentStreak, longestStreak, lastActiveDate } = streak;
  const dayGap =
    lastActiveDate === null ? Infinity : countDaysBetween(lastActiveDate, day);
  if (dayGap <= 0) {
    return { currentStreak, longestStreak, lastActiveDate };
  }
  const length = dayGap === 1 ? currentStreak + 1 : 1;
  return {
    currentStreak: length,
    longestStreak: Math.max(longestStreak, length),
    lastActiveDate: day,
  };
}

/** `activeDays` is ascending. Days recorded on a wrong clock are ignored. */
export function computeStreak(
  activeDays: LocalDay[],
  today: LocalDay,
  initialStreak = EMPTY_STREAK,
): Streak {
  const latestValidDay = getLatestValidDay(today);
  return activeDays
    .filter(day => day <= latestValidDay)
    .reduce(extendStreak, initialStreak);
}

/**
 * The start of the stored run that `activeDays` does not account for, as after
 * importing a streak without its events.
 */
function getUnrecordedStreak(
  { currentStreak, lastActiveDate }: Streak,
  activeDays: LocalDay[],
  today: LocalDay,
): Streak {
  if (lastActiveDate === null || lastActiveDate > getLatestValidDay(today)) {
    return EMPTY_STREAK;
  }
  const recorded = computeStreak(
    activeDays.filter(day => day <= lastActiveDate),
    today,
  );
  const recordedLength =
    recorded.lastActiveDate === lastActiveDate ? recorded.currentStreak : 0;
  const length = currentStreak - recordedLength;
  return length <= 0
    ? EMPTY_STREAK
    : {
        currentStreak: length,
        longestStreak: length,
        lastActiveDate: addDays(lastActiveDate, -recordedLength),
      };
}

/**
 * The streak after the active days changed. What `stored` has beyond what
 * `previousActiveDays` supported, such as an imported length, is kept.
 */
export function rebuildStreak(
  stored: Streak,
  previousActiveDays: LocalDay[],
  activeDays: LocalDay[],
  today: LocalDay,
): Streak {
  const unrecorded = getUnrecordedStreak(stored, previousActiveDays, today);
  const rebuilt = computeStreak(activeDays, today, unrecorded);
  const isLongestKept =
    stored.longestStreak > rebuilt.longestStreak &&
    stored.longestStreak >
      computeStreak(previousActiveDays, today, unrecorded).longestStreak;
  return isLongestKept
    ? { ...rebuilt, longestStreak: stored.longestStreak }
    : rebuilt;
}

/** 0 once `lastActiveDate` is older than yesterday. */
export function getDisplayedStreak(streak: Streak, today: LocalDay): number {
  const hasLapsed =
    streak.lastActiveDate === null ||
    countDaysBetween(streak.lastActiveDate, today) > 1;
  return hasLapsed ? 0 : streak.currentStreak;
}
