/** Applies the Metro settings that the release and dev entry points share. */
module.exports = function applyMetroSettings(config) {
  // expo-sqlite loads a WebAssembly build in browsers; the city index is a .tsv asset.
  config.resolver.assetExts.push("wasm", "tsv");
  // Inline requires defer each module's evaluation until its first use.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // The address is inlined into a cached transform, and Metro's cache key does not include it.
  if (process.env.EXPO_PUBLIC_BACKEND_URL)
    config.cacheVersion = process.env.EXPO_PUBLIC_BACKEND_URL;
  return config;
};
