/** Name prefixes of the packages that are published as ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@exodus/bytes',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'd3-',
  'encoding-sniffer',
  'flatbush',
  'internmap',
  'its-fine',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'victory-native',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/jest/environment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts'],
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { cwd: __dirname }],
    '\\.mjs$': ['babel-jest', { cwd: __dirname }],
    '\\.[ot]tf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!.*node_modules/)(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
  ],
  // In the compiled build, a worklet captures the whole react-native module.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  // With an empty cache, the first render in a file includes the Babel transform of its modules.
  testTimeout: 120_000,
};
