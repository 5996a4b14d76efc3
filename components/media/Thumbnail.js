import Play from "lucide-react-native/icons/play";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { PHOTO_ASPECT_RATIO } from "../../rules/media/dimensions";
import { radii, spacing } from "../../src/design";
import { Touchable } from "../ui";
import Badge from "./Badge";
import MediaImage from "./MediaImage";
import { describeItem, formatDuration } from "./mediaLabels";

/** A 3:4 button for `item`. `style` sets its width. `isCompact` omits a clip's duration. */
export default function Thumbnail({ item, isCompact = false, onPress, style, ...props }) {
  const colors = useColors();
  return (
    <Touchable
      {...props}
      label={describeItem(item)}
      onPress={() => onPress(item)}
      style={[styles.thumbnail, { backgroundColor: colors.control }, style]}
    >
      <MediaImage item={item} isThumbnail />
      {item.type === "video" ? (
        <View aria-hidden style={styles.badge}>
          <Badge icon={Play} text={isCompact ? null : formatDuration(item.durationSec)} />
        </View>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.md, overflow: "hidden" },
  badge: { bottom: spacing.xs, left: spacing.xs, position: "absolute" },
});
