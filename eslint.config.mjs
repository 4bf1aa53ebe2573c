import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Returns a zone that lets `layer` import only itself and `allowedLayers` from src/. */
function restrictLayer(layer, allowedLayers) {
  return { target: `./src/${layer}`, from: './src', except: [layer, ...allowedLayers] };
}

export default defineConfig(
  { ignores: ['android', 'ios', 'build'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,mjs}', '{__tests__,test}/**/*.{ts,tsx}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.json'] })],
    },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': ['error', { additionalHooks: '^use(Paged)?Query$' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            restrictLayer('domain', []),
            restrictLayer('components', ['domain']),
            restrictLayer('storage', ['domain']),
            restrictLayer('device', ['domain', 'storage']),
            restrictLayer('state', ['domain', 'storage', 'device']),
            restrictLayer('actions', ['domain', 'storage', 'device', 'state']),
            {
              target: ['./src/App.tsx', './src/screens', './src/actions', './src/state'],
              from: './src/device/native',
            },
            { target: ['./src', './index.tsx'], from: ['./dev', './test', './bench', './scripts'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,storage}/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|redux|expo)' }] }],
    },
  },
);
