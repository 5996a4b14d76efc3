import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { StyleSheet, View } from "react-native";
import { TICK_REFUSAL_MESSAGES } from "../../constants/messages";
import { spacing } from "../../src/design";
import { Checklist } from "../missions";
import { Notice, Typography } from "../ui";

export default function TodayMissions({ checklist, tickRefusal }) {
  if (tickRefusal === "clock") {
    return (
      <Notice
        icon={CalendarClock}
        title="Is the date right?"
        message={TICK_REFUSAL_MESSAGES.clock}
      />
    );
  }
  const { missions, tickedIds } = checklist;
  const tickedCount = missions.filter(({ id }) => tickedIds.includes(id)).length;
  return (
    <>
      <View style={styles.header}>
        <Typography variant="heading" level={2}>
          Today’s missions
        </Typography>
        <Typography variant="label" tone="textMuted">
          {tickedCount} of {missions.length}
        </Typography>
      </View>
      <Checklist {...checklist} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "baseline",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xs,
  },
});
