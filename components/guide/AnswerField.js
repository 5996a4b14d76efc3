import Pencil from "lucide-react-native/icons/pencil";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/AppearanceContext";
import { MAX_ANSWER_LENGTH } from "../../rules/limits";
import { layout, spacing, textStyles } from "../../src/design";
import { TextField } from "../ui";

const TOO_LONG_MESSAGE = `An answer can have up to ${MAX_ANSWER_LENGTH.toLocaleString("en-GB")} characters, so that wasn’t added. Try a shorter part of it.`;

export default function AnswerField({ placeholder, isListening, isTooLong, ...props }) {
  const colors = useColors();
  const pencil = (
    <View style={styles.pencil}>
      <Pencil color={colors.outline} size={16} />
    </View>
  );
  return (
    <TextField
      {...props}
      label="Your answer"
      multiline
      autoCapitalize="none"
      placeholder={isListening ? "Listening…" : placeholder}
      error={isTooLong ? TOO_LONG_MESSAGE : null}
      accessory={pencil}
      style={[styles.input, isListening && { borderColor: colors.amber }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.quote,
    // A phone's multiline input grows with its text. This makes a browser's do the same.
    fieldSizing: "content",
    maxHeight: 240,
    minHeight: 78,
    paddingRight: layout.touchTarget,
  },
  pencil: { pointerEvents: "none", position: "absolute", right: spacing.lg, top: spacing.lg },
});
