const assert = require("node:assert/strict");
const { test } = require("node:test");

const { readText, resolveLinking, root } = require("./project");

const TASK = "node_modules/expo-background-task";
const WIDGET =
  "node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget";

test("the background task does not wait for a network", () => {
  const android = "android/src/main/java/expo/modules/backgroundtask/BackgroundTaskScheduler.kt";
  assert.match(readText(root, TASK, android), /setRequiredNetworkType\(NetworkType.NOT_REQUIRED/);
  assert.match(
    readText(root, TASK, "ios/BackgroundTaskScheduler.swift"),
    /requiresNetworkConnectivity = false/,
  );
});

test("the background task is built from its patched source, not from its binary", () => {
  for (const platform of ["ios", "android"]) {
    assert.deepEqual(resolveLinking(root, platform).buildFromSource, ["expo-background-task"]);
  }
});

test("a widget image is written and served under a name with a random token", () => {
  const provider = readText(root, WIDGET, "RNWidgetImageProvider.java");
  assert.match(provider, /token = UUID\.randomUUID\(\)/);
  assert.match(provider, /new File\(folder, withInstallToken\(/);
  assert.match(provider, /appendPath\(withInstallToken\(/);
});

test("each tap area of a widget has its own request code", () => {
  assert.match(readText(root, WIDGET, "RNWidget.java"), /clickRequestCode\.incrementAndGet\(\)/);
});
