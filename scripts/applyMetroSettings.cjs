/** Applies the Metro settings that the release and dev entry points share. */
module.exports = function applyMetroSettings(config) {
  // expo-sqlite loads a WebAssembly build in browsers; the city index is a .tsv asset.
  config.resolver.assetExts.push("wasm", "tsv");
  // React Native's defaults. Inline requires defer a module's evaluation until its first use, and
  // Babel's import transform emits less code than Expo's.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
  });
  // The address is inlined into a cached transform, and Metro's cache key does not include it.
  if (process.env.EXPO_PUBLIC_BACKEND_URL)
    config.cacheVersion = process.env.EXPO_PUBLIC_BACKEND_URL;
  return config;
};
