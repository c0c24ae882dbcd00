import { getDisplayedValue } from './autoReset';
import { clampToBounds } from './bounds';
import type { Counter, CounterFields } from './counter';
import {
  type CounterFieldErrors,
  validateCounterFields,
} from './counterSchema';
import type { Goal } from './goal';
import { parseAmount } from './parseAmount';
import type { Calendar, Period } from './period';

type AmountFieldName = 'startValue' | 'step' | 'goal' | 'min' | 'max';

export type TextFieldName = 'name' | 'suffix' | AmountFieldName;

/** `CounterFields` with each amount as typed. `goal` is the goal's amount. */
export interface CounterFormValues
  extends
    Omit<CounterFields, AmountFieldName>,
    Record<AmountFieldName, string> {
  goalKind: Goal['kind'] | 'none';
  goalPeriod: Period;
}

interface FormContext extends Calendar {
  localeTag: string;
  /** Undefined for a new counter. */
  counter: Counter | undefined;
}

export interface ParsedCounterForm {
  /** An amount that does not parse has a default value here, and an error. */
  fields: CounterFields;
  /** The value that the counter would show with `fields`. */
  displayedValue: number;
  errors: CounterFieldErrors;
}

export function createFormValues(
  fields: CounterFields,
  formatAmountInput: (amount: number) => string,
): CounterFormValues {
  const { min, max, goal } = fields;
  return {
    ...fields,
    startValue: formatAmountInput(fields.startValue),
    step: formatAmountInput(fields.step),
    min: min === null ? '' : formatAmountInput(min),
    max: max === null ? '' : formatAmountInput(max),
    goal: goal === null ? '' : formatAmountInput(goal.amount),
    goalKind: goal?.kind ?? 'none',
    goalPeriod: goal?.period ?? 'day',
  };
}

export function parseCounterForm(
  values: CounterFormValues,
  { localeTag, counter, ...calendar }: FormContext,
): ParsedCounterForm {
  const parseErrors: CounterFieldErrors = {};

  function parseField(fieldName: AmountFieldName): number | null {
    const { amount, error } = parseAmount(values[fieldName], localeTag);
    if (error) {
      parseErrors[fieldName] = error;
    }
    return amount ?? null;
  }

  const { goalKind: kind, goalPeriod: period } = values;
  const min = values.min.trim() === '' ? null : parseField('min');
  const max = values.max.trim() === '' ? null : parseField('max');
  const fields: CounterFields = {
    name: values.name.trim(),
    color: values.color,
    startValue: parseField('startValue') ?? clampToBounds(0, { min, max }),
    step: parseField('step') ?? 1,
    suffix: values.suffix.trim(),
    min,
    max,
    locked: values.locked,
    categoryId: values.categoryId,
    autoResetPeriod: values.autoResetPeriod,
    goal:
      kind === 'none'
        ? null
        : { kind, amount: parseField('goal') ?? 1, period },
  };
  const currentValue = counter
    ? getDisplayedValue({ ...counter, ...fields }, calendar)
    : null;
  return {
    fields,
    displayedValue: currentValue ?? fields.startValue,
    errors: { ...validateCounterFields(fields, currentValue), ...parseErrors },
  };
}
