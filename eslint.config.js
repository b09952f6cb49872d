import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Each folder, and the only folders of ours that it may import.
const MAY_IMPORT = {
  app: ['components', 'hooks', 'stores', 'lib', 'core', 'constants'],
  components: ['hooks', 'stores', 'lib', 'core', 'constants'],
  hooks: ['stores', 'lib', 'core', 'constants'],
  stores: ['lib', 'core', 'constants'],
  lib: ['core', 'constants'],
  constants: [],
  core: [],
  server: ['core'],
};

// The folders of components/. Each may import only those that come after it.
const ROOMS = [
  'shell',
  ...['settings', 'account', 'profile', 'dashboard', 'explore', 'map', 'list'],
  ...['compare', 'reflect', 'rank', 'visits', 'live', 'contacts', 'family'],
  'frame',
  ...[
    'score',
    'visit',
    'sync',
    'premium',
    'college',
    'aboutMe',
    'camera',
    'charts',
    'drafts',
  ].map((part) => `shared/${part}`),
  'ui',
].map((room) => `./components/${room}`);

const roomZones = ROOMS.slice(1).map((target, at) => ({
  target,
  from: ROOMS.slice(0, at + 1),
  message: 'Imports in components/ only point down ROOMS in eslint.config.js.',
}));

const writeZone = {
  target: ['./app', './components', './hooks'],
  from: './lib/sync/operations',
  message: 'Screens write through stores/actions.',
};

const layerZones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `./${folder}`,
  from: Object.keys(MAY_IMPORT)
    .filter((other) => other !== folder && !allowed.includes(other))
    .map((other) => `./${other}`),
  message: 'Imports only point down the table in docs/architecture.md.',
}));

const zones = [...layerZones, ...roomZones, writeZone];

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

export default defineConfig([
  { ignores: ['dist', 'data', 'ios', 'android', '.expo', 'test-results'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './jsconfig.json' } },
    },
    rules: {
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: [
            'builtin',
            'external',
            'internal',
            'parent',
            ['sibling', 'index'],
          ],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-undef': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['lib/**'],
    rules: forbidImports(['react'], 'lib/ holds no React.'),
  },
  {
    files: ['core/**'],
    rules: {
      ...forbidImports(
        ['react*', 'expo*', 'node:*', '@/*'],
        'core/ is pure, and Node loads it as it is.'
      ),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core/ has no clock: take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['{server,scripts,bench,e2e,__tests__}/**', '*.js', '**/*.cjs'],
    languageOptions: { globals: globals.node },
    // Only the app has its environment written in when it is bundled.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Playwright's fixtures call a function named `use`.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['__tests__/{app,components,constants,hooks,lib,stores,support}/**'],
    languageOptions: { globals: globals.jest },
  },
]);
