// Node and Chromium have these APIs, so no test would catch their use.

const HERMES_MESSAGE = 'Hermes lacks this API on at least one platform.';
const DOM_MESSAGE = 'A phone has no DOM.';
const ENTRY_POINT_MESSAGE = 'Pass a service in from the entry point instead.';
const CLOCK_MESSAGE =
  'Hermes caches the time zone: use Clock and domain/localDay.';

const MISSING_GLOBALS = ['crypto', 'structuredClone', 'TextDecoder', 'Buffer'];
const DOM_GLOBALS = [
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

const MISSING_API_SELECTORS = [
  'MemberExpression[property.name=/^(toSorted|formatToParts|formatRange)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="Intl"][property.name=/^(DisplayNames|DurationFormat|ListFormat|Locale|RelativeTimeFormat|Segmenter)$/]',
  'Property[key.name=/^(signDisplay|notation)$/]',
];

const BUILD_SWITCH_SELECTORS = [
  'Identifier[name="__DEV__"]',
  'BinaryExpression[left.property.name="OS"][right.value="web"]',
  'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
];

const SYSTEM_TIME_SELECTORS = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length!=1]',
  'MemberExpression[property.name=/^(get(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)|toLocale(Date|Time)String)$/]',
];

function restrictSelectors(selectors, message) {
  return selectors.map(selector => ({ selector, message }));
}

const PHONE_RESTRICTIONS = [
  {
    selector: 'ExportNamedDeclaration > VariableDeclaration[kind!="const"]',
    message:
      'Metro copies exports once, so importers would not see a later assignment.',
  },
  ...restrictSelectors(MISSING_API_SELECTORS, HERMES_MESSAGE),
  ...restrictSelectors(BUILD_SWITCH_SELECTORS, ENTRY_POINT_MESSAGE),
];

export const runtimeConfigs = [
  {
    files: ['App.tsx', 'index.js', 'src/**', 'dev/**'],
    ignores: ['src/__tests__/**', 'dev/browser/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
        ...DOM_GLOBALS.map(name => ({ name, message: DOM_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', ...PHONE_RESTRICTIONS],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/__tests__/**', 'src/native/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...PHONE_RESTRICTIONS,
        ...restrictSelectors(SYSTEM_TIME_SELECTORS, CLOCK_MESSAGE),
      ],
    },
  },
];
