// React Native and Reanimated each bring a resolver, and Jest takes one.
const reactNative = require('@react-native/jest-preset/jest/resolver.js');
const reanimated = require('react-native-reanimated/jest/resolver');

module.exports = (request, options) =>
  reanimated(request, {
    ...options,
    defaultResolver: (path, changed) =>
      reactNative(path, {
        ...changed,
        defaultResolver: options.defaultResolver,
      }),
  });
