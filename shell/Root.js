import { QueryClientProvider } from "@tanstack/react-query";
import { ExpoRoot } from "expo-router";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider, useSelector } from "react-redux";
import { AppFrame, StartupError } from "../components/frame";
import { AppearanceProvider } from "../context/AppearanceContext";
import { ServicesContext } from "../context/ServicesContext";
import { selectTheme } from "../store/settings/settingsSlice";
import { useStartup } from "./useStartup";

const routes = require.context("../app", true, /\.js$/);

function ThemedRoutes({ Overlay }) {
  return (
    <AppearanceProvider theme={useSelector(selectTheme)}>
      <AppFrame>
        <ExpoRoot context={routes} />
      </AppFrame>
      {Overlay ? <Overlay /> : null}
    </AppearanceProvider>
  );
}

export default function Root({ runtimeLoader, Overlay }) {
  const { runtime, error, retryStartup, resetSettings } = useStartup(runtimeLoader);

  if (error) {
    return (
      <AppearanceProvider theme="system">
        <AppFrame>
          <SafeAreaProvider>
            <StartupError
              code={error.code}
              onRetry={retryStartup}
              onResetSettings={resetSettings}
            />
          </SafeAreaProvider>
        </AppFrame>
      </AppearanceProvider>
    );
  }
  if (!runtime) return null;

  return (
    <ServicesContext value={runtime.services}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.services.queryClient}>
          <ThemedRoutes Overlay={Overlay} />
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
