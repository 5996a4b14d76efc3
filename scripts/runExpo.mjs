import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";

export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env };
export const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs Expo CLI without telemetry or network access, and exits if it does not succeed. */
export function runExpo(cliArguments, { cwd, env } = {}) {
  const { status } = spawnSync(process.execPath, [EXPO_CLI, ...cliArguments], {
    cwd,
    env: { ...EXPO_ENV, ...env },
    stdio: "inherit",
  });
  if (status !== 0) process.exit(status ?? 1);
}
