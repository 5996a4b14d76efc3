const { getDefaultConfig } = require("expo/metro-config");
const applyMetroSettings = require("./scripts/applyMetroSettings.cjs");

module.exports = applyMetroSettings(getDefaultConfig(__dirname));
