import { Stack } from "expo-router";
import { useColors } from "../../context/AppearanceContext";
import { useLauncherShortcuts } from "../../hooks/useLauncherShortcuts";

export const unstable_settings = { anchor: "(tabs)" };

const getProgressScreenId = (name, { challengeId = "current" }) => challengeId;

/** The routes that require a challenge. */
export default function JourneyLayout() {
  const colors = useColors();
  useLauncherShortcuts();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="progress" dangerouslySingular={getProgressScreenId} />
    </Stack>
  );
}
