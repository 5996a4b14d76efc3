export { describePhotoSchedule } from "./photoScheduleCopy";
export { default as PhotoSchedulePicker } from "./PhotoSchedulePicker";
export { default as PolicyPicker } from "./PolicyPicker";
export { default as SetupProgress } from "./SetupProgress";
