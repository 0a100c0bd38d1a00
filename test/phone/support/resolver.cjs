// React Native and Reanimated each bring a resolver, and Jest takes one.
const reactNative = require('@react-native/jest-preset/jest/resolver.js');
const reanimated = require('react-native-reanimated/jest/resolver');

/** As Metro does, prefers a package's `react-native` entry. */
const packageFilter = found =>
  typeof found['react-native'] === 'string'
    ? { ...found, main: found['react-native'] }
    : found;

module.exports = (request, { defaultResolver, ...options }) =>
  reanimated(request, {
    ...options,
    defaultResolver: (path, changed) =>
      reactNative(path, { ...changed, defaultResolver, packageFilter }),
  });
