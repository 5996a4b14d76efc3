import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAmountSheet } from "../../hooks/useAmountSheet";
import {
  formatAmount,
  formatProgress,
  getDisplayUnit,
  listIncrements,
  parseAmount,
} from "../../rules/challenge/amounts";
import { spacing } from "../../src/design";
import { Button, Card, CheckCircle, ProgressBar, Sheet, TextField, Typography } from "../ui";

const AMOUNT_ERROR_MESSAGE = "Enter a plain number above zero, such as 2.5 or 7500.";

export default function AmountSheet({ mission, date, onClose }) {
  const { total, lastAmount, isTicked, addAmount, undoLastAmount, tickMission } = useAmountSheet(
    mission,
    date,
  );
  const [text, setText] = useState("");
  const [isInvalid, setIsInvalid] = useState(false);
  const { factor, plural } = getDisplayUnit(mission);

  async function addTypedAmount() {
    const value = parseAmount(text);
    setIsInvalid(value === null);
    if (value === null) return;
    setText("");
    const { status } = await addAmount(value * factor);
    if (status !== "saved") setText(text);
  }

  const footer = (
    <View style={styles.row}>
      <Button
        label={lastAmount ? `Undo ${formatAmount(lastAmount.value, mission)}` : "Undo"}
        icon={Undo2}
        variant="plain"
        disabled={!lastAmount}
        onPress={undoLastAmount}
        style={styles.stretched}
      />
      <Button
        label={isTicked ? "Done" : "Count as done"}
        onPress={isTicked ? onClose : tickMission}
        style={styles.stretched}
      />
    </View>
  );

  return (
    <Sheet
      title={mission.spokenText}
      footer={footer}
      hasUnsavedInput={text !== ""}
      onClose={onClose}
    >
      <Card>
        <View style={styles.summary}>
          <Typography variant="title" aria-live="polite" style={styles.flexible}>
            {formatProgress(total, mission)}
          </Typography>
          <CheckCircle isChecked={isTicked} />
        </View>
        <ProgressBar fraction={total / mission.target} />
      </Card>
      <View style={styles.row}>
        {listIncrements(mission).map((value) => (
          <Button
            key={value}
            label={`+${formatAmount(value, mission)}`}
            variant="secondary"
            isCompact
            onPress={() => addAmount(value)}
            style={styles.stretched}
          />
        ))}
      </View>
      <TextField
        label={plural ? `Another amount, in ${plural}` : "Another amount"}
        inputMode="decimal"
        value={text}
        error={isInvalid ? AMOUNT_ERROR_MESSAGE : null}
        accessory={<Button label="Add" variant="secondary" onPress={addTypedAmount} />}
        onChangeText={setText}
        onSubmitEditing={addTypedAmount}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  flexible: { flex: 1 },
  stretched: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
