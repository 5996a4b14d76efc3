import { useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { getMapFrame } from "../../../scenes/layout/cameras";
import { getScene } from "../../../scenes/registry";
import LandmarkLabels from "./LandmarkLabels";
import LivePainting from "./LivePainting";
import StepButtons from "./StepButtons";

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
  const textBox = useMemo(() => ({ right: width, bottom: headingHeight }), [width, headingHeight]);
  const frame = useMemo(
    () => getMapFrame(getScene(sceneId), { width, height, headingHeight }),
    [sceneId, width, height, headingHeight],
  );
  // Null at first, so that the 75 buttons mount in a render that input can interrupt.
  const buttonTrail = useDeferredValue(trail, null);

  return (
    <View style={StyleSheet.absoluteFill}>
      <LivePainting
        key={sceneId}
        frame={frame}
        skyState={skyState}
        trail={trail}
        textBox={textBox}
        isFocused={isFocused}
      >
        <LandmarkLabels
          frame={frame}
          walkerDayIndex={trail.walkerDayIndex}
          lampsOn={skyState.palette.lampsOn}
        />
      </LivePainting>
      {buttonTrail ? (
        <StepButtons frame={frame} trail={buttonTrail} onStepPress={onStepPress} />
      ) : null}
    </View>
  );
}
