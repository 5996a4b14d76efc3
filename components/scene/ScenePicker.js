import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useThemedStyles } from "../../context/AppearanceContext";
import { getSceneDescription, getSceneName, resolveSceneId, SCENE_IDS } from "../../scenes/catalog";
import { spacing } from "../../src/design";
import { Card, CheckCircle, Touchable, Typography } from "../ui";
import { SceneStill } from "./deferred";

const THUMBNAIL_HEIGHT = 148;
const BORDER_WIDTH = 2;

export default function ScenePicker({ sceneId, sky, onSelect }) {
  const styles = useThemedStyles(buildStyles);
  const [width, setWidth] = useState(0);
  return (
    <View
      role="radiogroup"
      aria-label="Scene"
      style={styles.list}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {SCENE_IDS.map((option) => {
        const isSelected = option === resolveSceneId(sceneId);
        return (
          <Card key={option} isPadded={false} style={[styles.card, isSelected && styles.selected]}>
            <Touchable
              role="radio"
              label={getSceneName(option)}
              aria-checked={isSelected}
              onPress={() => onSelect(option)}
            >
              <SceneStill
                sceneId={option}
                sky={sky}
                width={Math.max(0, width - 2 * BORDER_WIDTH)}
                height={THUMBNAIL_HEIGHT}
              />
              <View style={styles.summary}>
                <View style={styles.texts}>
                  <Typography variant="heading">{getSceneName(option)}</Typography>
                  <Typography variant="detail" tone="textMuted">
                    {getSceneDescription(option)}
                  </Typography>
                </View>
                <CheckCircle isChecked={isSelected} />
              </View>
            </Touchable>
          </Card>
        );
      })}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    list: { gap: spacing.md },
    card: { borderColor: colors.card, borderWidth: BORDER_WIDTH, overflow: "hidden" },
    selected: { borderColor: colors.sage },
    summary: {
      alignItems: "center",
      flexDirection: "row",
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    texts: { flex: 1 },
  });
}
