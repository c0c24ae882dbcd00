import * as v from 'valibot';
import type { FieldError } from './fieldError';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims the text and limits it to `maxLength` code points. */
export function createTextSchema(
  maxLength: number,
  tooLongError: FieldError,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(text => countCodePoints(text) <= maxLength, tooLongError),
  );
}
