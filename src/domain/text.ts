import * as v from 'valibot';
import type { FieldError } from './fieldError';

/** The group matches a valid surrogate pair, which is kept. */
const UNSTORABLE_CHARACTERS =
  /([\ud800-\udbff][\udc00-\udfff])|[\0\ufeff\ud800-\udfff]/g;

/**
 * Removes what would not survive the database or a backup: SQLite drivers end
 * text at U+0000, decoders drop U+FEFF, and UTF-8 has no unpaired surrogates.
 */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '$1');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims the text and limits it to `maxLength` code points. */
export function createTextSchema(
  maxLength: number,
  tooLongError: FieldError | 'messageTooLong',
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(removeUnstorableCharacters),
    v.trim(),
    v.check(text => countCodePoints(text) <= maxLength, tooLongError),
  );
}

/** Removes the zero-width marks that Arabic number formats put before a sign. */
export function removeDirectionMarks(text: string): string {
  return text.replace(/[\u061C\u200E\u200F]/g, '');
}
