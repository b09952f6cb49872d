const { getDefaultConfig } = require('expo/metro-config');
const requireServerUrl = require('./plugins/requireServerUrl.cjs');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async (entries, build) => {
  requireServerUrl(build);
  // A module runs when it is first used, so launch pays only for the first screen.
  return {
    transform: { experimentalImportSupport: true, inlineRequires: true },
  };
};

module.exports = config;
