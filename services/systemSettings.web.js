/** Not available: a page cannot open the browser's permission settings. */
export const openSystemSettings = null;
