import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../src/design";
import { RoundButton, Typography } from "../ui";
import Waveform from "./Waveform";

const LIGHT_IMAGE = require("../../assets/splash.png");
const MAX_LIGHT_SIZE = 128;
const SHORT_WINDOW_HEIGHT = 700;
const LIGHT_TO_WINDOW_RATIO = 0.14;

/** `isCompact` leaves out the picture, to make room for the keyboard. */
export default function QuestionHeader({
  question,
  questionCount,
  isCompact,
  isListening,
  isSpeaking,
  onRepeat,
}) {
  const { height } = useWindowDimensions();
  const lightSize = Math.min(MAX_LIGHT_SIZE, height * LIGHT_TO_WINDOW_RATIO);
  const isActive = isListening || isSpeaking;
  return (
    <View style={styles.header}>
      {isCompact ? null : (
        <View style={styles.voice}>
          <Waveform isActive={isActive} />
          <View>
            <Image
              aria-hidden
              source={LIGHT_IMAGE}
              style={{ height: lightSize, width: lightSize }}
            />
            <RoundButton
              icon={RotateCcw}
              label="Repeat the question"
              background="control"
              disabled={isListening}
              onPress={onRepeat}
              style={styles.repeatButton}
            />
          </View>
          <Waveform isActive={isActive} isMirrored />
        </View>
      )}
      <Typography variant="label" tone="amberText" align="center">
        Question {question.questionNo} of {questionCount}
      </Typography>
      <Typography
        variant={isCompact || height < SHORT_WINDOW_HEIGHT ? "heading" : "title"}
        level={1}
        align="center"
        style={styles.prompt}
      >
        {question.prompt}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  voice: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.xl,
    justifyContent: "center",
    marginBottom: spacing.sm,
  },
  repeatButton: { bottom: -spacing.xs, position: "absolute", right: -spacing.lg },
  prompt: { paddingHorizontal: spacing.xl },
});
