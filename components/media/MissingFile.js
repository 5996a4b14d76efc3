import ImageOff from "lucide-react-native/icons/image-off";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { spacing } from "../../src/design";
import { Typography } from "../ui";
import { frameStyles } from "./frameStyles";

export default function MissingFile({ hasMessage }) {
  const colors = useColors();
  return (
    <View
      testID="missing-file"
      style={[frameStyles.fill, frameStyles.centered, { backgroundColor: colors.control }]}
    >
      <ImageOff color={colors.textMuted} strokeWidth={1.6} />
      {hasMessage ? (
        <Typography variant="detail" tone="textMuted" align="center" style={styles.message}>
          This file can’t be opened on this phone.
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: spacing.sm, maxWidth: "45%" },
});
