import reactNative from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import typescript from 'typescript-eslint';

/** The app's layers, top to bottom. Each imports only from its own level and those below. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['usecases'],
  ['sync'],
  ['repositories', 'projections', 'store'],
  ['database', 'api'],
  ['services', 'theme', 'config'],
].map(level => level.map(layer => `./app/src/${layer}`));

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  {
    target: LAYERS.flat(),
    from: './app/src/navigation',
    except: ['./routes.ts'],
  },
  {
    target: ['./app/src/screens', './app/src/components'],
    from: ['./app/src/api', './app/src/database', './app/src/sync'],
  },
  { target: './core', from: ['./app', './server'] },
  { target: './server', from: './app' },
  { target: './app', from: './server' },
  {
    target: ['./core/src', './server/src', './app/src'],
    from: ['./bench', './dev', './test'],
  },
];

/** What TypeScript's libraries promise and a phone lacks, in Hermes or in React Native. */
const NOT_ON_A_PHONE = {
  globals: [
    'Buffer',
    'document',
    'FinalizationRegistry',
    'localStorage',
    'structuredClone',
    'TextDecoder',
  ],
  properties: [
    'toSorted',
    'AbortSignal.any',
    'AbortSignal.timeout',
    'Array.fromAsync',
    'crypto.randomUUID',
    'crypto.subtle',
    'Intl.DisplayNames',
    'Intl.ListFormat',
    'Intl.Locale',
    'Intl.PluralRules',
    'Intl.RelativeTimeFormat',
    'Intl.Segmenter',
    'Intl.supportedValuesOf',
    'Map.groupBy',
    'Object.groupBy',
    'URL.canParse',
    'URL.parse',
  ].map(name => {
    const [property, object] = name.split('.').reverse();
    return {
      property,
      ...(object && { object }),
      message: 'A phone lacks it.',
    };
  }),
};

export default [
  { ignores: ['**/dist/', 'app/android/', 'app/ios/'] },
  ...reactNative,
  {
    files: ['**/*.{js,mjs,cjs,mts}'],
    languageOptions: { parser: typescript.parser },
  },
  {
    plugins: { 'import-x': importX },
    languageOptions: {
      globals: {
        BigInt: 'readonly',
        Buffer: 'readonly',
        globalThis: 'readonly',
        performance: 'readonly',
      },
    },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
    },
    // `void promise` marks a promise that is left to run on purpose.
    rules: { 'no-void': 'off', curly: 'off' },
  },
  {
    files: ['{core,server,app}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-default-export': 'error',
      'import-x/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['{core,app}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.{test,web}.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...NOT_ON_A_PHONE.globals],
      'no-restricted-properties': ['error', ...NOT_ON_A_PHONE.properties],
    },
  },
  {
    files: ['core/src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['node:*', 'react*', '@nestjs/*'] },
      ],
    },
  },
];
