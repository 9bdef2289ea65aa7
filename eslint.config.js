import { builtinModules } from 'node:module';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const PACKAGE_SOURCE_FILES = ['packages/*/src/**/*.ts'];
const MOBILE_SOURCE_FILES = ['apps/mobile/src/**/*.{ts,tsx}'];
const SERVER_SOURCE_FILES = ['apps/server/src/**/*.ts'];
const SOURCE_FILES = [...PACKAGE_SOURCE_FILES, ...MOBILE_SOURCE_FILES, ...SERVER_SOURCE_FILES];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@mhpdev/react-native-speech',
  '@nozbe/watermelondb/adapters/lokijs',
  '@nozbe/watermelondb/adapters/sqlite',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  '@sayem314/react-native-keep-awake',
  'react-native-background-actions',
  'react-native-camera-kit',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-iap',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-notify-kit',
  'react-native-passkey',
  'react-native-permissions',
  'react-native-share',
  'react-native-video',
  'react-native-view-shot',
];

const DEV_IMPORTS = { regex: '/(dev|test)/', message: 'src/ must not import dev/ or test/.' };
const APP_IMPORTS = {
  regex: '^@hiking/(mobile|server)|\\.\\./(apps/)?(mobile|server)/',
  message: 'An app must not be imported by a package or by the other app.',
};
const NODE_IMPORTS = {
  regex: `^(node:|(${builtinModules.join('|')})$)`,
  message: 'Node modules are unavailable on Hermes.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|@react-|@nozbe/|fastify|kysely|pg$)',
  message: 'packages/ must not import a React, server or database module.',
};
const DEVICE_IMPORTS = {
  group: DEVICE_LIBRARIES,
  message: 'Only src/native/ imports a device library; use its interface in src/platform/.',
};
const ADAPTER_IMPORTS = {
  regex: '^\\..*/(native|adapters)/',
  message: 'Only entry points import src/native/ and src/adapters/.',
};

const GLOBALS_MISSING_ON_HERMES = [
  'Buffer',
  'DOMParser',
  'TextDecoder',
  'WebAssembly',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'process',
  'structuredClone',
  'window',
];

const PROPERTIES_MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];

const HERMES_MESSAGE = 'Hermes does not provide it.';

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, APP_IMPORTS, ...patterns] }],
  };
}

export default defineConfig(
  globalIgnores([
    '**/.cache/',
    '**/dist/',
    '**/generated/',
    'apps/mobile/{android,ios,vendor}/',
    '{data,screenshots,storage,test-results}/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
    },
  },
  {
    files: [...PACKAGE_SOURCE_FILES, ...MOBILE_SOURCE_FILES],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_ON_HERMES.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_ON_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'src/ must not branch on the browser; pass a service from dev/ instead.',
        },
        {
          selector: "CallExpression[callee.property.name='select'] Property[key.name='web']",
          message: 'src/ must not branch on the browser; pass a service from dev/ instead.',
        },
      ],
    },
  },
  {
    files: PACKAGE_SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(NODE_IMPORTS, FRAMEWORK_IMPORTS),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'packages/ takes the current time as a parameter.',
        },
      ],
    },
  },
  {
    files: MOBILE_SOURCE_FILES,
    ignores: TEST_FILES,
    rules: restrictImports(NODE_IMPORTS, DEVICE_IMPORTS, ADAPTER_IMPORTS),
  },
  {
    files: ['apps/mobile/src/native/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(NODE_IMPORTS),
  },
  { files: SERVER_SOURCE_FILES, ignores: TEST_FILES, rules: restrictImports(ADAPTER_IMPORTS) },
  {
    files: ['apps/server/src/main.ts', 'apps/server/src/{adapters,cli}/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(),
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
);
