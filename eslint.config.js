import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import nodePlugin from 'eslint-plugin-n';
import promisePlugin from 'eslint-plugin-promise';
import reactPlugin from 'eslint-plugin-react';
import reactHooksPlugin from 'eslint-plugin-react-hooks';
import globals from 'globals';

const PRODUCT_WORKSPACES = ['frontend', 'backend', 'newsroom'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'bench'];

/** Forbids each key of `forbiddenImports` to import its values. Paths are relative to `root`. */
function buildZones(root, forbiddenImports) {
  return Object.entries(forbiddenImports).map(([target, sources]) => ({
    target: `${root}/${target}`,
    from: sources.map((source) => `${root}/${source}`),
  }));
}

const CLIENT_LAYERS = {
  screens: ['navigation'],
  state: ['navigation', 'screens', 'components'],
  services: ['navigation', 'screens', 'components', 'state'],
  components: ['navigation', 'screens', 'state', 'services'],
  theme: ['navigation', 'screens', 'state', 'services'],
  i18n: ['navigation', 'screens', 'components', 'state', 'services'],
  utils: ['navigation', 'screens', 'components', 'state', 'services'],
};

const IMPORT_ZONES = [
  ...[...PRODUCT_WORKSPACES, 'rules'].map((target) => ({
    target,
    from: [...PRODUCT_WORKSPACES, ...UNSHIPPED_DIRECTORIES].filter((name) => name !== target),
    except: ['./node_modules'],
  })),
  ...buildZones('frontend/src', CLIENT_LAYERS),
  ...buildZones('newsroom/src', CLIENT_LAYERS),
  ...buildZones('backend/src', {
    lib: ['routes', 'jobs', 'middleware', 'adapters'],
    routes: ['jobs', 'adapters'],
    jobs: ['routes', 'middleware', 'adapters'],
    middleware: ['routes', 'jobs', 'adapters'],
  }),
  {
    target: [
      'frontend/App.jsx',
      'frontend/src/!(services)/**',
      'frontend/src/services/*.js',
      'frontend/src/services/!(native)/**',
    ],
    from: 'frontend/src/services/native',
    message: 'Only entry points import native services.',
  },
];

export default [
  {
    ignores: ['**/dist/', '**/build/', 'dev/.data/', 'test-results/', 'frontend/{android,ios}/'],
  },
  js.configs.recommended,
  promisePlugin.configs['flat/recommended'],
  reactPlugin.configs.flat.recommended,
  reactPlugin.configs.flat['jsx-runtime'],
  {
    files: ['**/*.{js,jsx,cjs,mjs}'],
    plugins: { import: importPlugin, n: nodePlugin, 'react-hooks': reactHooksPlugin },
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    settings: {
      react: { version: 'detect' },
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { preserveSymlinks: false } },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'max-lines': ['error', 300],
      'import/default': 'error',
      'import/first': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-named-as-default': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      // Unlike import/no-unresolved, this rule understands a package's "exports".
      'n/no-missing-import': 'error',
      'promise/always-return': ['error', { ignoreLastCallback: true }],
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['{backend,dev,test,bench}/**', '**/*.{config,test}.js', 'frontend/scripts/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{newsroom,dev,test,bench}/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['frontend/**'],
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        requestAnimationFrame: 'readonly',
        requestIdleCallback: 'readonly',
        XMLHttpRequest: 'readonly',
      },
    },
  },
  {
    files: ['frontend/**/*.test.{js,jsx}', 'frontend/jest/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['backend/src/**', 'rules/**'],
    ignores: ['backend/src/environment.js', '**/*.test.js'],
    rules: { 'n/no-process-env': 'error' },
  },
  {
    files: ['backend/src/lib/**'],
    rules: { 'no-restricted-imports': ['error', 'express'] },
  },
];
