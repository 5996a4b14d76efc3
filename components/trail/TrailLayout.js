import { StyleSheet, View } from "react-native";
import { useThemedStyles } from "../../context/AppearanceContext";
import { spacing } from "../../src/design";
import { formatCount, formatDate } from "../../utils/format";
import { TrailMap } from "../scene";
import { Typography } from "../ui";

export default function TrailLayout({ challenge, trace, trail, onStepPress, children }) {
  const styles = useThemedStyles(buildStyles);
  const graceRemaining = challenge.graceAllowance - trace.graceUsed;
  return (
    <View style={styles.page}>
      <TrailMap
        title="Your trail"
        sceneId={challenge.sceneId}
        trail={trail}
        dayIndex={trace.dayIndex}
        onStepPress={onStepPress}
      />
      <View style={styles.summary}>
        <Typography variant="label">Finish on {formatDate(trace.endDate)}</Typography>
        {challenge.policy === "grace" ? (
          <Typography variant="label">
            {formatCount(graceRemaining, "forgiven day")} left
          </Typography>
        ) : null}
      </View>
      {children}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    page: { backgroundColor: colors.page, flex: 1 },
    summary: { flexDirection: "row", justifyContent: "space-between", padding: spacing.lg },
  });
}
