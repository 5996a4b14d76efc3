import { setItems } from "expo-quick-actions";
import { useQuickActionRouting } from "expo-quick-actions/router";
import { useEffect } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { selectShortcutMissions, toLauncherShortcut } from "../widgets/launcherShortcuts";

/** Lists missions as launcher shortcuts and opens the one chosen. `setItems` needs an Activity. */
export function useLauncherShortcuts() {
  const { logError } = useServices();
  const missions = useSelector(selectShortcutMissions, shallowEqual);
  useQuickActionRouting();
  useEffect(() => {
    setItems(missions.map(toLauncherShortcut)).catch(logError);
  }, [missions, logError]);
}
