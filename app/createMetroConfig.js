const { getDefaultConfig } = require('expo/metro-config');

exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('wasm');
  // Inline requires defer each screen's module until the screen is opened.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
