const { launchOptions, PHONE } = require("./test/browser/chromium");

const DIST = process.env.DIST ?? "dist";
const PORT = process.env.PORT ?? "4173";

module.exports = {
  testDir: "test/browser",
  outputDir: `test-results/${PORT}`,
  reporter: "list",
  timeout: 60_000,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  use: { ...PHONE, baseURL: `http://127.0.0.1:${PORT}`, launchOptions: launchOptions() },
  webServer: {
    command: `serve "${DIST}" --single --no-clipboard --listen tcp://127.0.0.1:${PORT}`,
    env: { NO_UPDATE_CHECK: "1" },
    url: `http://127.0.0.1:${PORT}`,
  },
};
