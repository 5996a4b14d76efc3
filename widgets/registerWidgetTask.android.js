import { registerWidgetTaskHandler } from "react-native-android-widget";
import { createTaskHandler } from "./appWidget/createTaskHandler";

/** Registers the headless task. It must run when the entry file loads, not in a component. */
export function registerWidgetTask({ loadRuntime, onTicked }) {
  registerWidgetTaskHandler(createTaskHandler({ loadRuntime, onTicked }));
}
