import Camera from "lucide-react-native/icons/camera";
import { useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useMediaController } from "../../../hooks/media/useMediaController";
import { spacing } from "../../../src/design";
import { formatCount } from "../../../utils/format";
import { Button, Screen, Typography } from "../../ui";
import ChallengePicker from "../ChallengePicker";
import MediaFallback from "../MediaFallback";
import ComparisonCard from "./ComparisonCard";
import EmptyTimeline from "./EmptyTimeline";
import TimelineCell, { COLUMN_COUNT } from "./TimelineCell";

function formatTotals(photoCount, clipCount) {
  const totals = [
    photoCount > 0 && formatCount(photoCount, "photo"),
    clipCount > 0 && formatCount(clipCount, "clip"),
  ];
  return `${totals.filter(Boolean).join(" and ")}, for your eyes only`;
}

export default function MediaLayout() {
  const { addMedia, openItem, photoCount, status, timeline, ...media } = useMediaController();
  const items = useMemo(() => [...timeline].reverse(), [timeline]);
  const challengePicker = <ChallengePicker {...media.challengeChoice} />;

  if (items.length === 0) {
    return (
      <Screen title="Media">
        {challengePicker}
        {status === "ready" ? (
          <EmptyTimeline sceneId={media.sceneId} onAdd={addMedia} />
        ) : (
          <MediaFallback status={status} onRetry={media.retryLoad} />
        )}
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          <Typography variant="title" level={1}>
            Media
          </Typography>
          {addMedia ? (
            <Button
              label="Add"
              accessibilityLabel="Add a photo or clip"
              icon={Camera}
              isCompact
              onPress={addMedia}
            />
          ) : null}
        </View>
        <Typography tone="textMuted">
          {formatTotals(photoCount, items.length - photoCount)}
        </Typography>
      </View>
      {challengePicker}
      <ComparisonCard
        comparison={media.comparison}
        photoCount={photoCount}
        onOpenComparison={media.openComparison}
        onOpenFlipBook={media.openFlipBook}
      />
      <Typography variant="heading" level={2} style={styles.titles}>
        Day by day
      </Typography>
    </View>
  );

  return (
    <Screen isScrollable={false}>
      <FlatList
        testID="media-timeline"
        data={items}
        numColumns={COLUMN_COUNT}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={5}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <TimelineCell
            item={item}
            hasTitle={index % COLUMN_COUNT === 0 || items[index - 1].date !== item.date}
            onPress={openItem}
          />
        )}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The list spans the page margins, so that its scroll indicator sits at the screen's edge.
  list: { marginHorizontal: -spacing.lg },
  listContent: { paddingBottom: spacing.lg, paddingHorizontal: spacing.md },
  header: { gap: spacing.xl, paddingHorizontal: spacing.xs, paddingTop: spacing.xl },
  titles: { paddingLeft: spacing.xs },
  titleRow: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});
