import { hideAsync } from "expo-splash-screen";
import { useCallback, useEffect, useState } from "react";
import { logError } from "../services/logError";
import { runAfterPaint } from "../utils/scheduling";
import { loadFonts } from "./fonts";
import { refreshApp, startLifecycle } from "./lifecycle";
import { preloadModules } from "./preloadModules";

async function startApp(runtimeLoader) {
  preloadModules();
  try {
    const [runtime] = await Promise.all([runtimeLoader.loadRuntime(), loadFonts()]);
    await refreshApp(runtime);
    // Followers live as long as the process, like the store that they follow.
    runAfterPaint(() =>
      import("./followers").then(({ startFollowers }) => startFollowers(runtime)).catch(logError),
    );
    return { runtime, error: null };
  } catch (error) {
    logError(error);
    return { runtime: null, error };
  }
}

export function useStartup(runtimeLoader) {
  const [{ runtime, error }, setResult] = useState({ runtime: null, error: null });
  const runStartup = useCallback(() => startApp(runtimeLoader).then(setResult), [runtimeLoader]);

  useEffect(() => {
    runStartup().then(hideAsync);
  }, [runStartup]);

  useEffect(() => (runtime ? startLifecycle(runtime) : undefined), [runtime]);

  return {
    runtime,
    error,
    retryStartup: runStartup,
    resetSettings: () => runtimeLoader.resetSettings().then(runStartup, logError),
  };
}
