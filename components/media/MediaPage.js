import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { AppearanceProvider } from "../../context/AppearanceContext";
import { spacing } from "../../src/design";
import { Screen, Typography } from "../ui";

/** A Screen with a compact title that is dark in both themes, as a backdrop for photos. */
export default function MediaPage({ title, subtitle, children, ...screenProps }) {
  const titles = (
    <View style={styles.titles}>
      <Typography variant="heading" level={1} align="center">
        {title}
      </Typography>
      {subtitle ? (
        <Typography variant="small" tone="textMuted" align="center">
          {subtitle}
        </Typography>
      ) : null}
    </View>
  );
  return (
    <AppearanceProvider theme="dark">
      <StatusBar style="light" />
      <Screen headerCenter={titles} {...screenProps}>
        <View style={styles.content}>{children}</View>
      </Screen>
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm },
});
