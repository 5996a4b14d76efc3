// Everything under ./painted, with the scene geometry, is one chunk that loads after first paint.
import { StyleSheet, View } from "react-native";
import { radii } from "../../src/design";
import { createLazyComponent } from "../ui";
import { useSkyState } from "./useSkyState";

const importPainted = () => import("./painted");

export const MapPainting = createLazyComponent(importPainted, "MapPainting");
export const TodayPainting = createLazyComponent(importPainted, "TodayPainting");
const MarkerPainting = createLazyComponent(importPainted, "MarkerPainting");
const StillPainting = createLazyComponent(importPainted, "StillPainting");
const VignettePainting = createLazyComponent(importPainted, "VignettePainting");

/**
 * A static painting of any shape, lit by `lighting` or else by `sky`. The land stays below
 * `topInset`. `onReady` runs once every layer is drawn.
 */
export function SceneStill({ sky, lighting, width, height, ...props }) {
  const skyState = useSkyState(sky, lighting);
  return (
    <View
      aria-hidden
      style={{ backgroundColor: skyState.palette.sky[0], height, overflow: "hidden", width }}
    >
      {width > 0 && height > 0 ? (
        <StillPainting {...props} skyState={skyState} width={width} height={height} />
      ) : null}
    </View>
  );
}

/** A full-width strip that illustrates `policy`: "grace", "freeze", "reset" or "waiting". */
export function PolicyVignette({ policy, height, isRounded = false }) {
  return (
    <View aria-hidden style={[{ height }, isRounded && styles.rounded]}>
      <VignettePainting policy={policy} height={height} />
    </View>
  );
}

/** The marker that the trail shows for a step in `state`. */
export function StepMarker({ state, size }) {
  return (
    <View aria-hidden style={{ height: size, width: size }}>
      <MarkerPainting state={state} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radii.lg, overflow: "hidden" },
});
