// Jest covers what runs on the phone. core/, server/ and sync run under node:test.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'color',
  'double-metaphone',
  'kdbush',
  'supercluster',
  'uuid',
];

export default {
  preset: 'jest-expo',
  testMatch: [
    '<rootDir>/__tests__/{app,components,constants,hooks,lib,stores}/**/*.test.js',
  ],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/__tests__/support/native/setUp.js',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
  transform: {
    '\\.[jt]sx?$': '<rootDir>/__tests__/support/native/transformer.cjs',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
  // With an empty cache, a test compiles the modules that it first reaches.
  testTimeout: 180_000,
};
