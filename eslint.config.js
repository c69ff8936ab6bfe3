import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** The app's folders from the top down. Each may import from its own layer and from those below. */
const APP_LAYERS = [
  ['App.js', 'index.js'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['redux'],
  ['constants', 'utils', 'settings'],
].map((layer) => layer.map((name) => `./app/${name}`));

/** The server's folders from the bottom up. Each may import only from itself and from those before it. */
const SERVER_ORDER = [
  ...['core', 'db', 'http', 'jobs', 'gateways', 'storage', 'auth', 'alerts', 'records'],
  ...['templates', 'shifts', 'defects', 'prestarts', 'vehicles', 'people', 'imports', 'exports'],
  ...['routes', 'config.js', 'app.js', 'server.js', 'ops', 'demo', 'cli.js'],
];

const APP_TESTS = ['./app/__tests__', './app/test-utils'];

const zones = [
  { target: './domain', from: ['./app', './server'], message: 'The domain imports neither the app nor the server.' },
  { target: './server', from: './app', message: 'The server shares code with the app only through domain/.' },
  { target: APP_LAYERS.flat(), from: './server', message: 'The app shares code with the server only through domain/.' },
  {
    target: [...APP_LAYERS.flat(), './server/src', './domain/src'],
    from: [...APP_TESTS, './server/test', './e2e', './bench', './scripts'],
    message: 'Product code never imports tests or tools.',
  },
  ...SERVER_ORDER.map((name, at) => ({
    target: `./server/src/${name}`,
    from: './server/src',
    except: SERVER_ORDER.slice(0, at + 1).map((allowed) => `./${allowed}`),
    message: `A server folder imports only those before it: ${SERVER_ORDER.join(', ')}.`,
  })),
  ...APP_LAYERS.slice(1).map((layer, above) => ({
    target: layer,
    from: APP_LAYERS.slice(0, above + 1).flat(),
    message: 'Imports run down: navigation, screens, components, hooks, services, redux, constants/utils/settings.',
  })),
];

const THROUGH_HOOKS = {
  regex: '/(services|redux)/|^react-redux$|^@tanstack/|/useRuntime$',
  message: 'Screens and components reach services and the store through a hook.',
};

const IMPORT_ORDER = {
  groups: [
    ['builtin', 'external'],
    ['parent', 'sibling', 'index'],
  ],
  alphabetize: { order: 'asc', caseInsensitive: true },
};

const withoutGlobals = (names) => Object.fromEntries(Object.keys(names).map((name) => [name, 'off']));

const REACT_RULES = expo.flatMap(({ rules = {} }) => Object.keys(rules)).filter((name) => name.startsWith('react'));

export default defineConfig([
  globalIgnores(['app/dist*', 'app/.expo', 'app/ios', 'app/android', 'data']),
  expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-restricted-paths': ['error', { zones, basePath: import.meta.dirname }],
      // These parse every imported package, which takes most of a run, and misread CommonJS ones.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // React's rules are the slowest, and only the app has components.
    ignores: ['app/**'],
    rules: Object.fromEntries(REACT_RULES.map((name) => [name, 'off'])),
  },
  {
    files: ['server/**', 'domain/**', 'scripts/**'],
    languageOptions: { globals: withoutGlobals(globals.browser) },
  },
  {
    files: ['domain/src/**'],
    languageOptions: { globals: globals['shared-node-browser'] },
  },
  {
    files: ['server/**', 'domain/test/**', 'scripts/**', 'bench/**', 'e2e/**', '*.js'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  {
    // The installed package has only the root's dependencies, and no workspaces.
    files: ['server/src/**'],
    rules: {
      'import/no-extraneous-dependencies': ['error', { devDependencies: false, packageDir: import.meta.dirname }],
      'no-restricted-imports': ['error', { name: '@prestart/domain', message: "Import '#domain'." }],
    },
  },
  {
    files: ['app/**'],
    rules: { 'no-console': 'error', 'import/order': ['error', IMPORT_ORDER] },
  },
  {
    files: ['app/screens/**', 'app/components/**', 'app/navigation/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [THROUGH_HOOKS] }] },
  },
  {
    files: ['app/*.config.js', 'app/buildSettings.js', 'app/plugins/*.js', 'app/iconsInUse.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['app/__tests__/**', 'app/test-utils/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'no-console': 'off' },
  },
]);
