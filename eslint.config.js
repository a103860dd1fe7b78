import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { noFolderCycle } from './scripts/checks/folderCycles.js';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', '**/__mocks__/**', '**/jest*'];

/** The app's folders from top to bottom. Each may import only from its own row and those below. */
const APP_LAYERS = [['app'], ['components', 'providers'], ['hooks'], ['lib'], ['store'], ['theme']];

const inApp = (folders) => folders.map((folder) => `./mobile/${folder}`);

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: inApp(layer),
  from: inApp(APP_LAYERS.slice(0, index + 1).flat()),
  message: 'Imports go downward: app > components, providers > hooks > lib > store > theme.',
}));

const workspaceZones = [
  { target: './contract', from: ['./server', './mobile'], message: 'The contract stands alone.' },
  { target: './server', from: './mobile', message: 'The server and the app share only the contract.' },
  { target: './mobile', from: './server/src', message: 'The server and the app share only the contract.' },
];

const zones = (list) => ['error', { basePath: import.meta.dirname, zones: list }];

/** Every imported package is declared in one of these folders' manifests or, given none, in the nearest. */
const declaredIn = (...folders) => ({
  'import/no-extraneous-dependencies': [
    'error',
    { includeTypes: true, packageDir: folders.map((folder) => `${import.meta.dirname}/${folder}`) },
  ],
});

const concernsOnlyTheApp = ({ rules = {} }) =>
  Object.keys(rules).some((rule) => /^(react|expo)\//.test(rule));

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/coverage/',
    'data/',
    'demo-data/',
    'mobile/{ios,android,public}/',
    'playwright-report/',
    'test-results/',
  ]),
  expo.map((config) =>
    concernsOnlyTheApp(config) ? { ...config, files: ['mobile/**/*.{js,ts,tsx}'] } : config,
  ),
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: `${import.meta.dirname}/mobile/tsconfig.json`,
          extensions: ['.ts', '.tsx', '.native.ts', '.native.tsx', '.web.ts', '.web.tsx', '.js', '.json'],
        },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': zones([...workspaceZones, ...layerZones]),
      ...declaredIn(),
      // tsc checks these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // The root holds the server's libraries, and the tools that the workspaces share.
  { files: ['server/**'], rules: declaredIn('.', 'server') },
  { files: ['contract/**/*.{test,fixtures}.ts', 'mobile/assets/**'], rules: declaredIn('.', 'contract') },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // Metro takes pictures and fonts through require.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|ttf|otf)$'] }],
      // A zod schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['contract/src/**', 'server/src/**', 'mobile/**'],
    plugins: { folders: { rules: { 'no-cycle': noFolderCycle } } },
    rules: { 'folders/no-cycle': 'error' },
  },
  {
    files: ['contract/src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*'] }] },
  },
  {
    files: ['mobile/app/**', 'mobile/components/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'axios', message: 'Screens reach the server through hooks.' },
      ],
    },
  },
  {
    files: TESTS,
    languageOptions: { globals: { jest: 'readonly', __dirname: 'readonly', Buffer: 'readonly' } },
    rules: {
      'import/no-restricted-paths': zones(workspaceZones),
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(it|test|describe)$/][property.name=/^(only|skip|fixme)$/]',
          message: 'Every test runs.',
        },
      ],
    },
  },
);
