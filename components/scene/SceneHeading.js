import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../src/design";
import { Typography } from "../ui";
import WeatherReading from "./WeatherReading";

/** The heading in `children` and a `caption` with the weather, under the status bar. */
export default function SceneHeading({ caption, sky, skyState, textColor, onLayout, children }) {
  const insets = useSafeAreaInsets();
  const tempC = sky?.weather?.tempC;
  return (
    <View style={[styles.heading, { paddingTop: insets.top + spacing.md }]} onLayout={onLayout}>
      {children}
      <View style={styles.caption}>
        <Typography variant="label" style={[styles.captionText, { color: textColor }]}>
          {caption}
        </Typography>
        {Number.isFinite(tempC) ? (
          <WeatherReading
            color={textColor}
            skyState={skyState}
            tempC={tempC}
            temperatureUnit={sky.temperatureUnit}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingLeft: spacing.xl,
    paddingRight: spacing.xs,
    zIndex: 1,
  },
  caption: { columnGap: spacing.sm, flexDirection: "row", flexWrap: "wrap" },
  captionText: { flexShrink: 1 },
});
