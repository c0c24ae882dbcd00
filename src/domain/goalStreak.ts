import { roundAmount } from './amount';
import { filterTotals, getDailyNet, type DailyTotal } from './dailyTotal';
import { isGoalMet, type Goal, type GoalProgress } from './goal';
import { addDays, type LocalDay } from './localDay';
import { getPeriodIndex, getPeriodStart, type Calendar } from './period';

export interface StreakLengths {
  current: number;
  longest: number;
}

/** Consecutive periods that met a goal, among those before `openPeriodStart`. */
export interface GoalStreak extends StreakLengths {
  openPeriodStart: LocalDay;
}

function appendPeriods(
  lengths: StreakLengths,
  isMet: boolean,
  periodCount: number,
): StreakLengths {
  if (periodCount <= 0) {
    return lengths;
  }
  const current = isMet ? lengths.current + periodCount : 0;
  return { current, longest: Math.max(lengths.longest, current) };
}

/** The streak before any period has completed. Periods count from `firstDay`. */
export function createGoalStreak(
  goal: Goal,
  firstDay: LocalDay,
  calendar: Calendar,
): GoalStreak {
  const openPeriodStart = getPeriodStart(
    firstDay,
    goal.period,
    calendar.firstWeekday,
  );
  return { current: 0, longest: 0, openPeriodStart };
}

/** False after the date moved back or the first weekday changed. */
export function canAdvanceGoalStreak(
  streak: GoalStreak,
  goal: Goal,
  calendar: Calendar,
): boolean {
  const { openPeriodStart } = streak;
  return (
    openPeriodStart <= calendar.today &&
    openPeriodStart ===
      getPeriodStart(openPeriodStart, goal.period, calendar.firstWeekday)
  );
}

/**
 * Evaluates the periods that completed since `streak.openPeriodStart`.
 * `totals` is ascending and covers them.
 */
export function advanceGoalStreak(
  streak: GoalStreak,
  goal: Goal,
  totals: DailyTotal[],
  { today, firstWeekday }: Calendar,
): GoalStreak {
  const openPeriodStart = getPeriodStart(today, goal.period, firstWeekday);
  if (streak.openPeriodStart >= openPeriodStart) {
    return streak;
  }
  const getIndex = (day: LocalDay): number =>
    getPeriodIndex(day, goal.period, firstWeekday);

  const completedTotals = filterTotals(totals, {
    firstDay: streak.openPeriodStart,
    lastDay: addDays(openPeriodStart, -1),
  });
  const netByPeriodIndex = new Map<number, number>();
  for (const total of completedTotals) {
    const index = getIndex(total.localDay);
    netByPeriodIndex.set(
      index,
      roundAmount((netByPeriodIndex.get(index) ?? 0) + getDailyNet(total)),
    );
  }

  const isEmptyPeriodMet = isGoalMet(goal, 0);
  let lengths: StreakLengths = streak;
  let nextIndex = getIndex(streak.openPeriodStart);
  for (const [index, net] of netByPeriodIndex) {
    lengths = appendPeriods(lengths, isEmptyPeriodMet, index - nextIndex);
    lengths = appendPeriods(lengths, isGoalMet(goal, net), 1);
    nextIndex = index + 1;
  }
  lengths = appendPeriods(
    lengths,
    isEmptyPeriodMet,
    getIndex(today) - nextIndex,
  );
  return { ...lengths, openPeriodStart };
}

/** A reached goal counts at once, and an exceeded limit ends the streak at once. */
export function includeOpenPeriod(
  { current, longest }: GoalStreak,
  { status }: GoalProgress,
): StreakLengths {
  const lengths = { current, longest };
  return status === 'open'
    ? lengths
    : appendPeriods(lengths, status === 'reached', 1);
}
