import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import Root from "./Root";
import { createRuntimeLoader } from "./runtime";

/**
 * Starts the app with the services that `createServices` returns or resolves to.
 * `Overlay`, if given, renders above the routes and inside the providers.
 */
export function registerApp({ createServices, Overlay }) {
  const runtimeLoader = createRuntimeLoader(createServices);
  preventAutoHideAsync();
  registerRootComponent(() => <Root runtimeLoader={runtimeLoader} Overlay={Overlay} />);
}
