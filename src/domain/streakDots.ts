import { filterTotals, sumDailyNets, type DailyTotal } from './dailyTotal';
import { computeGoalProgress, isGoalMet, type Goal } from './goal';
import type { LocalDay } from './localDay';
import {
  addPeriods,
  getPeriodRange,
  type Calendar,
  type Period,
} from './period';

const DOT_COUNT = 7;

/**
 * - `met`: an active day, or a period that met the goal.
 * - `missed`: a completed period that was inactive or below an `atLeast` goal.
 * - `exceeded`: a period above an `atMost` goal.
 * - `open`: today's period, while it is neither met nor exceeded.
 * - `untracked`: a period that ended before the counter's first day.
 */
type DotStatus = 'met' | 'missed' | 'exceeded' | 'open' | 'untracked';

interface PeriodOutcome {
  status: DotStatus;
  /** Progress towards the goal's amount, from 0 to 1. It is 0 with no goal. */
  fraction: number;
}

export interface StreakDot extends PeriodOutcome {
  period: Period;
  periodStart: LocalDay;
  /** Whether the period holds today. */
  isCurrent: boolean;
}

interface DotHistory {
  /** The earlier of the counter's creation day and the day of the user's first event. */
  firstDay: LocalDay;
  /** Every total from `getDotsStartDay` on. */
  totals: DailyTotal[];
}

const UNTRACKED: PeriodOutcome = { status: 'untracked', fraction: 0 };

function getDotPeriod(goal: Goal | null): Period {
  return goal?.period ?? 'day';
}

function evaluateActivity(
  totals: DailyTotal[],
  isCurrent: boolean,
): PeriodOutcome {
  if (totals.some(total => total.activeEventCount > 0)) {
    return { status: 'met', fraction: 0 };
  }
  return { status: isCurrent ? 'open' : 'missed', fraction: 0 };
}

function evaluateGoal(
  goal: Goal,
  totals: DailyTotal[],
  isCurrent: boolean,
): PeriodOutcome {
  const { status, net, fraction } = computeGoalProgress(
    goal,
    sumDailyNets(totals),
  );
  if (status === 'exceeded' || (status === 'open' && isCurrent)) {
    return { status, fraction };
  }
  return { status: isGoalMet(goal, net) ? 'met' : 'missed', fraction };
}

/** The first day of the oldest dot's period. */
export function getDotsStartDay(
  goal: Goal | null,
  { today, firstWeekday }: Calendar,
): LocalDay {
  const period = getDotPeriod(goal);
  const oldestDay = addPeriods(today, period, 1 - DOT_COUNT);
  return getPeriodRange(oldestDay, period, firstWeekday).firstDay;
}

/** The last seven days, or with a goal its last seven periods, oldest first. */
export function computeStreakDots(
  goal: Goal | null,
  history: DotHistory,
  calendar: Calendar,
): StreakDot[] {
  const period = getDotPeriod(goal);
  const startDay = getDotsStartDay(goal, calendar);

  return Array.from({ length: DOT_COUNT }, (_, index) => {
    const periodStart = addPeriods(startDay, period, index);
    const days = getPeriodRange(periodStart, period, calendar.firstWeekday);
    const totals = filterTotals(history.totals, days);
    const isCurrent = index === DOT_COUNT - 1;
    const isTracked = isCurrent || days.lastDay >= history.firstDay;
    const outcome = goal
      ? evaluateGoal(goal, totals, isCurrent)
      : evaluateActivity(totals, isCurrent);
    return {
      period,
      periodStart,
      isCurrent,
      ...(isTracked ? outcome : UNTRACKED),
    };
  });
}
