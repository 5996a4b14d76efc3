import { StyleSheet, View } from "react-native";
import { spacing } from "../../src/design";
import { Typography } from "../ui";

/** A titled control that an answer fills in. `isAnswerUnclear` asks the user to choose instead. */
export default function ResultSection({ title, isAnswerUnclear, children }) {
  return (
    <View style={styles.section}>
      <Typography variant="label" tone="textMuted" level={2} style={styles.caption}>
        {title}
      </Typography>
      {isAnswerUnclear ? (
        <Typography role="status" variant="detail" tone="amberText" style={styles.caption}>
          That doesn’t settle it yet. Say a little more, or choose here.
        </Typography>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
});
