import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CHALLENGE_LENGTH_DAYS } from "../../rules/limits";
import { lightColors, spacing } from "../../src/design";
import { Typography } from "../ui";
import SceneStill from "./SceneStill";

/** The crop around the walker, under the "Day N of 75" heading. */
function TodayScene({ sceneId, trail, dayIndex, width, height }) {
  const insets = useSafeAreaInsets();
  return (
    <View>
      <SceneStill sceneId={sceneId} trail={trail} width={width} height={height} />
      <Typography
        variant="display"
        level={1}
        style={[styles.title, { top: insets.top + spacing.lg }]}
      >
        Day {dayIndex} of {CHALLENGE_LENGTH_DAYS}
      </Typography>
    </View>
  );
}

export default memo(TodayScene);

const styles = StyleSheet.create({
  title: { color: lightColors.text, left: spacing.xl, position: "absolute" },
});
