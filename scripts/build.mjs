// Usage: node scripts/build.mjs <web|ios|android|dev-web>... Each target goes to dist/<target>.
import fs from "node:fs";
import { runExpo } from "./runExpo.mjs";

function exportDevWeb() {
  // Expo CLI requires the output directory to be inside the project root, which is dev/.
  runExpo(["export", "--platform", "web", "--output-dir", "dist"], { cwd: "dev" });
  fs.rmSync("dist/dev-web", { recursive: true, force: true });
  fs.mkdirSync("dist", { recursive: true });
  fs.renameSync("dev/dist", "dist/dev-web");
}

for (const target of process.argv.slice(2)) {
  if (target === "dev-web") exportDevWeb();
  else runExpo(["export", "--platform", target, "--source-maps", "--output-dir", `dist/${target}`]);
}
