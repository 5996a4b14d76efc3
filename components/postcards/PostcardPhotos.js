import Camera from "lucide-react-native/icons/camera";
import { useEffect, useEffectEvent } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useMediaUri } from "../../hooks/media/useMediaUri";
import { getStillPath } from "../../rules/media/timeline";
import { printColors } from "../../src/design/printColors";
import { frameStyles } from "../media/frameStyles";
import { formatDayTitle } from "../media/mediaLabels";
import MissingFile from "../media/MissingFile";
import PhotoPrint from "../media/PhotoPrint";

const PICTURE_WIDTH = 132;
const PRINTS = [
  { part: "thenItem", emptyCaption: "Then", rotationDegrees: -3.5 },
  { part: "nowItem", emptyCaption: "Now", rotationDegrees: 3 },
];

// React Native's Image, because a browser capture ignores the `object-fit` that expo-image uses.
function PrintedPhoto({ item, onLoad, onError }) {
  const uri = useMediaUri(getStillPath(item));
  const reportMissingFile = useEffectEvent(onError);

  useEffect(() => {
    if (uri === null) reportMissingFile();
  }, [uri]);

  if (uri === undefined) return null;
  if (uri === null) return <MissingFile />;
  return (
    <Image
      source={{ uri }}
      fadeDuration={0}
      onLoad={onLoad}
      onError={onError}
      style={frameStyles.fill}
    />
  );
}

/** The two prints of a then-and-now card. They are blank if `comparison` is null. */
export default function PostcardPhotos({ comparison, scale, onPartLoad, onPartError }) {
  return (
    <View style={[styles.prints, { top: 12 * scale }]}>
      {PRINTS.map(({ part, emptyCaption, rotationDegrees }) => (
        <PhotoPrint
          key={part}
          pictureWidth={PICTURE_WIDTH * scale}
          caption={comparison ? formatDayTitle(comparison[part]) : emptyCaption}
          rotationDegrees={rotationDegrees}
        >
          {comparison ? (
            <PrintedPhoto
              item={comparison[part]}
              onLoad={() => onPartLoad?.(part)}
              onError={() => onPartError?.(part)}
            />
          ) : (
            <View style={[frameStyles.fill, frameStyles.centered, styles.blank]}>
              <Camera color={printColors.inkMuted} size={28 * scale} strokeWidth={1.4} />
            </View>
          )}
        </PhotoPrint>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  prints: {
    flexDirection: "row",
    justifyContent: "space-evenly",
    position: "absolute",
    width: "100%",
  },
  blank: { backgroundColor: printColors.edge },
});
