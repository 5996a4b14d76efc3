import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { radii, spacing } from "../../src/design";
import { Typography } from "../ui";
import { MapPainting } from "./deferred";
import { getProgressLabel } from "./labels";
import SceneHeading from "./SceneHeading";
import { useSkyState } from "./useSkyState";

/** The whole map, filling its parent. `onStepPress` receives a day number. */
function TrailMap({ title, sceneId, trail, dayIndex, sky, isAnimated, onStepPress }) {
  const skyState = useSkyState(sky);
  const [viewport, setViewport] = useState(null);
  const colors = useColors();

  function measureViewport({ nativeEvent: { layout } }) {
    // A hidden tab reports an empty layout.
    if (layout.width > 0) setViewport(layout);
  }

  return (
    <View style={styles.page}>
      <SceneHeading
        caption={`Day ${dayIndex} · ${getProgressLabel(sceneId, trail)}`}
        sky={sky}
        skyState={skyState}
        textColor={colors.text}
      >
        <Typography variant="title" level={1}>
          {title}
        </Typography>
      </SceneHeading>
      <View
        testID="trail-map"
        style={[styles.viewport, !viewport && { backgroundColor: skyState.palette.sky[0] }]}
        onLayout={measureViewport}
      >
        {viewport ? (
          <MapPainting
            sceneId={sceneId}
            trail={trail}
            skyState={skyState}
            width={viewport.width}
            height={viewport.height}
            isAnimated={isAnimated}
            onStepPress={onStepPress}
          />
        ) : null}
      </View>
    </View>
  );
}

export default memo(TrailMap);

const styles = StyleSheet.create({
  page: { flex: 1 },
  viewport: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    flex: 1,
    marginTop: spacing.md,
    overflow: "hidden",
  },
});
