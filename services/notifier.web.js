/** Not available: a browser cannot schedule a local notification for a closed page. */
export function createNotifier() {
  return null;
}
