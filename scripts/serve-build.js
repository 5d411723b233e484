const { spawn } = require("node:child_process");

/** Serves the production build on a free local port while `run(url)` runs. */
async function withBuildServed(run) {
  const DIST = process.env.DIST ?? "dist";
  const options = [DIST, "--single", "--no-request-logging", "--listen", "tcp://127.0.0.1:0"];
  const server = spawn(process.execPath, [require.resolve("serve/build/main.js"), ...options], {
    env: { ...process.env, NO_UPDATE_CHECK: "1" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  try {
    return await run(await addressOf(server));
  } finally {
    server.kill();
  }
}

function addressOf(server) {
  return new Promise((resolve, reject) => {
    server.on("exit", () => reject(new Error("The server did not start.")));
    server.stdout.on("data", (output) => {
      const port = /http:\/\/[\w.]+:(\d+)/.exec(output)?.[1];
      if (port) resolve(`http://127.0.0.1:${port}`);
    });
  });
}

module.exports = { withBuildServed };
