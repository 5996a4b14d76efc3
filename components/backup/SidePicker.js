import Smartphone from "lucide-react-native/icons/smartphone";
import { StyleSheet, View } from "react-native";
import { useColors, useThemedStyles } from "../../context/AppearanceContext";
import { layout, spacing } from "../../src/design";
import { Card, CheckCircle, Touchable, Typography } from "../ui";
import JourneySummary, { describeJourney } from "./JourneySummary";

/** Chooses between this device's journey and `snapshotOption`: { icon, caption, summary }. */
export default function SidePicker({ snapshotOption, deviceSummary, side, disabled, onSelect }) {
  const colors = useColors();
  const styles = useThemedStyles(buildStyles);
  const options = [
    { ...snapshotOption, value: "snapshot" },
    { icon: Smartphone, caption: "This phone", summary: deviceSummary, value: "device" },
  ];
  return (
    <View style={styles.list}>
      <View role="radiogroup" aria-label="The journey to carry on" style={styles.list}>
        {options.map(({ caption, icon: Icon, summary, value }) => (
          <Touchable
            key={value}
            role="radio"
            label={[caption, ...Object.values(describeJourney(summary))].join(", ")}
            aria-checked={value === side}
            disabled={disabled}
            onPress={() => onSelect(value)}
          >
            <Card style={[styles.card, value === side && styles.selected]}>
              <Icon color={colors.textMuted} size={layout.iconSize} />
              <JourneySummary caption={caption} summary={summary} />
              <CheckCircle isChecked={value === side} />
            </Card>
          </Touchable>
        ))}
      </View>
      <Typography variant="detail" tone="textMuted" style={styles.caption}>
        Every challenge and picture from both is kept. Where they share a challenge, its days follow
        the one you choose.
      </Typography>
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    list: { gap: spacing.sm },
    card: { alignItems: "center", borderColor: colors.card, borderWidth: 2, flexDirection: "row" },
    selected: { borderColor: colors.sage },
    caption: { paddingHorizontal: spacing.xs },
  });
}
