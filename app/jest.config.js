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
  'nanoid',
  'react-freeze',
  'uuid',
];

const project = platform => ({
  displayName: platform,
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
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        // Metro does this itself, for the screens that load on demand.
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // The first run compiles all of React Native inside a test.
  testTimeout: 600_000,
};
