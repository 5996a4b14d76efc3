import Merge from "lucide-react-native/icons/merge";
import Scissors from "lucide-react-native/icons/scissors";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { layout, spacing } from "../../src/design";
import { Touchable, Typography } from "../ui";

function RowAction({ icon: Icon, caption, ...props }) {
  const colors = useColors();
  return (
    <Touchable {...props} style={[styles.action, { borderLeftColor: colors.border }]}>
      <Icon color={colors.textMuted} size={16} />
      <Typography variant="small" tone="textMuted">
        {caption}
      </Typography>
    </Touchable>
  );
}

/** One-tap corrections of a wrong split. A null handler hides its button. */
export default function SplitActions({ missionText, onJoin, onSplit }) {
  return (
    <View style={styles.actions}>
      {onJoin ? (
        <RowAction
          icon={Merge}
          caption="Join"
          label={`Join “${missionText}” to the mission above`}
          onPress={onJoin}
        />
      ) : null}
      {onSplit ? (
        <RowAction
          icon={Scissors}
          caption="Split"
          label={`Split “${missionText}”`}
          onPress={onSplit}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: "center", paddingVertical: spacing.xs },
  action: {
    alignItems: "center",
    borderLeftWidth: StyleSheet.hairlineWidth,
    justifyContent: "center",
    minHeight: layout.touchTarget,
    minWidth: layout.rowHeight,
    paddingHorizontal: spacing.xs,
  },
});
