const FOUNDATION = ['domain', 'services'];
const PRESENTATION = [...FOUNDATION, 'i18n', 'theme'];
const APPLICATION = [
  ...PRESENTATION,
  'components',
  'storage',
  'backup',
  'state',
];

/** The directories of src that each directory may import. */
const ALLOWED_LAYERS = {
  domain: [],
  services: ['domain'],
  i18n: FOUNDATION,
  theme: FOUNDATION,
  storage: FOUNDATION,
  backup: [...FOUNDATION, 'storage'],
  state: [...FOUNDATION, 'i18n', 'storage', 'backup'],
  components: PRESENTATION,
  hooks: [...APPLICATION, 'navigation'],
  screens: [...APPLICATION, 'navigation', 'hooks'],
  navigation: [...APPLICATION, 'hooks', 'screens'],
  native: APPLICATION,
};

/** Benchmarks and the fast tests load these in plain Node. */
const REACT_FREE_LAYERS = ['domain', 'storage', 'backup', 'state'];

const REACT_PATTERN = {
  regex: '^@?react($|[-/])',
  message: 'This file must run without React and React Native.',
};

const OTHER_SCREEN_PATTERN = {
  regex: '^\\.\\./(?!\\.\\./|common/)',
  message:
    'Code that two screens use belongs in components, hooks or screens/common.',
};

const PRODUCTION_PATTERNS = [
  {
    regex: '^(\\.\\.?/)+(dev|test|e2e|scripts|__tests__)/',
    message: 'Production code must not import development code.',
  },
  {
    regex:
      '^(date-fns|date-fns/locale|lucide-react-native|lucide-react-native/icons)$',
    allowTypeImports: true,
    message:
      'Metro does not tree-shake: import one function or icon by its path.',
  },
];

function createLayerPattern(name, allowedLayers) {
  const forbiddenLayers = Object.keys(ALLOWED_LAYERS).filter(
    layer => layer !== name && !allowedLayers.includes(layer),
  );
  return {
    regex: `^((\\.\\./)+|\\./src/)(${forbiddenLayers.join('|')})/`,
    message: `${name} must not import ${forbiddenLayers.join(', ')}.`,
  };
}

function restrictImports(filePattern, patterns) {
  return {
    files: [filePattern],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...PRODUCTION_PATTERNS, ...patterns] },
      ],
    },
  };
}

export const importConfigs = [
  restrictImports('index.js', []),
  restrictImports('App.tsx', [
    createLayerPattern('App', [...ALLOWED_LAYERS.screens, 'screens']),
  ]),
  ...Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) =>
    restrictImports(`src/${layer}/**`, [
      createLayerPattern(layer, allowedLayers),
      ...(REACT_FREE_LAYERS.includes(layer) ? [REACT_PATTERN] : []),
    ]),
  ),
  restrictImports('src/screens/*/*', [
    createLayerPattern('screens', ALLOWED_LAYERS.screens),
    OTHER_SCREEN_PATTERN,
  ]),
  restrictImports('src/i18n/**/*.ts', [
    createLayerPattern('i18n', ALLOWED_LAYERS.i18n),
    REACT_PATTERN,
  ]),
];
