import { useEffect, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { radii, spacing } from "../../src/design";
import Thumbnail from "./Thumbnail";

const CELL_WIDTH = 56;
const RING_WIDTH = 2;

function getItemLayout(items, index) {
  return { index, length: CELL_WIDTH, offset: index * CELL_WIDTH };
}

/** A virtualised radio group of thumbnails that keeps `selectedItem` centred. */
export default function Filmstrip({ label, items, selectedItem, onSelect }) {
  const colors = useColors();
  const listRef = useRef(null);
  const [contentWidth, setContentWidth] = useState(0);
  const [listWidth, setListWidth] = useState(0);
  const selectedIndex = items.indexOf(selectedItem);

  useEffect(() => {
    const centeredOffset = (selectedIndex + 0.5) * CELL_WIDTH - listWidth / 2;
    const offset = Math.max(0, Math.min(centeredOffset, contentWidth - listWidth));
    listRef.current.scrollToOffset({ offset, animated: false });
  }, [contentWidth, listWidth, selectedIndex]);

  return (
    <View role="radiogroup" aria-label={label}>
      <FlatList
        ref={listRef}
        horizontal
        data={items}
        getItemLayout={getItemLayout}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onContentSizeChange={(width) => setContentWidth(width)}
        onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
        renderItem={({ item }) => (
          <View style={[styles.cell, item === selectedItem && { borderColor: colors.amber }]}>
            <Thumbnail
              item={item}
              isCompact
              role="radio"
              aria-checked={item === selectedItem}
              onPress={onSelect}
              style={styles.thumbnail}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
  cell: {
    borderColor: "transparent",
    borderRadius: radii.md,
    borderWidth: RING_WIDTH,
    padding: spacing.xs - RING_WIDTH,
    width: CELL_WIDTH,
  },
  thumbnail: { borderRadius: radii.sm },
});
