import ChevronsLeftRight from "lucide-react-native/icons/chevrons-left-right";
import Play from "lucide-react-native/icons/play";
import { StyleSheet, View } from "react-native";
import { PHOTO_ASPECT_RATIO } from "../../../rules/media/dimensions";
import { radii, spacing } from "../../../src/design";
import { formatCount } from "../../../utils/format";
import { ListGroup, ListRow, Notice, Touchable } from "../../ui";
import Badge from "../Badge";
import { frameStyles } from "../frameStyles";
import MediaImage from "../MediaImage";
import { formatDayTitle, formatInterval } from "../mediaLabels";

/** The first and latest items side by side, with the rows that open them. */
export default function ComparisonCard({
  comparison,
  photoCount,
  onOpenComparison,
  onOpenFlipBook,
}) {
  if (comparison === null) {
    return (
      <Notice
        icon={ChevronsLeftRight}
        tone="sage"
        title="Your “then” is saved"
        message="Add one on another day to see then and now."
      />
    );
  }

  const items = [comparison.thenItem, comparison.nowItem];
  return (
    <ListGroup>
      <View>
        <Touchable
          label={`Compare ${items.map(formatDayTitle).join(" and ")}`}
          onPress={onOpenComparison}
          style={styles.pair}
        >
          {items.map((item) => (
            <View key={item.id} aria-hidden style={styles.photo}>
              <MediaImage item={item} />
              <View style={frameStyles.bottomRow}>
                <Badge text={formatDayTitle(item)} />
              </View>
            </View>
          ))}
        </Touchable>
        <ListRow
          icon={ChevronsLeftRight}
          label="Then and now"
          description={formatInterval(comparison)}
          onPress={onOpenComparison}
        />
      </View>
      {photoCount > 1 ? (
        <ListRow
          icon={Play}
          label="Flip-book"
          description={formatCount(photoCount, "photo")}
          onPress={onOpenFlipBook}
        />
      ) : null}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: spacing.xs, padding: spacing.xs, paddingBottom: 0 },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.md, flex: 1, overflow: "hidden" },
});
