const { getDefaultConfig } = require("expo/metro-config");

exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("pmtiles");
  // A module is evaluated on first use, so a cold start runs only the first screen's libraries.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
