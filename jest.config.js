/** Tests of the layers that import neither React nor React Native. */
const NODE_TESTS =
  '/src/__tests__/(domain|storage|state|backup|i18n|theme|faults|dev|scripts)/.*\\.test\\.ts$';

/** Dependencies that are published as ES modules, Flow or JSX. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@bacons/text-decoder',
  '@dr.pogodin/react-native-fs',
  '@sayem314/react-native-keep-awake',
  '@shopify/react-native-skia',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const baseProject = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
};

function createPlatformProject(platform) {
  return {
    ...baseProject,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testRegex: '/src/__tests__/.*\\.test\\.tsx?$',
    testPathIgnorePatterns: [NODE_TESTS],
    testEnvironment: '<rootDir>/test/jest/ReactNativeEnvironment.js',
    resolver: '<rootDir>/test/jest/resolver.js',
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: [
      'Array',
      'Error',
      'Math',
      'Object',
      'Reflect',
      'String',
      'Symbol',
      'globalThis',
    ],
    // Animations, toasts and `waitFor` then do not depend on the machine's speed.
    fakeTimers: {
      enableGlobally: true,
      doNotFake: ['nextTick', 'queueMicrotask'],
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: [
      ...baseProject.setupFilesAfterEnv,
      '<rootDir>/test/jest/setupReactNative.js',
    ],
  };
}

module.exports = {
  // With a cold cache, a file's first test also compiles React Native.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1GB',
  // A worker with a large heap takes longer than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
  projects: [
    { ...baseProject, displayName: 'node', testRegex: NODE_TESTS },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
