import { StyleSheet, View } from "react-native";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { getSceneDescription, getSceneName, resolveSceneId, SCENE_IDS } from "../../scenes/catalog";
import { layout, spacing } from "../../src/design";
import { RadioCard, Typography } from "../ui";
import { SceneStill } from "./deferred";

const THUMBNAIL_HEIGHT = 140;

export default function ScenePicker({ sceneId, onSelect }) {
  const [size, handleLayout] = useLayoutSize();
  const thumbnailWidth = size ? size.width - 2 * layout.selectionBorder : 0;
  return (
    <View role="radiogroup" aria-label="Scene" style={styles.list} onLayout={handleLayout}>
      {SCENE_IDS.map((option) => (
        <RadioCard
          key={option}
          label={getSceneName(option)}
          isSelected={option === resolveSceneId(sceneId)}
          picture={<SceneStill sceneId={option} width={thumbnailWidth} height={THUMBNAIL_HEIGHT} />}
          onPress={() => onSelect(option)}
        >
          <View style={styles.texts}>
            <Typography variant="heading">{getSceneName(option)}</Typography>
            <Typography variant="detail" tone="textMuted">
              {getSceneDescription(option)}
            </Typography>
          </View>
        </RadioCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  texts: { flex: 1 },
});
