import * as v from 'valibot';
import { amountSchema } from '../domain/amount';
import { getDisplayedValue } from '../domain/autoReset';
import { assertWithinBounds } from '../domain/bounds';
import type { CounterSummary } from '../domain/counterSummary';
import type { StepKind } from '../domain/countEvent';
import { getMilestone, type Milestone } from '../domain/milestone';
import {
  computeResetChange,
  computeSetChange,
  computeStepChange,
} from '../domain/valueChange';
import { appendEvent } from '../storage/appendEvent';
import { claimIdempotencyKey } from '../storage/counterRepository';
import { changeEvents } from './changeCounter';
import type { StateStore } from './StateStore';

interface StepResult {
  summary: CounterSummary;
  milestone: Milestone | null;
}

/** A tap on + or −. A call that repeats an earlier `idempotencyKey` changes nothing. */
export async function stepCounter(
  store: StateStore,
  counterId: string,
  kind: StepKind,
  idempotencyKey?: string,
): Promise<StepResult> {
  let delta = 0;
  const summary = await changeEvents(
    store,
    counterId,
    async ({ database, counter, context }) => {
      if (
        idempotencyKey &&
        !(await claimIdempotencyKey(database, counterId, idempotencyKey))
      ) {
        return counter;
      }
      const value = getDisplayedValue(counter, context);
      const change = computeStepChange({ ...counter, value }, kind);
      delta = change.delta;
      return appendEvent(database, counter, change, context);
    },
  );
  return {
    summary,
    milestone: delta === 0 ? null : getMilestone(summary, delta),
  };
}

export async function setCounterValue(
  store: StateStore,
  counterId: string,
  value: number,
): Promise<CounterSummary> {
  v.assert(amountSchema, value);
  return changeEvents(store, counterId, ({ database, counter, context }) => {
    assertWithinBounds(value, counter);
    const change = computeSetChange(getDisplayedValue(counter, context), value);
    return appendEvent(database, counter, change, context);
  });
}

/** Logs nothing if the counter already shows its start value. */
export function resetCounter(
  store: StateStore,
  counterId: string,
): Promise<CounterSummary> {
  return changeEvents(store, counterId, ({ database, counter, context }) =>
    getDisplayedValue(counter, context) === counter.startValue
      ? counter
      : appendEvent(
          database,
          counter,
          computeResetChange(counter.startValue),
          context,
        ),
  );
}
