const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidFiles = require("./withAndroidFiles");

const CLASS_NAME = "HealthPrivacyActivity";

const buildNamedElement = (name) => ({ $: { "android:name": name } });

// Health Connect starts the activity up to Android 13, and the alias from Android 14.
const MANIFEST_ELEMENTS = {
  activity: {
    $: {
      "android:name": `.${CLASS_NAME}`,
      "android:exported": "true",
      "android:theme": "@android:style/Theme.NoDisplay",
    },
    "intent-filter": [
      { action: [buildNamedElement("androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE")] },
    ],
  },
  "activity-alias": {
    $: {
      "android:name": "ViewPermissionUsageActivity",
      "android:exported": "true",
      "android:targetActivity": `.${CLASS_NAME}`,
      "android:permission": "android.permission.START_VIEW_PERMISSION_USAGE",
    },
    "intent-filter": [
      {
        action: [buildNamedElement("android.intent.action.VIEW_PERMISSION_USAGE")],
        category: [buildNamedElement("android.intent.category.HEALTH_PERMISSIONS")],
      },
    ],
  },
};

function buildActivitySource({ scheme, android }) {
  return `package ${android.package}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${CLASS_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val link = Uri.parse("${scheme}://privacy")
    startActivity(Intent(Intent.ACTION_VIEW, link, this, MainActivity::class.java))
    finish()
  }
}
`;
}

function addManifestElements(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const [tagName, element] of Object.entries(MANIFEST_ELEMENTS)) {
    const otherElements = (application[tagName] ?? []).filter(
      (other) => other.$["android:name"] !== element.$["android:name"],
    );
    application[tagName] = [...otherElements, element];
  }
  return config;
}

/**
 * Makes Health Connect's privacy policy link open the privacy screen. The plugin of
 * react-native-health-connect sends it to MainActivity with no URL, which opens Today.
 */
module.exports = function withHealthPrivacyLink(config) {
  const sourcePath = `java/${config.android.package.replaceAll(".", "/")}/${CLASS_NAME}.kt`;
  const configWithSource = withAndroidFiles(config, { [sourcePath]: buildActivitySource(config) });
  return withAndroidManifest(configWithSource, addManifestElements);
};
