import Plus from "lucide-react-native/icons/plus";
import { FlatList, StyleSheet, View } from "react-native";
import { radii, spacing } from "../../src/design";
import { Card, RoundButton, Typography } from "../ui";
import Thumbnail from "./Thumbnail";

// More thumbnails than this take the whole row, in place of the title and the note.
const MAX_ITEMS_BESIDE_TEXT = 2;

/** A card with one day's `items` and their latest note. `onAdd` is optional. */
export default function ThumbnailRow({ title, items, onAdd, onOpen }) {
  const hasText = items.length <= MAX_ITEMS_BESIDE_TEXT;
  const note = items.findLast((item) => item.note)?.note;
  return (
    <Card isPadded={false} style={styles.row}>
      <FlatList
        horizontal
        data={items}
        showsHorizontalScrollIndicator={false}
        style={hasText && styles.shortList}
        contentContainerStyle={styles.listContent}
        renderItem={({ item }) => (
          <Thumbnail item={item} isCompact onPress={onOpen} style={styles.thumbnail} />
        )}
      />
      {hasText ? (
        <View style={styles.texts}>
          <Typography variant="bodyStrong">{title}</Typography>
          <Typography variant="detail" tone="textMuted" numberOfLines={2}>
            {note ?? "For your eyes only"}
          </Typography>
        </View>
      ) : null}
      {onAdd ? (
        <RoundButton icon={Plus} label="Add a photo or clip" background="control" onPress={onAdd} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: spacing.md, padding: spacing.sm },
  shortList: { flexGrow: 0, maxWidth: "42%" },
  listContent: { gap: spacing.xs },
  thumbnail: { borderRadius: radii.sm, width: 60 },
  texts: { flex: 1 },
});
