const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A directory imports only from its own layer and from the layers after it. */
const LAYERS = [['app'], ['components'], ['icons', 'hooks'], ['context'], ['stores'], ['api', 'services'], ['lib']];
const ENTRY_FILES = ['index.tsx', 'App.tsx'];
const TEST_FILES = ['**/__tests__/**', 'testing/**', 'e2e/**'];

const layerZones = LAYERS.map((directories, index) => ({
  target: directories,
  from: [...ENTRY_FILES, ...LAYERS.slice(0, index).flat()],
  message: `Imports point one way: ${LAYERS.map((layer) => layer.join(', ')).join(' → ')}.`,
}));
const releaseZone = {
  target: [...ENTRY_FILES, ...LAYERS.flat(), 'locales'],
  from: ['dev', 'testing', 'e2e'],
  message: 'Release code must not import dev or test code.',
};
const serverZone = {
  target: '.',
  from: 'server',
  message: 'The app knows the server only through api/generated.',
};

module.exports = defineConfig([
  globalIgnores(['server/', 'api/generated/', '**/dist/', '**/.expo/', '**/expo-env.d.ts', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [serverZone] }],
      // TypeScript checks these, and the rules parse every imported package to do the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: { import: true, types: 'types-last' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layerZones, releaseZone, serverZone] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'dev/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass the difference in through AppServices.' }],
      'no-restricted-properties': [
        'error',
        { object: 'router', property: 'push', message: 'Use router.navigate: a double tap pushes the screen twice.' },
        { object: 'router', property: 'back', message: 'Use useNavigateBack: a double tap closes two screens.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'Browser-preview code belongs in dev/.',
        },
      ],
    },
  },
  {
    files: ['e2e/**'],
    // Playwright names a fixture's callback `use`, and requires a destructuring pattern as its first parameter.
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
