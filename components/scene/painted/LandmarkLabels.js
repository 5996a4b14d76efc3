import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { listMapLabels } from "../../../scenes/layout/mapLabels";
import { fontFamilies, radii, spacing } from "../../../src/design";
import { Typography } from "../../ui";

const DAY_COLORS = { backgroundColor: "#fff8e8e0", color: "#2c2840" };
const NIGHT_COLORS = { backgroundColor: "#141838c8", color: "#fff0d0" };

/** Two spacers shrink by equal amounts, which centres a label of any width inside the frame. */
function Spacer({ width }) {
  return <View style={{ flexBasis: width, flexShrink: 1000 / width }} />;
}

/** The names are part of the painting and keep its scale. A day's sheet shows them as text. */
function LandmarkLabels({ frame, walkerDayIndex, lampsOn }) {
  return listMapLabels(frame, walkerDayIndex).map(({ name, dayIndex, x, y }) => (
    <View key={dayIndex} style={[styles.row, { top: y - spacing.sm }]}>
      <Spacer width={x} />
      <Typography
        role="img"
        variant="small"
        allowFontScaling={false}
        style={[styles.label, lampsOn ? NIGHT_COLORS : DAY_COLORS]}
      >
        {name} · {dayIndex}
      </Typography>
      <Spacer width={frame.width - x} />
    </View>
  ));
}

export default memo(LandmarkLabels);

const styles = StyleSheet.create({
  row: { flexDirection: "row", left: 0, position: "absolute", right: 0 },
  label: {
    borderRadius: radii.sm,
    flexShrink: 0,
    fontFamily: fontFamilies.italic,
    overflow: "hidden",
    paddingHorizontal: spacing.md / 2,
  },
});
