const { createTransformer } = require('babel-jest').default;

const asTheApp = {
  configFile: require.resolve('../../../app/babel.config.js'),
  // Metro does this itself, for the screens that load on demand.
  plugins: ['@babel/plugin-transform-dynamic-import'],
};
const eager = createTransformer(asTheApp);
const lazy = createTransformer({
  ...asTheApp,
  presets: [
    [
      'module:@react-native/babel-preset',
      { lazyImportExportTransform: () => true },
    ],
  ],
});

/** The app uses a small part of each, so a file of theirs is compiled and run only when something in it is needed. */
const LARGE =
  /node_modules.(@gorhom|@react-navigation|react-native-(gesture-handler|paper|reanimated|screens|svg))\b/;
const babelFor = path => (LARGE.test(path) ? lazy : eager);

module.exports = {
  process: (source, path, options) =>
    babelFor(path).process(source, path, options),
  // Jest's configuration names the platform, which makes no difference to Babel.
  getCacheKey: (source, path, options) =>
    babelFor(path).getCacheKey(source, path, { ...options, configString: '' }),
};
