import { StyleSheet, View } from "react-native";
import { spacing } from "../../src/design";
import { Typography } from "../ui";

export default function ArticleSections({ sections }) {
  return (
    // Focusable, so that a keyboard can scroll a page that has no controls.
    <View role="article" tabIndex={0} style={styles.article}>
      {sections.map(({ title, text }) => (
        <View key={title} style={styles.section}>
          <Typography variant="heading" level={2}>
            {title}
          </Typography>
          <Typography tone="textMuted">{text}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.xxl, paddingHorizontal: spacing.xs },
  section: { gap: spacing.xs },
});
