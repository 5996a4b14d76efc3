const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const applyMetroSettings = require("../scripts/applyMetroSettings.cjs");

const config = applyMetroSettings(getDefaultConfig(__dirname));
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;
