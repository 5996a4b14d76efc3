import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../src/design";
import { Typography } from "../ui";
import { MapPainting } from "./deferred";
import { getProgressLabel } from "./labels";
import SkyHeading from "./SkyHeading";
import { useSkyState } from "./useSkyState";

/** The whole map, filling its parent. `onStepPress` receives a day number. */
function TrailMap({ title, sceneId, trail, dayIndex, sky, isAnimated, onStepPress }) {
  const skyState = useSkyState(sky);
  const [viewport, setViewport] = useState(null);
  const [zenithColor] = skyState.palette.sky;

  function measureViewport({ nativeEvent: { layout } }) {
    // A hidden tab reports an empty layout.
    if (layout.width > 0) setViewport(layout);
  }

  return (
    <View style={styles.page}>
      <View style={[styles.header, { backgroundColor: zenithColor }]}>
        <SkyHeading
          caption={`Day ${dayIndex} · ${getProgressLabel(sceneId, trail)}`}
          sky={sky}
          skyState={skyState}
          isFocused={isAnimated}
        >
          <Typography variant="title" level={1} style={{ color: skyState.palette.textColor }}>
            {title}
          </Typography>
        </SkyHeading>
      </View>
      <View testID="trail-map" style={styles.viewport} onLayout={measureViewport}>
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
  header: {
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
    paddingBottom: spacing.md,
    zIndex: 1,
  },
  viewport: { flex: 1, marginTop: -radii.xl, overflow: "hidden" },
});
