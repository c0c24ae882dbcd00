import { countDaysBetween, type LocalDay } from './localDay';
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
export function computeStreak(activeDays: LocalDay[], today: LocalDay): Streak {
  const latestValidDay = getLatestValidDay(today);
  return activeDays
    .filter(day => day <= latestValidDay)
    .reduce(extendStreak, EMPTY_STREAK);
}

/**
 * The streak after the active days changed. A stored `longestStreak` above
 * what `previousActiveDays` supported, such as an imported one, is kept.
 */
export function rebuildStreak(
  stored: Streak,
  previousActiveDays: LocalDay[],
  activeDays: LocalDay[],
  today: LocalDay,
): Streak {
  const rebuilt = computeStreak(activeDays, today);
  const isLongestKept =
    stored.longestStreak > rebuilt.longestStreak &&
    stored.longestStreak >
      computeStreak(previousActiveDays, today).longestStreak;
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
