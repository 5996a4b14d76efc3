import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useChecklist } from "../../hooks/useChecklist";
import { spacing } from "../../src/design";
import { HealthChip } from "../health";
import { Checklist } from "../missions";
import { Typography } from "../ui";
import AmountSheet from "./AmountSheet";

/** Subscribes to the ticks itself, so that a tick re-renders nothing else on Today. */
function TodayMissions({ date }) {
  const checklist = useChecklist(date);
  const [amountMissionId, setAmountMissionId] = useState(null);
  const { missions, tickedIds } = checklist;
  const tickedCount = missions.filter(({ id }) => tickedIds.includes(id)).length;
  const amountMission = missions.find(({ id }) => id === amountMissionId);
  return (
    <>
      <View style={styles.header}>
        <Typography variant="heading" level={2} aria-live="polite">
          {tickedCount === missions.length ? "Today is done" : "Today’s missions"}
        </Typography>
        <Typography variant="label" tone="textMuted">
          {tickedCount} of {missions.length}
        </Typography>
      </View>
      <Checklist {...checklist} Attachment={HealthChip} onLogAmount={setAmountMissionId} />
      {amountMission ? (
        <AmountSheet mission={amountMission} date={date} onClose={() => setAmountMissionId(null)} />
      ) : null}
    </>
  );
}

export default memo(TodayMissions);

const styles = StyleSheet.create({
  header: {
    alignItems: "baseline",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xs,
  },
});
