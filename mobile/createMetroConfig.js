const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  // Babel's module transform implements `lazyImports`, and makes 0.2 MB less bytecode than Expo's.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });

  // An export inlines the settings into cached modules. Without them in the cache key, a build would
  // ship the settings of an earlier build.
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion = JSON.stringify(settings.sort());

  return config;
};
