import { Text } from "react-native";
import { fontFamilies } from "../../src/design";
import { printColors } from "../../src/design/printColors";

/** One line of a postcard. It is part of a picture, so the system text size does not apply. */
export default function PrintText({ font, size, tone = "ink", tracking = 0, style, children }) {
  return (
    <Text
      allowFontScaling={false}
      style={[
        {
          color: printColors[tone],
          fontFamily: fontFamilies[font],
          fontSize: size,
          letterSpacing: size * tracking,
          lineHeight: size * 1.25,
        },
        style,
      ]}
    >
      {children}
    </Text>
  );
}
