import * as v from 'valibot';
import { amountSchema } from './amount';
import type { CounterFields } from './counter';
import type { FieldError } from './fieldError';
import { GOAL_KINDS } from './goal';
import { PERIODS } from './period';
import { createTextSchema } from './text';

export const MAX_COUNTER_NAME_LENGTH = 40;
export const MAX_SUFFIX_LENGTH = 10;

export type CounterFieldErrors = Partial<
  Record<keyof CounterFields, FieldError>
>;

const goalSchema = v.pipe(
  v.object({
    kind: v.picklist(GOAL_KINDS),
    amount: amountSchema,
    period: v.picklist(PERIODS),
  }),
  v.check(goal => goal.kind === 'atMost' || goal.amount > 0, 'notPositive'),
  v.check(goal => goal.amount >= 0, 'negative'),
);

/** Validates the editor and the import. Messages of typed fields are `FieldError` codes. */
export const counterFieldsSchema = v.pipe(
  v.object({
    name: v.pipe(
      createTextSchema(MAX_COUNTER_NAME_LENGTH, 'counterNameTooLong'),
      v.nonEmpty('nameRequired'),
    ),
    color: v.pipe(v.string(), v.hexColor()),
    startValue: amountSchema,
    step: v.pipe(amountSchema, v.gtValue(0, 'notPositive')),
    suffix: createTextSchema(MAX_SUFFIX_LENGTH, 'suffixTooLong'),
    min: v.nullable(v.pipe(amountSchema, v.minValue(0, 'negativeMin'))),
    max: v.nullable(amountSchema),
    locked: v.boolean(),
    categoryId: v.nullable(v.string()),
    autoResetPeriod: v.optional(v.picklist(['none', ...PERIODS]), 'none'),
    goal: v.optional(v.nullable(goalSchema), null),
  }),
  v.forward(
    v.check(
      ({ min, max }) => min === null || max === null || min < max,
      'maxNotAboveMin',
    ),
    ['max'],
  ),
  v.forward(
    v.check(
      ({ min, startValue }) => min === null || startValue >= min,
      'belowMin',
    ),
    ['startValue'],
  ),
  v.forward(
    v.check(
      ({ max, startValue }) => max === null || startValue <= max,
      'aboveMax',
    ),
    ['startValue'],
  ),
);

/**
 * The first error of each field. `currentValue` is the value that an existing
 * counter would show with `fields`, or null for a new counter.
 */
export function validateCounterFields(
  fields: CounterFields,
  currentValue: number | null,
): CounterFieldErrors {
  const errors: CounterFieldErrors = {};
  for (const issue of v.safeParse(counterFieldsSchema, fields).issues ?? []) {
    const fieldName = issue.path?.[0].key as keyof CounterFields;
    errors[fieldName] ??= issue.message as FieldError;
  }
  if (
    currentValue !== null &&
    fields.min !== null &&
    currentValue < fields.min
  ) {
    errors.min ??= 'minAboveValue';
  }
  if (
    currentValue !== null &&
    fields.max !== null &&
    currentValue > fields.max
  ) {
    errors.max ??= 'maxBelowValue';
  }
  return errors;
}
