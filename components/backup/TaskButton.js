import { Button, Notice } from "../ui";

export function formatBusyLabel(busyLabel, { percentage }) {
  return percentage === null ? `${busyLabel}…` : `${busyLabel}… ${percentage}%`;
}

/** A button that runs a `useBackupTask` task, with its progress inside and its error above. */
export default function TaskButton({ task, label, busyLabel, disabled }) {
  return (
    <>
      {task.errorMessage ? <Notice message={task.errorMessage} /> : null}
      <Button
        label={task.isRunning ? formatBusyLabel(busyLabel, task) : label}
        isBusy={task.isRunning}
        disabled={disabled}
        onPress={task.runTask}
      />
    </>
  );
}
