const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidFiles = require("./withAndroidFiles");

const META_DATA_NAME = "android.app.shortcuts";

const STRINGS_XML = `<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="log_mission_label">Log a mission</string>
  <string-array name="log_mission_queries">
    <item>log a mission</item>
    <item>log $mission</item>
    <item>tick (off)? $mission</item>
  </string-array>
</resources>
`;

// Assistant requires each capability to have a fallback intent with no required parameter.
function buildShortcutsXml({ scheme, android }) {
  const logIntent = `<intent
      android:action="android.intent.action.VIEW"
      android:data="${scheme}://log"
      android:targetClass="${android.package}.MainActivity"
      android:targetPackage="${android.package}" />`;

  return `<?xml version="1.0" encoding="utf-8"?>
<shortcuts
  xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:app="http://schemas.android.com/apk/res-auto">
  <shortcut
    android:icon="@mipmap/ic_launcher"
    android:shortcutId="log_mission"
    android:shortcutShortLabel="@string/log_mission_label">
    ${logIntent}
  </shortcut>
  <capability
    android:name="custom.actions.intent.LOG_MISSION"
    app:queryPatterns="@array/log_mission_queries">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="${scheme}://log{?mission}" />
      <parameter
        android:key="mission"
        android:mimeType="https://schema.org/Text"
        android:name="mission"
        android:required="true" />
    </intent>
    ${logIntent}
  </capability>
</shortcuts>
`;
}

function addMetaData(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
  const otherItems = (activity["meta-data"] ?? []).filter(
    (item) => item.$["android:name"] !== META_DATA_NAME,
  );
  activity["meta-data"] = [
    ...otherItems,
    { $: { "android:name": META_DATA_NAME, "android:resource": "@xml/shortcuts" } },
  ];
  return config;
}

/** Declares "Log a mission" as a launcher shortcut and as an Assistant capability. */
module.exports = function withAndroidShortcuts(config) {
  const configWithResources = withAndroidFiles(config, {
    "res/xml/shortcuts.xml": buildShortcutsXml(config),
    "res/values/shortcut_strings.xml": STRINGS_XML,
  });
  return withAndroidManifest(configWithResources, addMetaData);
};
