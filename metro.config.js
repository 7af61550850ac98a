const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// On the web, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

// A module is evaluated when it is first used, which keeps unopened screens off the start path.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (...args) => {
  const options = await getTransformOptions(...args);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

module.exports = config;
