import { MAX_AMOUNT } from './amount';
import type { CounterFields } from './counter';
import type { StepKind } from './countEvent';
import { RejectionError } from './RejectionError';

type OptionalBounds = Pick<CounterFields, 'min' | 'max'>;

/** A bound that is not set defaults to ±`MAX_AMOUNT`. */
function getBounds({ min, max }: OptionalBounds): { min: number; max: number } {
  return { min: min ?? -MAX_AMOUNT, max: max ?? MAX_AMOUNT };
}

export function clampToBounds(value: number, counter: OptionalBounds): number {
  const { min, max } = getBounds(counter);
  return Math.min(Math.max(value, min), max);
}

export function assertWithinBounds(
  value: number,
  counter: OptionalBounds,
): void {
  const bound = clampToBounds(value, counter);
  if (value !== bound) {
    throw new RejectionError(value < bound ? 'belowMin' : 'aboveMax', bound);
  }
}

/**
 * Whether `value` is at or past the bound that a step of `kind` moves towards.
 * It can be past it when the date moves back into a period that had other bounds.
 */
export function isAtBound(
  value: number,
  counter: OptionalBounds,
  kind: StepKind,
): boolean {
  const { min, max } = getBounds(counter);
  return kind === 'inc' ? value >= max : value <= min;
}
