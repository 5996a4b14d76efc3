const which = require("which");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Playwright launch options: CHROMIUM_PATH, else a Chromium on PATH, else installed Chrome. */
function getLaunchOptions(extraArguments = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return {
    ...(executablePath ? { executablePath } : { channel: "chrome" }),
    args: ["--use-fake-device-for-media-stream", ...extraArguments],
  };
}

module.exports = { getLaunchOptions };
