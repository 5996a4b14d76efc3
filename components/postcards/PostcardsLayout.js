import { useIsFocused } from "expo-router";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import Share from "lucide-react-native/icons/share";
import { ScrollView, StyleSheet, View } from "react-native";
import { usePostcardsController } from "../../hooks/postcards/usePostcardsController";
import { radii, spacing } from "../../src/design";
import { printColors } from "../../src/design/printColors";
import ChallengePicker from "../media/ChallengePicker";
import FittedFrame from "../media/FittedFrame";
import MediaFallback from "../media/MediaFallback";
import { formatDayCaption, formatDayTitle } from "../media/mediaLabels";
import { Button, ChoiceChips, Notice, Screen } from "../ui";
import Postcard from "./Postcard";
import { getUnlockCopy } from "./postcardCopy";
import PostcardExport from "./PostcardExport";
import { CARD_HEIGHT, CARD_WIDTH } from "./postcardGeometry";
import TemplatePicker from "./TemplatePicker";

function PostcardBrowser() {
  const { cards, challenge, exportedPostcard, postcard, ...controller } = usePostcardsController();
  if (controller.status !== "ready") {
    return <MediaFallback status={controller.status} onRetry={controller.retryLoad} />;
  }

  const hasError = controller.erroredPostcard === postcard;
  const shareLabel = postcard.comparison ? "Share with both photos" : "Share postcard";
  const cardOptions = cards.map((card) => ({
    value: card.key,
    label: card.isEarned ? formatDayCaption(card) : formatDayTitle(card),
    icon: card.isEarned ? null : LockKeyhole,
  }));

  return (
    <View style={styles.content}>
      <ChallengePicker {...controller.challengeChoice} />
      <TemplatePicker value={postcard.template} onChange={controller.selectTemplate} />
      <View style={styles.preview}>
        <FittedFrame aspectRatio={CARD_WIDTH / CARD_HEIGHT} style={styles.card}>
          {({ width }) => (
            <Postcard postcard={postcard} sceneId={challenge.sceneId} width={width} />
          )}
        </FittedFrame>
      </View>
      {cards.length > 1 ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.days}
          contentContainerStyle={styles.daysContent}
        >
          <ChoiceChips
            label="Day"
            options={cardOptions}
            value={postcard.key}
            onChange={controller.selectCard}
          />
        </ScrollView>
      ) : null}
      {hasError ? (
        <Notice message="This postcard couldn’t be made, so nothing was shared." />
      ) : null}
      {postcard.isEarned ? (
        <Button
          label={hasError ? "Try again" : shareLabel}
          icon={Share}
          isBusy={exportedPostcard !== null}
          onPress={() => controller.startShare(postcard)}
        />
      ) : (
        <Notice
          icon={LockKeyhole}
          {...getUnlockCopy(postcard, challenge)}
          onPress={postcard.template === "thenNow" ? controller.addMedia : undefined}
        />
      )}
      {exportedPostcard ? (
        <PostcardExport
          postcard={exportedPostcard}
          sceneId={challenge.sceneId}
          onReady={controller.shareView}
          onError={controller.abortShare}
        />
      ) : null}
    </View>
  );
}

export default function PostcardsLayout() {
  // Unmounted in the background, so that closing a day does not repaint a hidden scene.
  const isFocused = useIsFocused();
  return <Screen title="Postcards">{isFocused ? <PostcardBrowser /> : null}</Screen>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, marginTop: -spacing.sm },
  preview: { flexGrow: 1, padding: spacing.sm },
  card: {
    borderRadius: radii.sm,
    boxShadow: printColors.shadow,
    overflow: "hidden",
    transform: [{ rotate: "-1.2deg" }],
  },
  days: { flexGrow: 0 },
  daysContent: { flexGrow: 1, justifyContent: "center" },
});
