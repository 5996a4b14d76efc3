import { StyleSheet, Text, View } from "react-native";
import { PHOTO_ASPECT_RATIO } from "../../rules/media/dimensions";
import { fontFamilies } from "../../src/design";
import { printColors } from "../../src/design/printColors";

/** A tilted instant print around a 3:4 picture that is `pictureWidth` wide. */
export default function PhotoPrint({ pictureWidth, caption, rotationDegrees, children }) {
  const borderWidth = pictureWidth * 0.055;
  return (
    <View
      style={[
        styles.print,
        { padding: borderWidth, transform: [{ rotate: `${rotationDegrees}deg` }] },
      ]}
    >
      <View style={{ width: pictureWidth, height: pictureWidth / PHOTO_ASPECT_RATIO }}>
        {children}
      </View>
      <Text
        allowFontScaling={false}
        style={[styles.caption, { fontSize: pictureWidth * 0.115, marginTop: borderWidth * 0.7 }]}
      >
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  print: {
    backgroundColor: printColors.photoPaper,
    borderColor: printColors.edge,
    borderWidth: 1,
  },
  caption: { color: printColors.ink, fontFamily: fontFamilies.italic, textAlign: "center" },
});
