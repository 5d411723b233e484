// Runs the Expo CLI with the same settings on every machine: no telemetry, no network, no TypeScript.
const { spawnSync } = require("node:child_process");

const env = {
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  ...process.env,
};

const cli = require.resolve("expo/bin/cli");
const { status } = spawnSync(process.execPath, [cli, ...process.argv.slice(2)], {
  env,
  stdio: "inherit",
});
process.exit(status ?? 1);
