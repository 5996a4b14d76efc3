import Constants from "expo-constants";
import { Platform } from "react-native";
import { useSelector } from "react-redux";
import { selectChallenge, selectTrace } from "../store/journey/selectors";

/** Returns every diagnostic that feedback can carry, as { key, label, value }. None is user text. */
export function useDiagnostics() {
  const { policy, sceneId } = useSelector(selectChallenge);
  const dayIndex = useSelector((state) => selectTrace(state).dayIndex);
  const system = Platform.select({
    ios: `iOS ${Platform.Version}`,
    android: `Android API ${Platform.Version}`,
    web: "Browser",
  });

  return [
    { key: "appVersion", label: "App version", value: Constants.expoConfig.version },
    { key: "system", label: "System", value: system },
    {
      key: "timeZone",
      label: "Time zone",
      value: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    { key: "dayIndex", label: "Day", value: String(dayIndex) },
    { key: "policy", label: "Missed-day choice", value: policy },
    { key: "sceneId", label: "Scene", value: sceneId },
  ];
}
