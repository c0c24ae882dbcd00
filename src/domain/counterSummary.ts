import { getDisplayedValue } from './autoReset';
import type { Counter } from './counter';
import {
  filterTotals,
  getDailyNet,
  sumDailyNets,
  type DailyTotal,
} from './dailyTotal';
import { computeGoalProgress, type GoalProgress } from './goal';
import { includeOpenPeriod, type StreakLengths } from './goalStreak';
import { getPeriodRange, type Calendar, type Period } from './period';
import { getDisplayedStreak } from './streak';

export interface DisplayedStreak extends StreakLengths {
  /** The unit of both lengths. */
  period: Period;
}

/** A counter as the screens show it today. */
export interface CounterSummary {
  counter: Counter;
  /** The start value once the counter has started over, otherwise `counter.value`. */
  value: number;
  /** Null when the user recorded nothing for today. */
  todayNet: number | null;
  /** Periods that met the goal, or active days for a counter with no goal. */
  streak: DisplayedStreak;
  goalProgress: GoalProgress | null;
}

function summarizeStreak(
  counter: Counter,
  goalProgress: GoalProgress | null,
  calendar: Calendar,
): DisplayedStreak {
  if (goalProgress && counter.goalStreak) {
    return {
      ...includeOpenPeriod(counter.goalStreak, goalProgress),
      period: goalProgress.goal.period,
    };
  }
  return {
    current: getDisplayedStreak(counter, calendar.today),
    longest: counter.longestStreak,
    period: 'day',
  };
}

/**
 * `counter.goalStreak` is advanced to today, and `recentTotals` covers today
 * and the goal's open period.
 */
export function summarizeCounter(
  counter: Counter,
  recentTotals: DailyTotal[],
  calendar: Calendar,
): CounterSummary {
  const { goal } = counter;
  const { today, firstWeekday } = calendar;
  const todayTotal = recentTotals.find(
    total => total.localDay === today && total.userEventCount > 0,
  );
  const goalProgress =
    goal &&
    computeGoalProgress(
      goal,
      sumDailyNets(
        filterTotals(
          recentTotals,
          getPeriodRange(today, goal.period, firstWeekday),
        ),
      ),
    );
  return {
    counter,
    value: getDisplayedValue(counter, calendar),
    todayNet: todayTotal ? getDailyNet(todayTotal) : null,
    streak: summarizeStreak(counter, goalProgress, calendar),
    goalProgress,
  };
}
