import { useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getMapFrame } from "../../../scenes/layout/cameras";
import { getScene } from "../../../scenes/registry";
import FadingPainting from "./FadingPainting";
import LandmarkLabels from "./LandmarkLabels";
import Precipitation from "./Precipitation";
import StepButtons from "./StepButtons";
import { useIsMoving } from "./useIsMoving";

export default function MapPainting({
  sceneId,
  trail,
  skyState,
  width,
  height,
  headingHeight,
  isFocused,
  onStepPress,
}) {
  const topInset = useSafeAreaInsets().top;
  const isMoving = useIsMoving(isFocused);
  const textBox = useMemo(() => ({ right: width, bottom: headingHeight }), [width, headingHeight]);
  const frame = useMemo(
    () => getMapFrame(getScene(sceneId), { width, height, headingHeight }),
    [sceneId, width, height, headingHeight],
  );
  // Null at first, so that the 75 buttons mount in a render that input can interrupt.
  const buttonTrail = useDeferredValue(trail, null);

  return (
    <View style={StyleSheet.absoluteFill}>
      <FadingPainting
        key={sceneId}
        frame={frame}
        skyState={skyState}
        trail={trail}
        textBox={textBox}
        zenithY={topInset}
        isMoving={isMoving}
      >
        <LandmarkLabels
          frame={frame}
          walkerDayIndex={trail.walkerDayIndex}
          lampsOn={skyState.palette.lampsOn}
        />
      </FadingPainting>
      <Precipitation
        conditions={skyState.palette.conditions}
        width={width}
        height={height}
        isMoving={isMoving}
      />
      {buttonTrail ? (
        <StepButtons frame={frame} trail={buttonTrail} onStepPress={onStepPress} />
      ) : null}
    </View>
  );
}
