import { useRestoreCopy } from "../../hooks/backup/useRestoreCopy";
import { Button, Typography } from "../ui";
import JourneyCard from "./JourneyCard";
import TaskButton from "./TaskButton";

export default function RestoreOffer({ copy, onStartFresh }) {
  const restoreTask = useRestoreCopy(copy, "snapshot");
  return (
    <>
      <Typography variant="heading" level={2} align="center">
        Your trail is where you left it
      </Typography>
      <JourneyCard summary={copy} />
      <TaskButton task={restoreTask} label="Restore" busyLabel="Restoring" />
      <Button
        label="Start fresh"
        variant="secondary"
        disabled={restoreTask.isRunning}
        onPress={onStartFresh}
      />
    </>
  );
}
