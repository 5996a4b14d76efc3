import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSkyState } from "./useSkyState";

/** Backs the status bar with the zenith's colour, so scrolled content does not show through it. */
export default function StatusBarSky({ sky }) {
  const insets = useSafeAreaInsets();
  const { palette } = useSkyState(sky);
  return <View style={[styles.bar, { backgroundColor: palette.sky[0], height: insets.top }]} />;
}

const styles = StyleSheet.create({
  bar: { left: 0, position: "absolute", right: 0, top: 0 },
});
