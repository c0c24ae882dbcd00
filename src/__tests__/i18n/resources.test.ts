import { readdirSync, readFileSync } from 'node:fs';
import {
  MAX_COUNTER_NAME_LENGTH,
  MAX_SUFFIX_LENGTH,
} from '../../domain/counterSchema';
import { countCodePoints } from '../../domain/text';
import { LANGUAGE_CODES, type LanguageCode } from '../../i18n/languages';
import { RESOURCES } from '../../i18n/resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;
const COUNT_PLACEHOLDER = '{{count, number}}';

function flattenStrings(group: object, prefix = ''): [string, string][] {
  return Object.entries(group).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value as object, `${prefix}${key}.`),
  );
}

function getStrings(language: LanguageCode) {
  return new Map(flattenStrings(RESOURCES[language].translation));
}

function findKeys(
  language: LanguageCode,
  predicate: (key: string, text: string) => boolean,
) {
  return [...getStrings(language)]
    .filter(([key, text]) => predicate(key, text))
    .map(([key]) => key);
}

/** Every placeholder but the count, which has a test of its own. */
function listPlaceholders(text = '') {
  return (text.replace(COUNT_PLACEHOLDER, '').match(PLACEHOLDER) ?? []).sort();
}

/** The dotted literals in the app's source. A `${…}` matches one key segment. */
function readKeyPatterns() {
  const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter(path => /\.tsx?$/.test(path) && !path.startsWith('__tests__'))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .join('\n')
    .replace(/\${.*?}/g, '*');
  return [...source.matchAll(/(?<=['`])\w+\.[\w.*]+(?=['`])/g)].map(
    ([key]) =>
      new RegExp(`^${key.replaceAll('.', '\\.').replaceAll('*', '\\w+')}$`),
  );
}

const englishStrings = getStrings('en');

describe.each(LANGUAGE_CODES)('%s', language => {
  it('has the English keys, each plural in exactly its own CLDR forms', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = [...englishStrings.keys()].flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX, `_${category}`),
      ),
    );

    expect(new Set(getStrings(language).keys())).toEqual(new Set(expectedKeys));
  });

  it('has no empty string', () => {
    expect(findKeys(language, (_, text) => text.trim() === '')).toEqual([]);
  });

  it('has the English placeholders', () => {
    const mismatchedKeys = findKeys(language, (key, text) => {
      const englishText = englishStrings.get(
        key.replace(PLURAL_SUFFIX, '_other'),
      );
      return (
        listPlaceholders(text).join() !== listPlaceholders(englishText).join()
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });

  it('shows the count in each plural form that may cover several numbers', () => {
    const coversOneNumber = (key: string) =>
      language === 'ar' && /_(zero|one|two)$/.test(key);

    const keysWithoutCount = findKeys(
      language,
      (key, text) =>
        PLURAL_SUFFIX.test(key) &&
        !coversOneNumber(key) &&
        !text.includes(COUNT_PLACEHOLDER),
    );

    expect(keysWithoutCount).toEqual([]);
  });

  it.each([
    ['name', MAX_COUNTER_NAME_LENGTH],
    ['unit', MAX_SUFFIX_LENGTH],
  ])('keeps each template %s within %i characters', (field, maxLength) => {
    const oversizedKeys = findKeys(
      language,
      (key, text) =>
        key.startsWith('home.templates.') &&
        key.endsWith(field) &&
        countCodePoints(text) > maxLength,
    );

    expect(oversizedKeys).toEqual([]);
  });
});

it('has no English key that the source never uses', () => {
  const keyPatterns = readKeyPatterns();

  const unusedKeys = findKeys(
    'en',
    key =>
      !keyPatterns.some(pattern =>
        pattern.test(key.replace(PLURAL_SUFFIX, '')),
      ),
  );

  expect(unusedKeys).toEqual([]);
});

describe('Arabic', () => {
  // Android takes the direction from the first letter outside the isolated placeholders.
  it('starts every line right-to-left, apart from names and symbols', () => {
    const startsRtl = (line: string) =>
      /^[^A-Za-z]*[\u0621-\u064A\u200F]/.test(line);

    const ltrKeys = findKeys(
      'ar',
      (_, text) => !text.replace(PLACEHOLDER, '').split('\n').every(startsRtl),
    );

    expect(ltrKeys).toEqual([
      'common.appName',
      'common.proBadge',
      'peers.betterCounter.title',
      'peers.loop.title',
      'pro.title',
      'settings.about.fontLicense',
      'statistics.noValue',
    ]);
  });

  it('has no literal number, because the digits depend on the region', () => {
    expect(
      findKeys('ar', (_, text) => /\p{Nd}/u.test(text.replace('UTF-8', ''))),
    ).toEqual([]);
  });
});
