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

/** Removes the zero-width marks that Arabic number formats put before a sign. */
export function removeDirectionMarks(text: string): string {
  return text.replace(/[\u061C\u200E\u200F]/g, '');
}
