const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(
  getDefaultConfig(path.resolve(__dirname, '../..')),
  {
    reporter: { update: () => {} },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
      publicPath: '/preview/assets',
    },
  },
);
