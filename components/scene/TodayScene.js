import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { memo, useState } from "react";
import { StyleSheet, Text } from "react-native";
import { CHALLENGE_LENGTH_DAYS } from "../../rules/limits";
import { LIGHT_TEXT_COLOR } from "../../scenes/light/textContrast";
import { textStyles } from "../../src/design";
import { Typography } from "../ui";
import { TodayPainting } from "./deferred";
import { getProgressLabel } from "./labels";
import SceneHeading from "./SceneHeading";
import { useSkyState } from "./useSkyState";

// With large text the scene grows, so that this much of it always shows under the heading.
const MIN_LAND_HEIGHT = 190;

/** The crop around the walker, under the "Day N of 75" heading. */
function TodayScene({ sceneId, trail, dayIndex, sky, width, height, isAnimated }) {
  const skyState = useSkyState(sky);
  const [headingSize, setHeadingSize] = useState(null);
  const sceneHeight = Math.max(height, (headingSize?.height ?? 0) + MIN_LAND_HEIGHT);
  const { textColor } = skyState.palette;

  function measureHeading({ nativeEvent: { layout } }) {
    // A hidden tab reports an empty layout.
    if (layout.width > 0) setHeadingSize(layout);
  }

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
          isAnimated={isAnimated}
        />
      ) : null}
      {isAnimated ? <StatusBar style={textColor === LIGHT_TEXT_COLOR ? "light" : "dark"} /> : null}
      <SceneHeading
        caption={getProgressLabel(sceneId, trail)}
        sky={sky}
        skyState={skyState}
        textColor={textColor}
        onLayout={measureHeading}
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
