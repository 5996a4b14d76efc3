import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useFrameSize } from "../../hooks/useFrameSize";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { Typography } from "../ui";
import { MapPainting } from "./deferred";
import { getProgressLabel } from "./labels";
import SceneHeading from "./SceneHeading";
import { useSkyState } from "./useSkyState";

// Height over width. With less room the steps would crowd, so the page scrolls instead.
const MIN_LAND_RATIO = 1.12;

/** The whole trail in the free space of a column. `onStepPress` receives a day number. */
function TrailMap({ title, sceneId, trail, dayIndex, sky, isFocused, onStepPress }) {
  const skyState = useSkyState(sky);
  const [size, handleLayout] = useLayoutSize();
  const [headingSize, handleHeadingLayout] = useLayoutSize();
  const minHeight = (headingSize?.height ?? 0) + useFrameSize().width * MIN_LAND_RATIO;
  const { textColor } = skyState.palette;

  return (
    <LinearGradient
      colors={skyState.palette.sky.slice(0, 2)}
      style={[styles.map, { minHeight }]}
      onLayout={handleLayout}
    >
      <SceneHeading
        caption={`Day ${dayIndex} · ${getProgressLabel(sceneId, trail)}`}
        sky={sky}
        skyState={skyState}
        textColor={textColor}
        onLayout={handleHeadingLayout}
      >
        <Typography variant="title" level={1} style={{ color: textColor }}>
          {title}
        </Typography>
      </SceneHeading>
      {size && headingSize ? (
        <MapPainting
          sceneId={sceneId}
          trail={trail}
          skyState={skyState}
          width={size.width}
          height={size.height}
          headingHeight={headingSize.height}
          isFocused={isFocused}
          onStepPress={onStepPress}
        />
      ) : null}
    </LinearGradient>
  );
}

export default memo(TrailMap);

const styles = StyleSheet.create({
  map: { flexGrow: 1, overflow: "hidden" },
});
