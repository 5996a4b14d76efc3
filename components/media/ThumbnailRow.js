import Plus from "lucide-react-native/icons/plus";
import { FlatList, StyleSheet, View } from "react-native";
import { spacing } from "../../src/design";
import { Card, RoundButton, Typography } from "../ui";
import Thumbnail from "./Thumbnail";

/** A card with one day's `items` and their latest note. `onAdd` is optional. */
export default function ThumbnailRow({ title, items, onAdd, onOpen }) {
  const note = items.findLast((item) => item.note)?.note;
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Typography variant="bodyStrong">{title}</Typography>
          <Typography variant="detail" tone="textMuted" numberOfLines={2}>
            {note ?? "For your eyes only"}
          </Typography>
        </View>
        {onAdd ? (
          <RoundButton
            icon={Plus}
            label="Add a photo or clip"
            background="control"
            onPress={onAdd}
          />
        ) : null}
      </View>
      <FlatList
        horizontal
        data={items}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <Thumbnail item={item} onPress={onOpen} style={styles.item} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  texts: { flex: 1 },
  list: { gap: spacing.sm },
  item: { width: 90 },
});
