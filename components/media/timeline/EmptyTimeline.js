import Camera from "lucide-react-native/icons/camera";
import { StyleSheet, View } from "react-native";
import { CHALLENGE_LENGTH_DAYS } from "../../../rules/limits";
import { PHOTO_ASPECT_RATIO } from "../../../rules/media/dimensions";
import { spacing } from "../../../src/design";
import { SceneStill } from "../../scene";
import { Button, Typography } from "../../ui";
import PhotoPrint from "../PhotoPrint";

const PICTURE_WIDTH = 120;
const PRINTS = [
  { caption: "Day 1", lighting: "dawn", rotationDegrees: -7 },
  { caption: `Day ${CHALLENGE_LENGTH_DAYS}`, lighting: "day", rotationDegrees: 6 },
];

/** `onAdd` is null for an earlier challenge. */
export default function EmptyTimeline({ sceneId, onAdd }) {
  return (
    <View style={styles.panel}>
      <View aria-hidden style={styles.prints}>
        {PRINTS.map(({ lighting, ...print }) => (
          <PhotoPrint key={lighting} pictureWidth={PICTURE_WIDTH} {...print}>
            <SceneStill
              sceneId={sceneId}
              lighting={lighting}
              width={PICTURE_WIDTH}
              height={PICTURE_WIDTH / PHOTO_ASPECT_RATIO}
            />
          </PhotoPrint>
        ))}
      </View>
      <Typography variant="heading" level={2} align="center">
        {onAdd ? "Every “now” needs a “then”" : "A walk without pictures"}
      </Typography>
      <Typography tone="textMuted" align="center">
        {onAdd
          ? "Take a photo or a short clip to look back on. It never joins your gallery."
          : "No photos or clips were saved during this challenge."}
      </Typography>
      {onAdd ? (
        <Button label="Add a photo or clip" icon={Camera} onPress={onAdd} style={styles.button} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: spacing.md, justifyContent: "center", paddingHorizontal: spacing.xs },
  prints: { flexDirection: "row", justifyContent: "center", marginBottom: spacing.lg },
  button: { marginTop: spacing.md },
});
