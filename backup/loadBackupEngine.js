/** The only import of engine.js. A second one would move its libraries into the start-up bundle. */
export function loadBackupEngine() {
  return import("./engine");
}
