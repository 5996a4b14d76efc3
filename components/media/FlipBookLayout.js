import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { View } from "react-native";
import { useFlipBookController } from "../../hooks/media/useFlipBookController";
import { Button } from "../ui";
import Badge from "./Badge";
import Filmstrip from "./Filmstrip";
import FittedFrame from "./FittedFrame";
import { frameStyles } from "./frameStyles";
import MediaContent from "./MediaContent";
import MediaFallback from "./MediaFallback";
import { formatDayCaption } from "./mediaLabels";
import MediaPage from "./MediaPage";

export default function FlipBookLayout() {
  const { isAtEnd, isPlaying, photoIndex, photos, ...flipBook } = useFlipBookController();
  const photo = photos[photoIndex];

  if (!photo) {
    return (
      <MediaPage title="Flip-book" onBack={flipBook.goBack}>
        <MediaFallback
          status={flipBook.status}
          title="No pages yet"
          message="Each photo you add becomes a page."
          onRetry={flipBook.retryLoad}
        />
      </MediaPage>
    );
  }

  const playLabel = isAtEnd ? "Play again" : "Play";
  return (
    <MediaPage
      title="Flip-book"
      subtitle={`${photoIndex + 1} of ${photos.length}`}
      footer={
        <Button
          label={isPlaying ? "Pause" : playLabel}
          icon={isPlaying ? Pause : Play}
          onPress={flipBook.togglePlayback}
        />
      }
      onBack={flipBook.goBack}
    >
      <FittedFrame style={frameStyles.frame}>
        <MediaContent item={photo} />
        <View style={frameStyles.bottomRow}>
          <Badge text={formatDayCaption(photo)} />
        </View>
      </FittedFrame>
      <Filmstrip
        label="Pages"
        items={photos}
        selectedItem={photo}
        onSelect={flipBook.selectPhoto}
      />
    </MediaPage>
  );
}
