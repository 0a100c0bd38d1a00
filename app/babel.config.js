module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod ships `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    [
      'transform-inline-environment-variables',
      { include: ['VANBOOK_SERVER_URL'] },
    ],
    // Must stay last.
    'react-native-worklets/plugin',
  ],
};
