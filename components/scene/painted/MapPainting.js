import { useDeferredValue, useEffect, useMemo, useRef } from "react";
import { ScrollView } from "react-native";
import { getMapFrame } from "../../../scenes/layout/cameras";
import { getScene } from "../../../scenes/registry";
import FadingPainting from "./FadingPainting";
import LandmarkLabels from "./LandmarkLabels";
import Legend from "./Legend";
import Precipitation from "./Precipitation";
import StepButtons from "./StepButtons";
import { useIsMoving } from "./useIsMoving";

// The walker opens this far down the viewport, so that more shows ahead than already walked.
const WALKER_POSITION = 0.6;

export default function MapPainting({
  sceneId,
  trail,
  skyState,
  width,
  height,
  isAnimated,
  onStepPress,
}) {
  const scrollRef = useRef(null);
  const shownDayIndexRef = useRef(trail.walkerDayIndex);
  const isMoving = useIsMoving(isAnimated);
  const frame = useMemo(
    () => getMapFrame(getScene(sceneId), { width, minHeight: height }),
    [sceneId, width, height],
  );
  // Null at first, so the 75 buttons mount after the tab has opened.
  const buttonTrail = useDeferredValue(trail, null);

  function scrollToWalker() {
    const y = frame.steps[trail.walkerDayIndex - 1].y - height * WALKER_POSITION;
    scrollRef.current.scrollTo({ y: Math.max(0, y), animated: false });
    shownDayIndexRef.current = trail.walkerDayIndex;
  }

  // The tab stays mounted, so it scrolls again when it returns with the walker on another step.
  useEffect(() => {
    if (isAnimated && shownDayIndexRef.current !== trail.walkerDayIndex) scrollToWalker();
  });

  return (
    <>
      <ScrollView
        ref={scrollRef}
        bounces={false}
        tabIndex={buttonTrail ? undefined : 0}
        style={{ backgroundColor: skyState.palette.sky[0] }}
        showsVerticalScrollIndicator={false}
        onContentSizeChange={scrollToWalker}
      >
        <FadingPainting
          key={sceneId}
          frame={frame}
          skyState={skyState}
          trail={trail}

          isMoving={isMoving}
        >
          <LandmarkLabels frame={frame} lampsOn={skyState.palette.lampsOn} />
        </FadingPainting>
        {buttonTrail ? (
          <StepButtons frame={frame} trail={buttonTrail} onStepPress={onStepPress} />
        ) : null}
      </ScrollView>
      <Precipitation
        conditions={skyState.palette.conditions}
        width={width}
        height={height}
        isMoving={isMoving}
      />
      <Legend trail={trail} />
    </>
  );
}
