import Copy from "lucide-react-native/icons/copy";
import { StyleSheet } from "react-native";
import { fontFamilies, spacing } from "../../src/design";
import { Button, Card, Sheet, Typography } from "../ui";

/** Two lines of four groups. A line that is too wide wraps between its pairs. */
function splitIntoLines(recoveryCode) {
  const pairs = recoveryCode.match(/\w+-\w+/g).map((pair) => pair.replace("-", "\u00A0"));
  return `${pairs[0]} ${pairs[1]}\n${pairs[2]} ${pairs[3]}`;
}

export default function ShowCodeSheet({ recoveryCode, onCopy, onClose }) {
  const footer = (
    <>
      <Button label="Copy code" icon={Copy} variant="secondary" onPress={onCopy} />
      <Button label="I’ve kept it safe" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Your recovery code" footer={footer} onClose={onClose}>
      <Card>
        <Typography
          testID="recovery-code"
          selectable
          variant="quote"
          align="center"
          style={styles.code}
        >
          {splitIntoLines(recoveryCode)}
        </Typography>
      </Card>
      <Typography tone="textMuted">
        This code brings your journey back on any phone. Keep it somewhere private, away from this
        one: anyone who has it can open your copy, and nobody can look it up for you.
      </Typography>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fontFamilies.semibold, letterSpacing: 1.5, lineHeight: spacing.xxxl },
});
