import { StyleSheet, View } from "react-native";
import { useFrameSize } from "../../hooks/useFrameSize";
import { radii, spacing } from "../../src/design";
import { SceneStill } from "../scene";

export default function SkyPreview({ sceneId, sky }) {
  const width = useFrameSize().width - 2 * spacing.lg;
  return (
    <View style={styles.frame}>
      <SceneStill sceneId={sceneId} sky={sky} width={width} height={Math.round(width * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.lg, overflow: "hidden" },
});
