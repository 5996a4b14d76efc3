import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "../../context/AppearanceContext";
import { LIGHT_TEXT_COLOR } from "../../scenes/light/textContrast";
import { spacing } from "../../src/design";
import { useSkyState } from "./useSkyState";

const SCROLL_EVENT_INTERVAL_MS = 32;

/** A page that starts with a painting under the status bar. Once it scrolls, the sky backs the bar. */
export default function ScenePage({ sky, isFocused, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { palette } = useSkyState(sky);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      {isFocused ? (
        <StatusBar style={palette.textColor === LIGHT_TEXT_COLOR ? "light" : "dark"} />
      ) : null}
      <ScrollView
        bounces={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.sm)}
      >
        {children}
      </ScrollView>
      {isScrolled ? (
        <View style={[styles.statusBar, { backgroundColor: palette.sky[0], height: insets.top }]} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1 },
  statusBar: { left: 0, position: "absolute", right: 0, top: 0 },
});
