import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { LANGUAGE_CODES } from '../../src/i18n/languages';

const THEME_NAMES = ['light', 'dark', 'black'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];

const listSchema = v.pipe(
  v.string(),
  v.transform(text => text.split(',')),
);

const flagsSchema = v.object({
  /** Prefixes of scene names. */
  scene: listSchema,
  theme: v.pipe(listSchema, v.array(v.picklist(THEME_NAMES))),
  width: v.pipe(
    listSchema,
    v.array(v.pipe(v.string(), v.digits(), v.transform(Number))),
  ),
  language: v.pipe(listSchema, v.array(v.picklist(LANGUAGE_CODES))),
  output: v.string(),
  /** A running preview. Without it, the script starts its own. */
  url: v.optional(v.pipe(v.string(), v.url())),
});

export type Flags = v.InferOutput<typeof flagsSchema>;

export function parseFlags(): Flags {
  const { values } = parseArgs({
    options: {
      scene: { type: 'string', default: '' },
      theme: { type: 'string', default: THEME_NAMES.join() },
      width: { type: 'string', default: '320,390,768' },
      language: { type: 'string', default: 'en,de,ar' },
      output: { type: 'string', default: 'screenshots' },
      url: { type: 'string', default: process.env.PREVIEW_URL },
    },
  });
  return v.parse(flagsSchema, values);
}
