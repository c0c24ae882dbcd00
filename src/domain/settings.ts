import * as v from 'valibot';

export const THEME_SETTINGS = ['light', 'dark', 'system'] as const;

export const MAX_DAY_START_HOUR = 6;

/** Every field has a default, so a record from an older version parses. */
export const settingsSchema = v.object({
  theme: v.optional(v.picklist(THEME_SETTINGS), 'system'),
  pureBlack: v.optional(v.boolean(), false),
  dynamicColor: v.optional(v.boolean(), false),
  /** A language code, or `system`. An unsupported code acts as `system`. */
  language: v.optional(v.string(), 'system'),
  haptics: v.optional(v.boolean(), true),
  dayStartHour: v.optional(
    v.pipe(
      v.number(),
      v.integer(),
      v.minValue(0),
      v.maxValue(MAX_DAY_START_HOUR),
    ),
    0,
  ),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});
