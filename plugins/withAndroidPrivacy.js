const path = require("node:path");

const { AndroidConfig, XML, withDangerousMod } = require("expo/config-plugins");

// What the template and the libraries ask for and the app never uses.
const BLOCKED_PERMISSIONS = [
  "android.permission.WRITE_CALENDAR",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // Push and install tracking, through expo-notifications.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // Launcher badges, through expo-notifications.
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

// Gradle lays this over every other manifest in a release build only. A debug build needs the
// two permissions for Metro and the developer menu.
const RELEASE_MANIFEST = {
  manifest: {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": remove(
      "android.permission.INTERNET",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ),
    // expo-notifications always links Firebase Messaging. Without these it never starts.
    application: {
      provider: remove("com.google.firebase.provider.FirebaseInitProvider"),
      receiver: remove("com.google.firebase.iid.FirebaseInstanceIdReceiver"),
      service: remove(
        "com.google.firebase.messaging.FirebaseMessagingService",
        "expo.modules.notifications.service.ExpoFirebaseMessagingService",
      ),
    },
  },
};

module.exports = function withAndroidPrivacy(config) {
  config = AndroidConfig.Permissions.withBlockedPermissions(config, BLOCKED_PERMISSIONS);
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, "app/src/release/AndroidManifest.xml"),
        xml: RELEASE_MANIFEST,
      });
      return mod;
    },
  ]);
};

function remove(...names) {
  return names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } }));
}
