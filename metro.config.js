const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Evaluates each module at its first use, so that start-up skips the parser, the ad SDK and unopened screens.
config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } });

module.exports = config;
