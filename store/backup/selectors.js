import { toLocalDate } from "../../rules/dates";
import { formatDate } from "../../utils/format";
import { selectChangeCount, selectToday } from "../journey/selectors";

const STATUS_LABELS = {
  off: "Off",
  deleting: "Off, deletion pending",
  conflict: "Waiting for your choice",
  pending: "Save pending",
};

export const selectBackup = (state) => state.backup;
export const selectIsBackupOn = (state) => state.backup.mode === "on";
export const selectHasBackupConflict = (state) => state.backup.conflict !== null;

/** Returns "off", "deleting", "conflict", "pending" or "saved". */
export function selectBackupStatus(state) {
  const { conflict, lastSave, mode } = state.backup;
  if (conflict !== null) return "conflict";
  if (mode !== "on") return mode;
  return lastSave?.changeCount === selectChangeCount(state) ? "saved" : "pending";
}

export function selectLastSaveLabel(state) {
  const { lastSave } = state.backup;
  if (lastSave === null) return null;
  const isToday = toLocalDate(new Date(lastSave.at)) === selectToday(state);
  return `Last saved ${formatDate(lastSave.at, isToday ? "'today at' HH:mm" : "d MMMM")}`;
}

export function selectBackupStatusLabel(state) {
  const status = selectBackupStatus(state);
  return status === "saved" ? selectLastSaveLabel(state) : STATUS_LABELS[status];
}
