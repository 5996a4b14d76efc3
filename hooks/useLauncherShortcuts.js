/** Does nothing: iOS offers missions through App Shortcuts, and a browser has no launcher. */
export function useLauncherShortcuts() {}
