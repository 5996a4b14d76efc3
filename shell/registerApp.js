import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { syncReminders } from "../notifications/reminderFollower";
import { registerWidgetTask } from "../widgets/registerWidgetTask";
import Root from "./Root";
import { createRuntimeLoader } from "./runtime";

/**
 * Starts the app with the services that `createServices` returns or resolves to.
 * `Overlay`, if given, renders above the routes and inside the providers.
 */
export function registerApp({ createServices, Overlay }) {
  const runtimeLoader = createRuntimeLoader(createServices);
  registerWidgetTask({ loadRuntime: runtimeLoader.loadRuntime, onTicked: syncReminders });
  preventAutoHideAsync();
  registerRootComponent(() => <Root runtimeLoader={runtimeLoader} Overlay={Overlay} />);
}
