export { default as Checklist } from "./Checklist";
export { default as EditableMissionList } from "./EditableMissionList";
export { KIND_ICONS, KIND_LABELS } from "./kinds";
