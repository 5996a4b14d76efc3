const fs = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

// The file of services/secretStore.android.js. Any <include> turns the rules into an allow-list.
const INCLUDE_RULE = '<include domain="file" path="backup-secrets.txt" />';

const XML_RESOURCES = {
  // Android 11 and earlier.
  secret_backup_rules: `<full-backup-content>${INCLUDE_RULE}</full-backup-content>`,
  // Android 12 and later. An omitted section would transfer every file.
  secret_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${INCLUDE_RULE}</cloud-backup>
  <device-transfer>${INCLUDE_RULE}</device-transfer>
</data-extraction-rules>`,
};

async function writeXmlResources(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await fs.mkdir(directory, { recursive: true });
  for (const [name, xml] of Object.entries(XML_RESOURCES)) {
    const content = `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`;
    await fs.writeFile(path.join(directory, `${name}.xml`), content);
  }
  return config;
}

function setBackupAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  Object.assign(application.$, {
    "android:allowBackup": "true",
    "android:fullBackupContent": "@xml/secret_backup_rules",
    "android:dataExtractionRules": "@xml/secret_extraction_rules",
  });
  return config;
}

/** Limits Android's cloud backup and device transfer to the file of backup secrets. */
module.exports = function withSecretBackup(config) {
  const configWithResources = withDangerousMod(config, ["android", writeXmlResources]);
  return withAndroidManifest(configWithResources, setBackupAttributes);
};
