import { isAtBound } from './bounds';
import type { CounterFields } from './counter';
import type { StepKind } from './countEvent';

/** Whether a tap on + or − would be counted while `counter` shows `value`. */
export function isStepAllowed(
  value: number,
  counter: CounterFields,
  kind: StepKind,
): boolean {
  return !counter.locked && !isAtBound(value, counter, kind);
}
