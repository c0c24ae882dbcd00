import type { Period } from './period';

export const GOAL_KINDS = ['atLeast', 'atMost'] as const;

export interface Goal {
  kind: (typeof GOAL_KINDS)[number];
  /** Above 0 for `atLeast`; 0 or more for `atMost`. */
  amount: number;
  period: Period;
}

export interface GoalProgress {
  goal: Goal;
  /** The sum of the period's deltas. */
  net: number;
  /** `net` over the goal's amount, clamped to the range 0 to 1. */
  fraction: number;
  /** `reached` applies to `atLeast` only, and `exceeded` to `atMost` only. */
  status: 'open' | 'reached' | 'exceeded';
}

export function isGoalMet(goal: Goal, net: number): boolean {
  return goal.kind === 'atLeast' ? net >= goal.amount : net <= goal.amount;
}

function getGoalStatus(goal: Goal, net: number): GoalProgress['status'] {
  if (goal.kind === 'atLeast') {
    return isGoalMet(goal, net) ? 'reached' : 'open';
  }
  return isGoalMet(goal, net) ? 'open' : 'exceeded';
}

export function computeGoalProgress(goal: Goal, net: number): GoalProgress {
  const fraction = net <= 0 ? 0 : Math.min(net / goal.amount, 1);
  return { goal, net, fraction, status: getGoalStatus(goal, net) };
}
