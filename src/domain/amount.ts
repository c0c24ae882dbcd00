import * as v from 'valibot';

/** The largest magnitude of a value, step, bound or goal. */
export const MAX_AMOUNT = 999_999_999.99;

/** The largest magnitude in an event. Up to it, a double holds hundredths exactly. */
export const MAX_HISTORICAL_AMOUNT = 1e13;

export function toHundredths(amount: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(amount * 100) + 0;
}

export function fromHundredths(hundredths: number): number {
  return hundredths / 100;
}

/** Rounds to 2 decimals and never returns -0. */
export function roundAmount(amount: number): number {
  return fromHundredths(toHundredths(amount));
}

export function sumAmounts(amounts: number[]): number {
  return fromHundredths(
    amounts.reduce((sum, amount) => sum + toHundredths(amount), 0),
  );
}

/** Issue messages are `FieldError` codes. */
export const amountSchema = v.pipe(
  v.number('notANumber'),
  v.check(amount => Math.abs(amount) <= MAX_AMOUNT, 'tooLarge'),
  v.check(amount => roundAmount(amount) === amount, 'tooManyDecimals'),
);
