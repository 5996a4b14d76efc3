const { AndroidConfig, withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

// Gradle merges these in from the dependencies of expo-notifications: Firebase Messaging for push,
// the install referrer, and ShortcutBadger for icon badges.
const UNUSED_PERMISSIONS = [
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

function removePushEntitlement(config) {
  delete config.modResults["aps-environment"];
  return config;
}

function removeLiveActivities(config) {
  delete config.modResults.NSSupportsLiveActivities;
  delete config.modResults.NSSupportsLiveActivitiesFrequentUpdates;
  return config;
}

/**
 * Removes the push, badge and Live Activity capabilities that expo-notifications and expo-widgets
 * always add. Mods run in reverse order, so app.json must list this plugin before both.
 */
module.exports = function withLocalNotificationsOnly(config) {
  const iosConfig = withInfoPlist(
    withEntitlementsPlist(config, removePushEntitlement),
    removeLiveActivities,
  );
  return AndroidConfig.Permissions.withBlockedPermissions(iosConfig, UNUSED_PERMISSIONS);
};
