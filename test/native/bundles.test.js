const assert = require("node:assert/strict");
const { test } = require("node:test");

const { findFiles, makeTemporaryFolder, readText, root, runExpo } = require("./project");

test("the iOS bundle exports, with its own widget library only", () => {
  const bundle = exportBundle("ios");
  assert.ok(bundle.includes("ExpoWidgets"), "expo-widgets is not bundled");
  assert.ok(!bundle.includes("RNWidgetBackgroundTask"), "the Android handler is bundled");
});

test("the Android bundle exports, with the tasks that the system starts and no iOS library", () => {
  const bundle = exportBundle("android");
  assert.ok(bundle.includes("RNWidgetBackgroundTask"), "the widget handler is not registered");
  assert.ok(bundle.includes("DayBoardRefresh"), "the refresh task is not registered");
  // Neither is linked on Android, and each throws when imported without its native side.
  assert.ok(!/['"]ExpoWidgets['"]/.test(bundle), "expo-widgets is bundled");
  assert.ok(!/getEnforcing\(['"]WatchConnectivity/.test(bundle), "the watch library is bundled");
});

// As plain JavaScript, which can be searched, and which also exports on an Arm host.
function exportBundle(platform) {
  const output = makeTemporaryFolder();
  runExpo(["export", "-p", platform, "--no-bytecode", "--output-dir", output], root);
  return findFiles(output, /\.js$/)
    .map((file) => readText(file))
    .join("\n");
}
