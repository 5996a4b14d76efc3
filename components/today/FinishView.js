import { StatusBar } from "expo-status-bar";
import Mail from "lucide-react-native/icons/mail";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFrameSize } from "../../hooks/useFrameSize";
import { spacing } from "../../src/design";
import { Figures } from "../progress";
import { ScenePanel, SceneStill } from "../scene";
import { Button, Typography } from "../ui";

const SCENE_HEIGHT_RATIO = 0.6;

export default function FinishView({ sceneId, trail, statistics, onOpenPostcard, onClose }) {
  const { width, height } = useFrameSize();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView bounces={false}>
      <StatusBar style="light" />
      <SceneStill
        sceneId={sceneId}
        trail={trail}
        lighting="dusk"
        width={width}
        height={Math.round(height * SCENE_HEIGHT_RATIO)}
      />
      <ScenePanel style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
        <View>
          <Typography variant="display" level={1} align="center">
            The light is yours
          </Typography>
          <Typography variant="quote" tone="textMuted" align="center">
            Seventy-five days, one step at a time.
          </Typography>
        </View>
        <Figures statistics={statistics} />
        <View>
          <Button label="See your finish postcard" icon={Mail} onPress={onOpenPostcard} />
          <Button label="Stay a while" variant="plain" onPress={onClose} />
        </View>
      </ScenePanel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xl, paddingTop: spacing.xxl },
});
