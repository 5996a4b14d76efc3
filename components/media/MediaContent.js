import { useMediaUri } from "../../hooks/media/useMediaUri";
import ClipPlayer from "./ClipPlayer";
import MediaImage from "./MediaImage";
import { describeItem } from "./mediaLabels";
import MissingFile from "./MissingFile";

function StoredClip({ path, ...playerProps }) {
  const uri = useMediaUri(path);
  if (uri === undefined) return null;
  return uri === null ? <MissingFile hasMessage /> : <ClipPlayer uri={uri} {...playerProps} />;
}

/** Fills its parent with a saved photo or clip. See ClipPlayer for `playerProps`. */
export default function MediaContent({ item, ...playerProps }) {
  if (item.type === "photo") return <MediaImage item={item} label={describeItem(item)} />;
  return <StoredClip key={item.path} path={item.path} {...playerProps} />;
}
