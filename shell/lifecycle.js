import { AppState } from "react-native";
import { updateToday } from "../store/journey/todayThunks";

/** Brings the store up to date. Runs on launch, on return to the app and on each clock event. */
export async function refreshApp({ store }) {
  await store.dispatch(updateToday());
}

/** Refreshes the app while it is in the foreground. Returns the unsubscribe function. */
export function subscribeToLifecycle(runtime) {
  const { clock, logError } = runtime.services;

  function refreshIfActive() {
    if (AppState.currentState === "active") refreshApp(runtime).catch(logError);
  }

  const unsubscribeFromClock = clock.subscribe(refreshIfActive);
  const appStateSubscription = AppState.addEventListener("change", refreshIfActive);
  return () => {
    unsubscribeFromClock();
    appStateSubscription.remove();
  };
}
