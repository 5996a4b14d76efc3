import { selectActiveDate, selectMissionsOnDate, selectTrace } from "../store/journey/selectors";

// Launchers show four shortcuts, and plugins/withAndroidShortcuts.js declares one of them.
const MAX_SHORTCUT_COUNT = 3;

export function selectShortcutMissions(state) {
  if (selectTrace(state)?.status !== "active") return [];
  return selectMissionsOnDate(state, selectActiveDate(state)).slice(0, MAX_SHORTCUT_COUNT);
}

/** Builds an expo-quick-actions item that opens the confirmation screen for `mission`. */
export function toLauncherShortcut({ id, spokenText }) {
  const href = `/log?mission=${encodeURIComponent(id)}`;
  return { id, title: spokenText, icon: "ic_launcher", params: { href } };
}
