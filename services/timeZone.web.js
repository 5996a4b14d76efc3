/** Not required: a browser's Date follows a change of zone. */
export function createTimeZoneMonitor() {
  return null;
}
