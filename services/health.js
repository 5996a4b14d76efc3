/**
 * Read-only access to the platform's health store, or null where there is none, as in a browser.
 *
 * - `name`: the store's display name.
 * - `accessHelp`: tells the user where to grant access.
 * - `getAccess()`: resolves to "readable", "notGranted", "updateRequired" or "unavailable".
 * - `requestAccess()`: shows the system's permission dialog.
 * - `readSamples(type, { startDate, endDate })`: resolves to samples; see rules/health/samples.js.
 * - `openStore()`: opens the health store's own app.
 */
export const health = null;
