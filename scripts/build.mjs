// Usage: node scripts/build.mjs <web|ios|android|dev-web>... Each target goes to dist/<target>.
import fs from "node:fs";
import { availableParallelism } from "node:os";
import { runExpo } from "./runExpo.mjs";

// Metro leaves a core idle by default.
const EXPORT_COMMAND = ["export", "--max-workers", String(Math.min(availableParallelism(), 8))];

function exportDevWeb() {
  // Expo CLI requires the output directory to be inside the project root, which is dev/.
  runExpo([...EXPORT_COMMAND, "--platform", "web", "--output-dir", "dist"], { cwd: "dev" });
  fs.rmSync("dist/dev-web", { recursive: true, force: true });
  fs.mkdirSync("dist", { recursive: true });
  fs.renameSync("dev/dist", "dist/dev-web");
}

for (const target of process.argv.slice(2)) {
  if (target === "dev-web") exportDevWeb();
  else
    runExpo([
      ...EXPORT_COMMAND,
      "--platform",
      target,
      "--source-maps",
      "--output-dir",
      `dist/${target}`,
    ]);
}
