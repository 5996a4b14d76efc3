const fs = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** Writes `contentsByPath` during prebuild. Paths are relative to android/app/src/main. */
module.exports = function withAndroidFiles(config, contentsByPath) {
  async function writeFiles(modConfig) {
    const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main");
    for (const [relativePath, contents] of Object.entries(contentsByPath)) {
      const file = path.join(directory, relativePath);
      await fs.mkdir(path.dirname(file), { recursive: true });
      await fs.writeFile(file, contents);
    }
    return modConfig;
  }

  return withDangerousMod(config, ["android", writeFiles]);
};
