import Images from "lucide-react-native/icons/images";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import { StyleSheet, View } from "react-native";
import { darkColors, layout, radii, spacing } from "../../../src/design";
import { ChoiceChips, RoundButton, Touchable } from "../../ui";

const TYPE_OPTIONS = [
  { value: "photo", label: "Photo" },
  { value: "video", label: "Clip" },
];
const START_LABELS = { photo: "Take photo", video: "Record clip" };
const STOP_LABELS = { countdown: "Cancel timer", recording: "Stop recording" };
const SHUTTER_SIZE = 76;

export default function CameraControls({
  status,
  phase,
  mediaType,
  setMediaType,
  pressShutter,
  switchCamera,
  onPick,
}) {
  const isIdle = phase === "idle";
  const sideButtonProps = { background: "control", disabled: !isIdle, style: styles.sideButton };
  return (
    <>
      <View style={styles.types}>
        {isIdle ? (
          <ChoiceChips
            label="Photo or clip"
            options={TYPE_OPTIONS}
            value={mediaType}
            onChange={setMediaType}
          />
        ) : null}
      </View>
      <View style={styles.row}>
        <RoundButton
          icon={Images}
          label="Choose from library"
          onPress={onPick}
          {...sideButtonProps}
        />
        <Touchable
          label={STOP_LABELS[phase] ?? START_LABELS[mediaType]}
          disabled={status !== "ready" || phase === "processing"}
          onPress={pressShutter}
          style={styles.shutter}
        >
          <View
            style={[
              styles.shutterCore,
              mediaType === "video" && styles.clipCore,
              phase in STOP_LABELS && styles.stopCore,
            ]}
          />
        </Touchable>
        <RoundButton
          icon={SwitchCamera}
          label="Switch camera"
          onPress={switchCamera}
          {...sideButtonProps}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  types: { alignItems: "center", minHeight: layout.touchTarget },
  row: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-evenly",
    paddingVertical: spacing.sm,
  },
  sideButton: { height: layout.buttonHeight, width: layout.buttonHeight },
  shutter: {
    borderColor: darkColors.text,
    borderRadius: radii.full,
    borderWidth: spacing.xs,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    width: SHUTTER_SIZE,
  },
  shutterCore: { backgroundColor: darkColors.text, borderRadius: radii.full, flex: 1 },
  clipCore: { backgroundColor: darkColors.amber },
  stopCore: { borderRadius: radii.sm, margin: spacing.lg },
});
