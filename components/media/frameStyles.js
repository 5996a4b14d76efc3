import { StyleSheet } from "react-native";
import { darkColors, radii, spacing } from "../../src/design";

/** Styles shared by the frames that hold a photo, a clip or the viewfinder. */
export const frameStyles = StyleSheet.create({
  frame: { backgroundColor: darkColors.card, borderRadius: radii.xl, overflow: "hidden" },
  fill: { height: "100%", position: "absolute", width: "100%" },
  centered: { alignItems: "center", justifyContent: "center" },
  mirrored: { transform: [{ scaleX: -1 }] },
  bottomRow: {
    alignItems: "flex-end",
    bottom: spacing.sm,
    flexDirection: "row",
    gap: spacing.sm,
    justifyContent: "space-between",
    left: spacing.sm,
    pointerEvents: "box-none",
    position: "absolute",
    right: spacing.sm,
  },
});
