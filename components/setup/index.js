export { default as PolicyPicker } from "./PolicyPicker";
export { default as SetupProgress } from "./SetupProgress";
