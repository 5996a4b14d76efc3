import Blend from "lucide-react-native/icons/blend";
import Timer from "lucide-react-native/icons/timer";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_VIDEO_SECONDS } from "../../../rules/limits";
import { spacing } from "../../../src/design";
import { Button, Notice } from "../../ui";
import FittedFrame from "../FittedFrame";
import { frameStyles } from "../frameStyles";
import MediaImage from "../MediaImage";
import { formatDayTitle } from "../mediaLabels";
import CameraControls from "./CameraControls";
import CameraProgress from "./CameraProgress";
import CameraUnavailable from "./CameraUnavailable";
import Viewfinder from "./Viewfinder";

const REFUSAL_MESSAGES = {
  cancelled: "Nothing was chosen, so nothing has been saved.",
  tooLong: `That clip is longer than ${MAX_VIDEO_SECONDS} seconds. Trim it in your photos app, or choose another.`,
  unreadable:
    "That couldn’t be opened as a photo or clip. Choose another, or check your phone’s free space.",
  cameraError: "The camera couldn’t take that one. Check your phone’s free space and try again.",
};

/** `camera` is the result of `useCamera`. `overlayItem` is the photo to line the pose up with. */
export default function CameraPanel({
  camera: { viewfinderRef, ...camera },
  overlayItem,
  refusal,
  isPicking,
  onPick,
  onOpenSettings,
}) {
  const [isOverlayShown, setIsOverlayShown] = useState(true);
  const { facing, status, timerSec } = camera;
  const phase = isPicking ? "processing" : camera.phase;
  const isBlocked = status === "denied" || status === "unavailable";

  return (
    <>
      {refusal ? <Notice message={REFUSAL_MESSAGES[refusal]} /> : null}
      {isBlocked ? (
        <CameraUnavailable
          isDenied={status === "denied"}
          isPicking={isPicking}
          onPick={onPick}
          onOpenSettings={onOpenSettings}
        />
      ) : null}
      {/* The viewfinder stays mounted while hidden, so that it notices a new permission. */}
      <View style={isBlocked ? styles.hidden : styles.panel}>
        <View style={styles.options}>
          <Button
            label={timerSec > 0 ? `Timer ${timerSec} s` : "Timer off"}
            icon={Timer}
            variant={timerSec > 0 ? "accent" : "secondary"}
            isCompact
            disabled={phase !== "idle"}
            onPress={camera.cycleTimer}
          />
          {overlayItem ? (
            <Button
              role="switch"
              aria-checked={isOverlayShown}
              label={`${formatDayTitle(overlayItem)} overlay`}
              icon={Blend}
              variant={isOverlayShown ? "accent" : "secondary"}
              isCompact
              onPress={() => setIsOverlayShown(!isOverlayShown)}
            />
          ) : null}
        </View>
        <FittedFrame style={frameStyles.frame}>
          <Viewfinder
            ref={viewfinderRef}
            facing={facing}
            mediaType={camera.mediaType}
            onStatusChange={camera.setStatus}
          />
          {overlayItem && isOverlayShown ? (
            // The front preview is mirrored and saved photos are not.
            <View
              aria-hidden
              testID="pose-overlay"
              style={[frameStyles.fill, styles.overlay, facing === "front" && frameStyles.mirrored]}
            >
              <MediaImage item={overlayItem} isThumbnail />
            </View>
          ) : null}
          <CameraProgress phase={phase} countdownSec={camera.countdownSec} />
        </FittedFrame>
        <CameraControls {...camera} phase={phase} onPick={onPick} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { display: "none" },
  panel: { flexGrow: 1, gap: spacing.md },
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, justifyContent: "center" },
  overlay: { opacity: 0.3 },
});
