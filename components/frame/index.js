export { default as AppFrame } from "./AppFrame";
export { default as CrashScreen } from "./CrashScreen";
export { default as StartupError } from "./StartupError";
export { default as TabBar } from "./TabBar";
export { default as TabScene } from "./TabScene";
export { default as Toast } from "./Toast";
