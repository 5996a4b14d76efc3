// Serves the backend stand-in and runs Expo on the dev entry point. Arguments go to `expo start`.
import { spawn } from "node:child_process";
import { buildStandIn } from "../dev/server/standIn.mjs";
import { EXPO_CLI, EXPO_ENV } from "./runExpo.mjs";

// Like Expo, the stand-in listens on every interface, so that a phone on the LAN can reach it.
const standIn = buildStandIn();
await standIn.listen({ host: "0.0.0.0", port: Number(process.env.STAND_IN_PORT ?? 0) });
const { port } = standIn.server.address();
console.log(`Backend stand-in (in memory) is on port ${port}`);

const expoArguments = ["start", "dev", "--web", ...process.argv.slice(2)];
const expo = spawn(process.execPath, [EXPO_CLI, ...expoArguments], {
  env: { ...EXPO_ENV, EXPO_PUBLIC_STAND_IN_PORT: String(port) },
  stdio: "inherit",
});
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => expo.kill(signal));
expo.on("exit", (exitCode) => process.exit(exitCode ?? 1));
