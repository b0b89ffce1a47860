const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

/** Directories of src/, from the top layer down. A layer imports only itself and lower layers. */
const LAYERS = [
  ['navigation'],
  ['user', 'staff', 'admin', 'screens'],
  ['components', 'hooks'],
  ['stores'],
  ['drafts', 'services'],
  ['api'],
  ['utils', 'constants', 'locales'],
];
const ROLES = ['user', 'staff', 'admin'];
const TEST_FILES = ['**/*.test.js', 'src/testing/**'];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
    except: ['./generated'],
    message: 'A layer must not import a layer above it.',
  })),
  ...ROLES.map((role) => ({
    target: `./src/${role}`,
    from: toSourcePaths(ROLES.filter((otherRole) => otherRole !== role)),
    message: 'Roles must not import each other.',
  })),
  {
    target: toSourcePaths(LAYERS.flat().filter((directory) => directory !== 'services')),
    from: './src/services',
    message: 'Reach device services through useServices().',
  },
  {
    target: ['./src', './index.js'],
    from: ['./dev', './src/testing'],
    message: 'Production code must not import stand-ins.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/build/', 'server/', 'android/', 'ios/', '**/.expo/', 'src/api/generated/'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ObjectExpression:has(> Property[key.name='flexBasis']):has(> Property[key.name='flexGrow']) > Property[key.name='flexShrink']",
          message:
            'Yoga ignores flexBasis on a sole child with flexGrow and flexShrink, so its row never wraps.',
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', 'scripts/**', 'dev/runner/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
