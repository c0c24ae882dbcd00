import { roundAmount } from './amount';
import { isAtBound } from './bounds';
import type { CounterSummary } from './counterSummary';

/**
 * - `goal`: the step reached an `atLeast` goal.
 * - `limit`: the step reached a bound, or reached or passed an `atMost` goal.
 */
export type Milestone = 'goal' | 'limit';

/** `summary` is the state after a step of `delta`. */
export function getMilestone(
  summary: CounterSummary,
  delta: number,
): Milestone | null {
  if (summary.goalProgress && delta > 0) {
    const { goal, net } = summary.goalProgress;
    const previousNet = roundAmount(net - delta);
    if (
      goal.kind === 'atLeast' &&
      previousNet < goal.amount &&
      net >= goal.amount
    ) {
      return 'goal';
    }
    if (
      goal.kind === 'atMost' &&
      previousNet <= goal.amount &&
      net >= goal.amount
    ) {
      return 'limit';
    }
  }
  const kind = delta > 0 ? 'inc' : 'dec';
  return isAtBound(summary.value, summary.counter, kind) ? 'limit' : null;
}
