import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { refreshEntitlement } from "../store/access/accessThunks";
import { collectExternalTicks } from "../store/externalTicks/externalTickThunks";
import { refreshHealth } from "../store/health/healthThunks";
import { selectToday } from "../store/journey/selectors";
import { updateToday } from "../store/journey/todayThunks";
import { refreshSky } from "../store/sky/skyThunks";
import { subscribeToSelector } from "../store/subscribeToSelector";
import { runAfterPaint } from "../utils/scheduling";

/** Brings the journey up to date. Runs on launch, on return to the app and on each clock event. */
export async function refreshApp({ store }) {
  await store.dispatch(collectExternalTicks());
  await store.dispatch(updateToday());
}

/** Keeps the app current while it is in the foreground. Returns the function that stops it. */
export function startLifecycle(runtime) {
  const { services, store } = runtime;

  async function handleClockEvent() {
    if (AppState.currentState !== "active") return;
    await refreshApp(runtime).catch(services.logError);
    store.dispatch(refreshHealth());
    store.dispatch(refreshSky());
  }

  async function handleAppStateChange() {
    // react-query has no focus source of its own outside a browser.
    focusManager.setFocused(AppState.currentState === "active");
    await handleClockEvent();
    if (AppState.currentState === "active") store.dispatch(refreshEntitlement());
  }

  const appStateSubscription = AppState.addEventListener("change", handleAppStateChange);
  const stopFunctions = [
    () => appStateSubscription.remove(),
    services.clock.subscribe(handleClockEvent),
    subscribeToSelector(store, selectToday, () => store.dispatch(refreshEntitlement())),
    runAfterPaint(handleAppStateChange),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
