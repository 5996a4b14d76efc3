import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { layout, spacing } from "../../src/design";
import Touchable from "./Touchable";
import Typography from "./Typography";

/** A row of a ListGroup. With `onPress` it is a button; `accessory` replaces its chevron. */
export default function ListRow({
  icon: Icon,
  label,
  description,
  value,
  accessory,
  onPress,
  ...props
}) {
  const colors = useColors();
  const chevron = onPress ? <ChevronRight color={colors.outline} size={layout.iconSize} /> : null;
  const content = (
    <>
      {Icon ? <Icon color={colors.textMuted} size={layout.iconSize} /> : null}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <Typography variant="bodyStrong" style={styles.shrinkable}>
            {label}
          </Typography>
          {value ? (
            <Typography variant="detail" tone="textMuted" style={styles.shrinkable}>
              {value}
            </Typography>
          ) : null}
        </View>
        {description ? (
          <Typography variant="detail" tone="textMuted">
            {description}
          </Typography>
        ) : null}
      </View>
      {accessory ?? chevron}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...props}
      label={[label, value, description].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.md,
    minHeight: layout.rowHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  firstLine: {
    alignItems: "center",
    columnGap: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  shrinkable: { flexShrink: 1, maxWidth: "100%" },
});
