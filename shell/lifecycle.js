import { AppState } from "react-native";
import { refreshEntitlement } from "../store/access/accessThunks";
import { selectToday } from "../store/journey/selectors";
import { updateToday } from "../store/journey/todayThunks";
import { refreshSky } from "../store/sky/skyThunks";
import { subscribeToSelector } from "../store/subscribeToSelector";
import { runAfterPaint } from "../utils/scheduling";

/** Brings the journey up to date. Runs on launch, on return to the app and on each clock event. */
export async function refreshApp({ store }) {
  await store.dispatch(updateToday());
}

/** Keeps the app current while it is in the foreground. Returns the function that stops it. */
export function startLifecycle(runtime) {
  const { services, store } = runtime;

  function handleClockEvent() {
    if (AppState.currentState !== "active") return;
    refreshApp(runtime).catch(services.logError);
    store.dispatch(refreshSky());
  }

  function handleAppStateChange() {
    handleClockEvent();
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
