import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet, Text } from "react-native";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { CHALLENGE_LENGTH_DAYS } from "../../rules/limits";
import { textStyles } from "../../src/design";
import { Typography } from "../ui";
import { TodayPainting } from "./deferred";
import { getProgressLabel } from "./labels";
import SceneHeading from "./SceneHeading";
import { useSkyState } from "./useSkyState";

// With large text the scene grows, so that this much of it always shows under the heading.
const MIN_LAND_HEIGHT = 190;

/** The crop around the walker, under the "Day N of 75" heading. */
function TodayScene({ sceneId, trail, dayIndex, sky, width, height, isFocused }) {
  const skyState = useSkyState(sky);
  const [headingSize, handleHeadingLayout] = useLayoutSize();
  const sceneHeight = Math.max(height, (headingSize?.height ?? 0) + MIN_LAND_HEIGHT);
  const { textColor } = skyState.palette;

  return (
    <LinearGradient
      colors={skyState.palette.sky.slice(0, 2)}
      style={[styles.scene, { width, height: sceneHeight }]}
    >
      {headingSize ? (
        <TodayPainting
          sceneId={sceneId}
          trail={trail}
          dayIndex={dayIndex}
          skyState={skyState}
          width={width}
          height={sceneHeight}
          headingWidth={headingSize.width}
          headingHeight={headingSize.height}
          isFocused={isFocused}
        />
      ) : null}
      <SceneHeading
        caption={getProgressLabel(sceneId, trail)}
        sky={sky}
        skyState={skyState}
        textColor={textColor}
        onLayout={handleHeadingLayout}
      >
        <Typography variant="display" level={1} style={{ color: textColor }}>
          Day {dayIndex} <Text style={styles.dayCount}>of {CHALLENGE_LENGTH_DAYS}</Text>
        </Typography>
      </SceneHeading>
    </LinearGradient>
  );
}

export default memo(TodayScene);

const styles = StyleSheet.create({
  scene: { overflow: "hidden" },
  dayCount: { fontSize: textStyles.heading.fontSize },
});
