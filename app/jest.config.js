const path = require('node:path');

const support = name => `<rootDir>/test/phone/support/${name}`;

/** Packages that ship ES modules, Flow or JSX. */
const UNCOMPILED = [
  '@?react-native[^/]*',
  '@bam.tech',
  '@gorhom',
  '@op-engineering',
  '@react-navigation',
  '@shopify',
  'color[^/]*',
  'country-to-currency',
  'csv-stringify',
  'nanoid',
  'react-freeze',
  'uuid',
];

const project = platform => ({
  displayName: platform,
  // Names the cache's folder, so that the second platform compiles only its own files.
  id: 'vanbook-phone',
  preset: '@react-native/jest-preset',
  rootDir: path.resolve(__dirname, '..'),
  roots: ['<rootDir>/test/phone'],
  testMatch: ['<rootDir>/test/phone/*.test.ts'],
  testEnvironment: support('environment.ts'),
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: support('resolver.cjs'),
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: [support('setup.ts')],
  transform: {
    '\\.[jt]sx?$': support('transformer.cjs'),
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // Workers would compile the same files side by side, and they tell projects apart by `id`.
  maxWorkers: 1,
  // The first run compiles all of React Native inside a test.
  testTimeout: 600_000,
};
