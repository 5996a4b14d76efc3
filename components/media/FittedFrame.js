import { StyleSheet, View } from "react-native";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { fitSize, PHOTO_ASPECT_RATIO } from "../../rules/media/dimensions";

/**
 * Takes the free space of a column, at least `minHeight`, and centres in it the largest frame with
 * `aspectRatio`. `children` may be a function of the frame's size.
 */
export default function FittedFrame({
  aspectRatio = PHOTO_ASPECT_RATIO,
  minHeight = 216,
  style,
  children,
}) {
  const [bounds, handleLayout] = useLayoutSize();
  const size = bounds && fitSize(bounds, aspectRatio);

  return (
    <View onLayout={handleLayout} style={[styles.bounds, { minHeight }]}>
      {size ? (
        <View style={[styles.frame, size, style]}>
          {typeof children === "function" ? children(size) : children}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { alignItems: "center", flexGrow: 1, justifyContent: "center" },
  frame: { position: "absolute" },
});
