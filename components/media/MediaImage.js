import { Image } from "expo-image";
import { useState } from "react";
import { useMediaUri } from "../../hooks/media/useMediaUri";
import { getStillPath } from "../../rules/media/timeline";
import { frameStyles } from "./frameStyles";
import MissingFile from "./MissingFile";

/** Fills its parent with a photo or a clip's still. Without a `label` it is decorative. */
export default function MediaImage({ item, label = "", isThumbnail = false }) {
  const uri = useMediaUri((isThumbnail && item.thumbnailPath) || getStillPath(item));
  const [unreadableUri, setUnreadableUri] = useState(null);

  if (uri === undefined) return null;
  if (uri === null || uri === unreadableUri) return <MissingFile hasMessage={!isThumbnail} />;
  return (
    <Image
      source={{ uri }}
      accessible={label !== ""}
      accessibilityLabel={label}
      // The disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      onError={() => setUnreadableUri(uri)}
      style={frameStyles.fill}
    />
  );
}
