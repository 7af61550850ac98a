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

// Metro would take this package's CommonJS build, and with it second copies of two libraries.
const FORM_RESOLVER = '@hookform/resolvers/valibot';
const formResolverModule = require.resolve(FORM_RESOLVER).replace(/\.js$/, '.mjs');
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === FORM_RESOLVER ? formResolverModule : name, platform);

module.exports = config;
