import { Image, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { printColors } from "../../src/design/printColors";
import { formatDate } from "../../utils/format";
import PrintText from "./PrintText";

const WIDTH = 104;
const HEIGHT = 80;

// A 56 by 63 rectangle, drawn clockwise, with a semicircular perforation in every 7 units.
const PERFORATED_OUTLINE = [
  "M44 2",
  "h1.5a2 2 0 0 0 4 0h1.5".repeat(8),
  "v1.5a2 2 0 0 0 0 4v1.5".repeat(9),
  "h-1.5a2 2 0 0 0 -4 0h-1.5".repeat(8),
  "v-1.5a2 2 0 0 0 0 -4v-1.5".repeat(9),
].join("");
const CANCELLATION_LINES = [58, 64, 70].map((y) => `M54 ${y}q6 -4 12 0t12 0t12 0t12 0`).join("");

/** The app icon as a postage stamp. It is postmarked with `date` unless that is null. */
export default function Stamp({ date, scale, onPartLoad, onPartError }) {
  const styles = buildStyles(scale);
  const svgProps = {
    width: WIDTH * scale,
    height: HEIGHT * scale,
    viewBox: `0 0 ${WIDTH} ${HEIGHT}`,
  };
  return (
    <View style={styles.stamp}>
      <Svg {...svgProps}>
        <Path
          d={PERFORATED_OUTLINE}
          fill={printColors.photoPaper}
          stroke={printColors.edge}
          strokeWidth={0.7}
        />
      </Svg>
      <Image
        source={require("../../assets/icon.png")}
        fadeDuration={0}
        onLoad={() => onPartLoad?.("stamp")}
        onError={() => onPartError?.("stamp")}
        style={styles.picture}
      />
      {date ? (
        <View style={styles.postmark}>
          <Svg {...svgProps}>
            <G fill="none" stroke={printColors.inkMuted} strokeLinecap="round">
              <Circle cx={30} cy={55} r={22} strokeWidth={1.1} />
              <Circle cx={30} cy={55} r={19} strokeWidth={0.5} />
              <Path d={CANCELLATION_LINES} strokeWidth={0.9} />
            </G>
          </Svg>
          <View style={styles.date}>
            <PrintText font="semibold" size={7.5 * scale} tone="inkMuted">
              {formatDate(date, "d MMM").toUpperCase()}
            </PrintText>
            <PrintText font="medium" size={7 * scale} tone="inkMuted">
              {formatDate(date, "yyyy")}
            </PrintText>
          </View>
        </View>
      ) : null}
    </View>
  );
}

function buildStyles(scale) {
  const getBoxStyle = (left, top, width, height) => ({
    height: height * scale,
    left: left * scale,
    position: "absolute",
    top: top * scale,
    width: width * scale,
  });
  return {
    stamp: { transform: [{ rotate: "4deg" }] },
    picture: getBoxStyle(49, 7, 46, 53),
    postmark: getBoxStyle(0, 0, WIDTH, HEIGHT),
    date: {
      ...getBoxStyle(8, 33, 44, 44),
      alignItems: "center",
      justifyContent: "center",
      transform: [{ rotate: "-14deg" }],
    },
  };
}
