import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

/** Within a feature, imports point one way: routes, then service, then queries. */
function forbidLayers(files, layers) {
  const patterns = [{ regex: `(${layers.join('|')})\\.js$`, message: 'Imports go from routes to service to queries.' }];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['dist/', '.media/']),
  js.configs.recommended,
  {
    files: ['**/*.ts'],
    extends: [tseslint.configs.strict, importX.flatConfigs.typescript],
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            {
              target: './src',
              from: ['./dev', './tests', './bench'],
              message: 'Production code imports only from src/.',
            },
            { target: './dev', from: ['./tests', './bench'], message: 'The dev entry does not use test code.' },
            { target: '.', from: '..', except: [import.meta.dirname], message: 'The server does not import the app.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.ts', 'dev/**/*.ts', 'bench/**/*.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.source.json', tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/**/*.ts'],
    rules: { 'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  forbidLayers(['src/*/*routes.ts'], ['queries']),
  forbidLayers(['src/*/*service.ts'], ['routes']),
  forbidLayers(['src/*/*queries.ts'], ['routes', 'service']),
);
