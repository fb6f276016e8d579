import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const ownText = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Alert'],
  message: 'Use the ones in components/ui: they carry the font and direction, and work on web.',
};

export default defineConfig(
  globalIgnores(['dist', '.expo', '.data', '.demo-data', 'ios', 'android', 'test-results']),
  expo,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.strict] },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['internal', 'parent', 'sibling', 'index'],
          ],
          pathGroups: [{ pattern: '@{,tea,assets,modules}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
        },
      ],
      // tsc and the bundlers check these, and they cost most of the lint time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**'],
    ignores: ['src/components/ui/{Text,Input}.tsx'],
    rules: { 'no-restricted-imports': ['error', { paths: [ownText] }] },
  },
);
