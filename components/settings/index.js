export { default as ThemePicker } from "./ThemePicker";
