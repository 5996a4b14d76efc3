import Circle from "lucide-react-native/icons/circle";
import { useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { MAX_VIDEO_SECONDS } from "../../../rules/limits";
import { darkColors, radii } from "../../../src/design";
import { Typography } from "../../ui";
import Badge from "../Badge";
import { frameStyles } from "../frameStyles";
import { formatDuration } from "../mediaLabels";

// Large enough to read from across a room.
const COUNTDOWN_SIZE = 144;

function RecordingTime() {
  const [elapsedSec, setElapsedSec] = useState(0);
  useEffect(() => {
    const intervalId = setInterval(() => setElapsedSec((seconds) => seconds + 1), 1000);
    return () => clearInterval(intervalId);
  }, []);

  const elapsedTime = formatDuration(Math.min(elapsedSec, MAX_VIDEO_SECONDS));
  return (
    <View role="timer" style={[frameStyles.bottomRow, frameStyles.centered]}>
      <Badge icon={Circle} text={`${elapsedTime} of ${formatDuration(MAX_VIDEO_SECONDS)}`} />
    </View>
  );
}

/** What the viewfinder shows over the preview in each `phase` of a capture. */
export default function CameraProgress({ phase, countdownSec }) {
  if (phase === "idle") return null;
  if (phase === "recording") return <RecordingTime />;
  return (
    <View style={[frameStyles.fill, frameStyles.centered]}>
      <View style={[styles.disc, frameStyles.centered]}>
        {phase === "countdown" ? (
          <Typography
            role="timer"
            aria-live="assertive"
            variant="hero"
            allowFontScaling={false}
            style={styles.countdown}
          >
            {countdownSec}
          </Typography>
        ) : (
          <ActivityIndicator aria-label="Getting it ready" color={darkColors.text} size="large" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    backgroundColor: darkColors.scrim,
    borderRadius: radii.full,
    height: COUNTDOWN_SIZE,
    width: COUNTDOWN_SIZE,
  },
  countdown: { fontSize: COUNTDOWN_SIZE * 0.6, lineHeight: COUNTDOWN_SIZE * 0.75 },
});
