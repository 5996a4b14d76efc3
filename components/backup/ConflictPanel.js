import Cloud from "lucide-react-native/icons/cloud";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDeviceSummary } from "../../hooks/backup/useDeviceSummary";
import { useRestoreCopy } from "../../hooks/backup/useRestoreCopy";
import { spacing } from "../../src/design";
import { Button, Typography } from "../ui";
import SidePicker from "./SidePicker";
import TaskButton from "./TaskButton";

const BUTTON_LABELS = { snapshot: "Use the cloud copy", device: "Use this phone’s journey" };

/** `onDecline` is null if the conflict cannot be postponed. */
export default function ConflictPanel({ copy, onDecline }) {
  const [side, setSide] = useState(null);
  const deviceSummary = useDeviceSummary();
  const restoreTask = useRestoreCopy(copy, side);
  return (
    <View style={styles.panel}>
      <Typography variant="heading" level={2} style={styles.heading}>
        Which journey carries on?
      </Typography>
      <SidePicker
        snapshotOption={{ icon: Cloud, caption: "Cloud copy", summary: copy }}
        deviceSummary={deviceSummary}
        side={side}
        disabled={restoreTask.isRunning}
        onSelect={setSide}
      />
      <TaskButton
        task={restoreTask}
        label={BUTTON_LABELS[side] ?? "Choose one"}
        busyLabel="Restoring"
        disabled={side === null}
      />
      {onDecline ? (
        <Button
          label="Not now"
          variant="plain"
          disabled={restoreTask.isRunning}
          onPress={onDecline}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  heading: { paddingHorizontal: spacing.xs },
});
