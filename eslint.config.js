import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import imports from 'eslint-plugin-import';
import globals from 'globals';

const APP_CODE = ['frontend/**/*.js', 'dev/app/**/*.js', 'providers/app/**/*.js'];

// Each backend domain may import only the ones before it.
const DOMAINS = [
  'core',
  'accounts',
  'notifications',
  'media',
  'credits',
  'catalogue',
  'verification',
  'search',
  'boosts',
  'flow',
  'demand',
  'orders',
  'chat',
  'spending',
  'moderation',
  'erasure',
];

const ban = (target, from) => ({ target, from });
const app = (...folders) => folders.map((folder) => `frontend/src/${folder}`);

const IMPORT_DIRECTION = [
  ban(['backend/src', 'backend/*.js', 'frontend/src', 'frontend/*.js'], ['dev', 'test', 'bench']),
  ban(['providers/*/*.js', 'providers/*/src/**'], ['dev', 'test', 'bench', 'backend', 'frontend']),
  ban('common/src', ['backend', 'frontend', 'providers', 'dev', 'test', 'bench']),
  ban(['backend/src', 'backend/*.js'], ['frontend', 'providers']),
  ban('frontend/src', ['backend', 'providers']),
  ban(app('screens'), app('navigation')),
  ban(app('components'), app('navigation', 'screens')),
  ban(app('hooks'), app('navigation', 'screens', 'components')),
  ban(app('store', 'services'), app('navigation', 'screens', 'components', 'hooks')),
  ban(
    app('utils', 'constants'),
    app('navigation', 'screens', 'components', 'hooks', 'store', 'services'),
  ),
  ...DOMAINS.slice(0, -1).map((domain, index) =>
    ban(
      `backend/src/${domain}`,
      DOMAINS.slice(index + 1).map((later) => `backend/src/${later}`),
    ),
  ),
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', '**/test-results/']),
  js.configs.recommended,
  {
    files: APP_CODE,
    extends: [expo],
    // Browsers define these too, which would hide a missing import.
    rules: {
      'no-restricted-globals': [
        'error',
        'Text',
        'Image',
        'Screen',
        'Keyboard',
        'name',
        'navigation',
        'origin',
        'status',
        'close',
        'open',
        'confirm',
        'top',
        'screen',
        'event',
        'length',
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    ignores: APP_CODE,
    plugins: { import: imports },
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'frontend/test/**', 'providers/app/test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['test/browser/**/*.js', 'bench/app/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    // This resolver reads `exports` maps, so a name that a workspace lacks is caught.
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import/default': 'error',
      'import/named': 'error',
      'import/namespace': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_DIRECTION },
      ],
    },
  },
]);
