/** Applies the Metro settings that the release and dev entry points share. */
module.exports = function applyMetroSettings(config) {
  // expo-sqlite loads a WebAssembly build in browsers; the city index is a .tsv asset.
  config.resolver.assetExts.push("wasm", "tsv");
  // Inline requires defer each module's evaluation until its first use.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
