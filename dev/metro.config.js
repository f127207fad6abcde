const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const ROOT = path.dirname(__dirname);

/** The preview's one mapping is its renderer. Stand-ins are handed in by dev/index.js. */
const resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    { ...context, preferNativePlatform: false },
    name === 'react-native' ? 'react-native-web' : name,
    platform
  );

module.exports = mergeConfig(getDefaultConfig(ROOT), {
  watchFolders: [ROOT],
  resolver: {
    platforms: ['web'],
    blockList: /\/test-results\//,
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/asset-registry' },
});
