const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidFiles = require("./withAndroidFiles");

// The file of services/secretStore.android.js. Any <include> turns the rules into an allow-list.
const INCLUDE_RULE = '<include domain="file" path="backup-secrets.txt" />';

const XML_RESOURCES = {
  // Android 11 and earlier.
  "res/xml/secret_backup_rules.xml": `<full-backup-content>${INCLUDE_RULE}</full-backup-content>`,
  // Android 12 and later. An omitted section would transfer every file.
  "res/xml/secret_extraction_rules.xml": `<data-extraction-rules>
  <cloud-backup>${INCLUDE_RULE}</cloud-backup>
  <device-transfer>${INCLUDE_RULE}</device-transfer>
</data-extraction-rules>`,
};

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
  return withAndroidManifest(withAndroidFiles(config, XML_RESOURCES), setBackupAttributes);
};
