// Applies patches/ after an install. A server-only install has no patch-package and nothing to patch.
import { execFileSync } from "node:child_process";
import fs from "node:fs";

const PATCH_PACKAGE_CLI = "node_modules/patch-package/index.js";

if (fs.existsSync("node_modules/react-native-android-widget")) {
  execFileSync(process.execPath, [PATCH_PACKAGE_CLI, "--error-on-fail"], { stdio: "inherit" });
}
