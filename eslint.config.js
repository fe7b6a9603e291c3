import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const WORKSPACES = ['server', 'bridge', 'mobile', 'dev', 'e2e', 'bench'];
const REACT_NATIVE_FILES = ['mobile/**/*.{js,jsx}', 'dev/preview/**/*.{js,jsx}'];
const TEST_FILES = ['**/*.test.{js,jsx}', '**/tests/**', '**/testing/**'];

const NATIVE_MODULE_RESTRICTIONS = [
  { name: '@notifee/react-native' },
  { name: '@react-native-async-storage/async-storage' },
  { name: '@react-native-community/datetimepicker' },
  { name: '@react-native-community/netinfo' },
  { name: 'expo-secure-store' },
  { name: 'react-native-passkeys' },
  { name: 'react-native', importNames: ['Alert'] },
].map((restriction) => ({ ...restriction, message: 'Import it in mobile/adapters only.' }));

/** Lets the shipped code of `workspace` import no workspace but domain, and no test support. */
function createImportRule(workspace, restrictedPaths = []) {
  const otherWorkspaces = WORKSPACES.filter((name) => name !== workspace).join('|');
  const patterns = [
    {
      regex: `^(@inglenook/|(\\.\\./)+)(${otherWorkspaces})(/|$)`,
      message: `${workspace} may import no other workspace than domain.`,
    },
    { regex: '/testing/', message: 'Shipped code may not import test support.' },
  ];
  return { 'no-restricted-imports': ['error', { patterns, paths: restrictedPaths }] };
}

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/data', 'mobile/android', 'mobile/ios']),
  { files: ['**/*.{js,jsx,cjs,mjs}'], extends: [js.configs.recommended] },
  { ignores: REACT_NATIVE_FILES.concat('domain/**'), languageOptions: { globals: globals.node } },
  { files: REACT_NATIVE_FILES, extends: [expoConfig] },
  {
    files: TEST_FILES.map((pattern) => `mobile/${pattern}`),
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    rules: {
      eqeqeq: 'error',
      'no-else-return': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  ...['domain', 'server', 'bridge', 'mobile'].map((workspace) => ({
    files: [`${workspace}/**/*.{js,jsx}`],
    ignores: TEST_FILES,
    rules: createImportRule(workspace),
  })),
  {
    files: ['mobile/**/*.{js,jsx}'],
    ignores: [...TEST_FILES, 'mobile/adapters/**'],
    rules: { ...createImportRule('mobile', NATIVE_MODULE_RESTRICTIONS), 'no-console': 'error' },
  },
]);
