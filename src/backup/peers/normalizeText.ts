/** Trims `text` and replaces control characters, which no field of the app can hold. */
export function normalizeText(text: string): string {
  // eslint-disable-next-line no-control-regex -- The pattern is meant to match them.
  return text.replace(/[\u0000-\u001F]+/g, ' ').trim();
}
