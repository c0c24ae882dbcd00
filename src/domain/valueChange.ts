import { MAX_HISTORICAL_AMOUNT, roundAmount } from './amount';
import { assertWithinBounds, clampToBounds, isAtBound } from './bounds';
import type { Counter } from './counter';
import type { StepKind, ValueChange } from './countEvent';
import { RejectionError } from './RejectionError';

const HISTORICAL_BOUNDS = {
  min: -MAX_HISTORICAL_AMOUNT,
  max: MAX_HISTORICAL_AMOUNT,
};

/** Throws `RejectionError` for a sum that a backup could not hold. */
function addAmounts(left: number, right: number): number {
  const sum = roundAmount(left + right);
  assertWithinBounds(sum, HISTORICAL_BOUNDS);
  return sum;
}

/** `delta` is not 0; its sign decides the kind. */
export function computeDeltaChange(value: number, delta: number): ValueChange {
  return {
    kind: delta > 0 ? 'inc' : 'dec',
    delta,
    valueAfter: addAmounts(value, delta),
  };
}

/** One step, clamped to the bounds. Throws `RejectionError` at a bound. */
export function computeStepChange(
  counter: Pick<Counter, 'value' | 'step' | 'min' | 'max'>,
  kind: StepKind,
): ValueChange {
  const { value, step } = counter;
  if (isAtBound(value, counter, kind)) {
    throw new RejectionError(
      kind === 'inc' ? 'atMax' : 'atMin',
      clampToBounds(value, counter),
    );
  }
  const valueAfter = clampToBounds(
    roundAmount(kind === 'inc' ? value + step : value - step),
    counter,
  );
  return { kind, delta: roundAmount(valueAfter - value), valueAfter };
}

export function computeSetChange(
  value: number,
  valueAfter: number,
): ValueChange {
  return { kind: 'set', delta: addAmounts(valueAfter, -value), valueAfter };
}

/** The delta is 0 because a reset counts nothing. */
export function computeResetChange(valueAfter: number): ValueChange {
  return { kind: 'reset', delta: 0, valueAfter };
}

/** `change` applied to another `value`: steps keep their delta, the rest their result. */
export function reapplyChange(value: number, change: ValueChange): ValueChange {
  switch (change.kind) {
    case 'inc':
    case 'dec':
      return { ...computeDeltaChange(value, change.delta), kind: change.kind };
    case 'set':
      return computeSetChange(value, change.valueAfter);
    case 'reset':
      return computeResetChange(change.valueAfter);
  }
}
