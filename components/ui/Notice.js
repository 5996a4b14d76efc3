import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { layout, radii, spacing } from "../../src/design";
import RoundButton from "./RoundButton";
import Touchable from "./Touchable";
import Typography from "./Typography";

/** A tinted row. `tone` is "amber" or "sage". `onPress` and `onDismiss` are optional. */
export default function Notice({ icon: Icon, title, message, tone = "amber", onPress, onDismiss }) {
  const colors = useColors();
  const content = (
    <>
      {Icon ? <Icon color={colors[tone]} size={layout.iconSize} /> : null}
      <View style={styles.texts}>
        {title ? <Typography variant="bodyStrong">{title}</Typography> : null}
        {message ? (
          <Typography variant="detail" tone="textMuted">
            {message}
          </Typography>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }]}>
      {onPress ? (
        <Touchable
          label={[title, message].filter(Boolean).join(". ")}
          onPress={onPress}
          style={styles.body}
        >
          {content}
        </Touchable>
      ) : (
        <View role="status" aria-live="polite" style={styles.body}>
          {content}
        </View>
      )}
      {onDismiss ? (
        <RoundButton icon={X} tone="textMuted" label={`Dismiss: ${title}`} onPress={onDismiss} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: "center", borderRadius: radii.lg, flexDirection: "row" },
  body: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: spacing.md,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
