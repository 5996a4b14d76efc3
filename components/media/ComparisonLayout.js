import { Stack } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { View } from "react-native";
import { useComparisonController } from "../../hooks/media/useComparisonController";
import { CompareSlider } from "../gestures";
import { Button, ChoiceChips, RoundButton } from "../ui";
import Badge from "./Badge";
import Filmstrip from "./Filmstrip";
import FittedFrame from "./FittedFrame";
import { frameStyles } from "./frameStyles";
import MediaContent from "./MediaContent";
import MediaFallback from "./MediaFallback";
import { formatDayTitle, formatInterval, formatShortDate } from "./mediaLabels";
import MediaPage from "./MediaPage";

const MODE_OPTIONS = [
  { value: "sideBySide", label: "Side by side" },
  { value: "wipe", label: "Wipe" },
];

export default function ComparisonLayout() {
  const { activeSide, comparison, isPlaying, mode, ...controller } = useComparisonController();

  if (comparison === null) {
    return (
      <MediaPage title="Then and now" onBack={controller.goBack}>
        <MediaFallback
          status={controller.status}
          title="It takes two days"
          message="Add a photo or clip on two different days, and they’ll meet here."
          onRetry={controller.retryLoad}
        />
      </MediaPage>
    );
  }

  const { thenItem, nowItem } = comparison;
  const [thenTitle, nowTitle] = [thenItem, nowItem].map(formatDayTitle);
  const hasClip = thenItem.type === "video" || nowItem.type === "video";
  const playbackButton = (
    <RoundButton
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? "Pause clips" : "Play clips"}
      onPress={controller.togglePlayback}
    />
  );

  return (
    <MediaPage
      title="Then and now"
      subtitle={formatInterval(comparison)}
      headerRight={hasClip ? playbackButton : null}
      footer={<Button label="Make it a postcard" icon={Mail} onPress={controller.openPostcard} />}
      onBack={controller.goBack}
    >
      {/* On iOS 26, a rightward drag anywhere on the screen would otherwise go back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <ChoiceChips
        label="View"
        options={MODE_OPTIONS}
        value={mode}
        isStretched
        onChange={controller.setMode}
      />
      <FittedFrame minHeight={300}>
        {({ width }) => (
          <>
            <CompareSlider
              label={`${thenTitle} beside ${nowTitle}`}
              getValueText={(percent) => `${percent}% ${thenTitle}, ${100 - percent}% ${nowTitle}`}
              width={width}
              isSideBySide={mode === "sideBySide"}
              leftContent={<MediaContent item={thenItem} isPlaying={isPlaying} />}
              rightContent={<MediaContent item={nowItem} isPlaying={isPlaying} />}
            />
            <View style={frameStyles.bottomRow}>
              <Badge text={formatShortDate(thenItem.date)} />
              <Badge text={formatShortDate(nowItem.date)} />
            </View>
          </>
        )}
      </FittedFrame>
      <ChoiceChips
        label="Side to change"
        options={[
          { value: "then", label: `Then: ${thenTitle}` },
          { value: "now", label: `Now: ${nowTitle}` },
        ]}
        value={activeSide}
        isStretched
        onChange={controller.setActiveSide}
      />
      <Filmstrip
        label={`Choose the day for “${activeSide}”`}
        items={controller.timeline}
        selectedItem={activeSide === "then" ? thenItem : nowItem}
        onSelect={controller.selectItem}
      />
    </MediaPage>
  );
}
