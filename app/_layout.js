import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { Toast } from "../components/frame";
import { useColors } from "../context/AppearanceContext";
import { ToastContext } from "../context/ToastContext";
import { useRootController } from "../hooks/useRootController";

export { CrashScreen as ErrorBoundary } from "../components/frame";

const getQuestionScreenId = (name, { question = "1" }) => question;

export default function RootLayout() {
  const colors = useColors();
  const { hasChallenge, hasActiveChallenge, toastMessage } = useRootController();
  return (
    <ToastContext value={toastMessage}>
      <StatusBar style={colors.scheme === "dark" ? "light" : "dark"} />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
        <Stack.Protected guard={hasChallenge}>
          <Stack.Screen name="(journey)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasChallenge}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={!hasActiveChallenge}>
          <Stack.Screen name="setup/guide" dangerouslySingular={getQuestionScreenId} />
          <Stack.Screen name="setup/policy" />
          <Stack.Screen name="setup/scene" />
        </Stack.Protected>
      </Stack>
      <Toast />
    </ToastContext>
  );
}
