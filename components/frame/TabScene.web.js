import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";

/** Hides an inactive tab. The navigator only stacks it underneath, where it can still take focus. */
export default function TabScene({ children }) {
  const isFocused = useIsFocused();
  return <View style={[styles.scene, !isFocused && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: "hidden" },
});
