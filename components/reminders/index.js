export { default as ReminderControls } from "./ReminderControls";
