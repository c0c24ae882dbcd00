import { removeUnstorableCharacters } from '../../domain/text';

/** Trims `text` and replaces control characters, which no field of the app can hold. */
export function normalizeText(text: string): string {
  // eslint-disable-next-line no-control-regex -- The pattern is meant to match them.
  const spacedText = text.replace(/[\u0000-\u001F]+/g, ' ');
  return removeUnstorableCharacters(spacedText).trim();
}
