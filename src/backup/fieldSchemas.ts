import { maxTime, minutesInDay } from 'date-fns/constants';
import * as v from 'valibot';
import { MAX_HISTORICAL_AMOUNT, roundAmount } from '../domain/amount';
import { isLocalDay } from '../domain/localDay';
import { removeUnstorableCharacters } from '../domain/text';

/** Within this range the year has four digits in every time zone. */
const MIN_TIMESTAMP = Date.parse('0001-01-01T00:00:00Z');
const MAX_TIMESTAMP = Date.parse('9999-01-01T00:00:00Z');

/** It loses every merge. */
export const MISSING_UPDATED_AT = '1970-01-01T00:00:00.000Z';

function createMagnitudeSchema(maxMagnitude: number): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.minValue(-maxMagnitude),
    v.maxValue(maxMagnitude),
  );
}

export function isStorableTimestamp(timestamp: number): boolean {
  return timestamp >= MIN_TIMESTAMP && timestamp < MAX_TIMESTAMP;
}

export const idSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.check(id => removeUnstorableCharacters(id) === id),
);

export const localDaySchema = v.pipe(v.string(), v.check(isLocalDay));

/** ISO 8601 with an offset, parsed to milliseconds since the Unix epoch. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform(text => Date.parse(text)),
  v.check(isStorableTimestamp),
);

/** ISO 8601 normalised to UTC, so that string order is chronological order. */
export const isoTimeSchema = v.pipe(
  timestampSchema,
  v.transform(timestamp => new Date(timestamp).toISOString()),
);

export const updatedAtSchema = v.nullish(isoTimeSchema, MISSING_UPDATED_AT);

/** Capped at half the limit, so that the next export is valid after the app adds to it. */
export const integerSchema = v.pipe(
  createMagnitudeSchema(maxTime),
  v.integer(),
  v.toMaxValue(maxTime / 2),
);

export const streakLengthSchema = v.pipe(integerSchema, v.minValue(0));

export const utcOffsetSchema = createMagnitudeSchema(minutesInDay);

/** A replay can take a past value or a `set`'s delta beyond the bounds and `MAX_AMOUNT`. */
export const historicalAmountSchema = v.pipe(
  createMagnitudeSchema(MAX_HISTORICAL_AMOUNT),
  v.check(amount => roundAmount(amount) === amount),
);
