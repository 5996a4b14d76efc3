import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useThemedStyles } from "../../context/AppearanceContext";
import { spacing } from "../../src/design";
import Card from "./Card";
import Typography from "./Typography";

/** A card of rows with separators, an optional `title` above and `footer` text below. */
export default function ListGroup({ title, footer, children }) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.group}>
      {title ? (
        <Typography variant="label" tone="textMuted" level={2} style={styles.caption}>
          {title}
        </Typography>
      ) : null}
      <Card isPadded={false}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separated}>
            {row}
          </View>
        ))}
      </Card>
      {footer ? (
        <Typography variant="detail" tone="textMuted" style={styles.caption}>
          {footer}
        </Typography>
      ) : null}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    group: { gap: spacing.sm },
    caption: { paddingHorizontal: spacing.xs },
    separated: { borderTopColor: colors.border, borderTopWidth: StyleSheet.hairlineWidth },
  });
}
