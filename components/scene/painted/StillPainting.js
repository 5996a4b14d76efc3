import { useCallback, useEffect, useEffectEvent, useMemo, useState } from "react";
import { View } from "react-native";
import { getStillFrame } from "../../../scenes/layout/cameras";
import { getScene } from "../../../scenes/registry";
import { runAfterPaint } from "../../../utils/scheduling";
import Painting from "./Painting";
import Precipitation from "./Precipitation";

// A still narrower than this fills a phone's screen, and has a title over its top quarter.
const FULL_SCREEN_ASPECT_RATIO = 0.66;

export default function StillPainting({
  sceneId,
  trail,
  skyState,
  width,
  height,
  topInset,
  onReady,
}) {
  const hasTrail = Boolean(trail);
  const coveredHeight = topInset ?? (width / height < FULL_SCREEN_ASPECT_RATIO ? height / 4 : 0);
  const frame = useMemo(
    () => getStillFrame(getScene(sceneId), { width, height, hasTrail, topInset: coveredHeight }),
    [sceneId, width, height, hasTrail, coveredHeight],
  );
  const textBox = useMemo(
    () => (coveredHeight > 0 ? { right: width, bottom: coveredHeight } : null),
    [width, coveredHeight],
  );

  const [mountedScene, setMountedScene] = useState(null);
  const isMounted = mountedScene === frame.scene;
  const markMounted = useCallback(() => setMountedScene(frame.scene), [frame.scene]);
  const reportReady = useEffectEvent(() => onReady?.());
  useEffect(() => (isMounted ? runAfterPaint(reportReady) : undefined), [isMounted]);

  return (
    <View style={{ opacity: isMounted ? 1 : 0 }}>
      <Painting
        frame={frame}
        skyState={skyState}
        trail={trail}
        textBox={textBox}
        onReady={markMounted}
      />
      <Precipitation
        conditions={skyState.palette.conditions}
        width={width}
        height={height}
        isMoving={false}
      />
    </View>
  );
}
