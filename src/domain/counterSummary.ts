import { getDisplayedValue } from './autoReset';
import type { Counter } from './counter';
import { computeGoalProgress, type GoalProgress } from './goal';
import { includeOpenPeriod, type StreakLengths } from './goalStreak';
import type { Calendar, Period } from './period';
import { getDisplayedStreak } from './streak';

export interface DisplayedStreak extends StreakLengths {
  /** The unit of both lengths. */
  period: Period;
}

/** The sums of a counter's deltas that its summary shows. */
export interface CurrentNets {
  /** Null when the user recorded nothing for today. */
  todayNet: number | null;
  /** The net of the goal's open period, or of today for a counter with no goal. */
  periodNet: number;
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
    const { current, longest } = includeOpenPeriod(
      counter.goalStreak,
      goalProgress,
    );
    return { current, longest, period: goalProgress.goal.period };
  }
  return {
    current: getDisplayedStreak(counter, calendar.today),
    longest: counter.longestStreak,
    period: 'day',
  };
}

/** `counter.goalStreak` is advanced to today. */
export function summarizeCounter(
  counter: Counter,
  { todayNet, periodNet }: CurrentNets,
  calendar: Calendar,
): CounterSummary {
  const { goal } = counter;
  const goalProgress = goal && computeGoalProgress(goal, periodNet);
  return {
    counter,
    value: getDisplayedValue(counter, calendar),
    todayNet,
    streak: summarizeStreak(counter, goalProgress, calendar),
    goalProgress,
  };
}
