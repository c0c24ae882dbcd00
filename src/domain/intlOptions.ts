/**
 * The base options of every `Intl` formatter. With the default matcher, Hermes
 * on Android replaces a tag that it lacks, such as `en-TH`, with the device's
 * locale in place of `en`.
 */
export const INTL_OPTIONS = { localeMatcher: 'lookup' } as const;
