import Smartphone from "lucide-react-native/icons/smartphone";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { layout, spacing } from "../../src/design";
import { RadioCard, Typography } from "../ui";
import JourneySummary, { describeJourney } from "./JourneySummary";

/** Chooses between this device's journey and `snapshotOption`: { icon, caption, summary }. */
export default function SidePicker({ snapshotOption, deviceSummary, side, disabled, onSelect }) {
  const colors = useColors();
  const options = [
    { ...snapshotOption, value: "snapshot" },
    { icon: Smartphone, caption: "This phone", summary: deviceSummary, value: "device" },
  ];
  return (
    <View style={styles.list}>
      <View role="radiogroup" aria-label="The journey to carry on" style={styles.list}>
        {options.map(({ caption, icon: Icon, summary, value }) => (
          <RadioCard
            key={value}
            label={[caption, ...Object.values(describeJourney(summary))].join(", ")}
            isSelected={value === side}
            disabled={disabled}
            onPress={() => onSelect(value)}
          >
            <Icon color={colors.textMuted} size={layout.iconSize} />
            <JourneySummary caption={caption} summary={summary} />
          </RadioCard>
        ))}
      </View>
      <Typography variant="detail" tone="textMuted" style={styles.caption}>
        Every challenge and picture from both is kept. Where they share a challenge, its days follow
        the one you choose.
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
});
