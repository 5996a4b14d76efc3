import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors, useThemedStyles } from "../../context/AppearanceContext";
import { useFrameSize } from "../../hooks/useFrameSize";
import { radii } from "../../src/design";

const HILL_PATHS = [
  "M0 62C12 48 22 52 34 60S60 50 72 54 90 44 100 50V100H0Z",
  "M0 72C16 80 28 66 46 72S80 62 100 72V100H0Z",
  "M0 88C18 78 34 86 54 86S84 90 100 82V100H0Z",
];

export default function AppFrame({ children }) {
  const { width, height, isFramed } = useFrameSize();
  const colors = useColors();
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.window}>
      {isFramed ? (
        <Svg
          aria-hidden
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
        >
          {HILL_PATHS.map((path) => (
            <Path key={path} d={path} fill={colors.sage} opacity={0.14} />
          ))}
        </Svg>
      ) : null}
      <View role="main" style={isFramed ? [styles.frame, { width, height }] : styles.fullScreen}>
        {children}
      </View>
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    window: { backgroundColor: colors.backdrop, flex: 1, justifyContent: "center" },
    fullScreen: { backgroundColor: colors.page, flex: 1 },
    frame: {
      alignSelf: "center",
      backgroundColor: colors.page,
      borderRadius: radii.xl,
      boxShadow: colors.frameShadow,
      overflow: "hidden",
    },
  });
}
