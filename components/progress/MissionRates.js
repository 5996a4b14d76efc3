import { StyleSheet, View } from "react-native";
import { spacing } from "../../src/design";
import { formatCount } from "../../utils/format";
import { ListGroup, ProgressBar, Typography } from "../ui";

const RATE_DESCRIPTIONS = [
  { minimumRate: 1, text: "Every time" },
  { minimumRate: 0.85, text: "Nearly always" },
  { minimumRate: 0.5, text: "Taking root" },
  { minimumRate: 0, text: "Finding its place" },
];

function describeRate({ tickCount, dayCount }) {
  if (dayCount === 0) return "Just beginning";
  const { text } = RATE_DESCRIPTIONS.find(({ minimumRate }) => tickCount / dayCount >= minimumRate);
  return `${text} · ${tickCount} of ${formatCount(dayCount, "day")}`;
}

export default function MissionRates({ rates }) {
  return (
    <ListGroup title="Each mission">
      {rates.map((rate) => (
        <View key={rate.mission.id} accessible tabIndex={0} style={styles.row}>
          <Typography variant="bodyStrong">{rate.mission.spokenText}</Typography>
          <ProgressBar fraction={rate.tickCount / Math.max(1, rate.dayCount)} />
          <Typography variant="detail" tone="textMuted">
            {describeRate(rate)}
          </Typography>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
