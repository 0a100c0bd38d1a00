const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const workspace = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['core', 'node_modules'].map(name =>
    path.join(workspace, name),
  ),
  // The address is compiled in, so a cached module must not outlive it.
  cacheVersion: `server:${process.env.VANBOOK_SERVER_URL ?? ''}`,
});
