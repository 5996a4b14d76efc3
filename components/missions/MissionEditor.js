import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { StyleSheet, View } from "react-native";
import { useMissionForm } from "../../hooks/useMissionForm";
import { MISSION_KINDS } from "../../rules/challenge/missions";
import { spacing } from "../../src/design";
import { Button, ChoiceChips, RoundButton, Sheet, TextField, Typography } from "../ui";
import { KIND_ICONS, KIND_LABELS } from "./kinds";

const KIND_OPTIONS = MISSION_KINDS.map((kind) => ({
  value: kind,
  label: KIND_LABELS[kind],
  icon: KIND_ICONS[kind],
}));

/** `index` is the mission's index in its list, or -1 for a new mission. */
export default function MissionEditor({
  mission,
  spokenText,
  index,
  otherTexts,
  onChangeText,
  onSave,
  onMove,
  onRemove,
  onClose,
}) {
  const form = useMissionForm({ mission, spokenText, otherTexts, onSave });

  const footer = (
    <>
      <Button label="Save" onPress={form.submitForm} />
      {onRemove ? <Button label="Remove mission" variant="plain" onPress={onRemove} /> : null}
    </>
  );

  return (
    <Sheet
      title={index === -1 ? "New mission" : "Edit mission"}
      footer={footer}
      hasUnsavedInput={form.isDirty}
      onClose={onClose}
    >
      <TextField
        label="Mission"
        multiline
        value={spokenText}
        error={form.textError}
        onChangeText={onChangeText}
      />
      <ChoiceChips
        label="Kind"
        options={KIND_OPTIONS}
        value={form.kind}
        onChange={form.selectKind}
      />
      <TextField
        label="Daily target (optional)"
        inputMode="decimal"
        placeholder="None"
        value={form.targetInput.text}
        error={form.targetError}
        onChangeText={(text) => form.changeTarget({ text })}
      />
      {form.targetInput.text === "" ? null : (
        <ChoiceChips
          label="Unit"
          options={form.unitOptions}
          value={form.targetInput.unit}
          onChange={(unit) => form.changeTarget({ unit })}
        />
      )}
      {index !== -1 && otherTexts.length > 0 ? (
        <View style={styles.orderRow}>
          <Typography tone="textMuted" aria-live="polite" style={styles.orderLabel}>
            Number {index + 1} of {otherTexts.length + 1}
          </Typography>
          <RoundButton
            icon={ArrowUp}
            label="Move up"
            background="control"
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <RoundButton
            icon={ArrowDown}
            label="Move down"
            background="control"
            disabled={index === otherTexts.length}
            onPress={() => onMove(index + 1)}
          />
        </View>
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  orderRow: { alignItems: "center", flexDirection: "row", gap: spacing.sm },
  orderLabel: { flex: 1 },
});
