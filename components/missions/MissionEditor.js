import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { MISSION_ERROR_MESSAGES } from "../../rules/challenge/validationMessages";
import { MISSION_KINDS, validateMissionText } from "../../rules/challenge/missions";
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
  index,
  otherTexts,
  onSave,
  onMove,
  onRemove,
  onClose,
}) {
  const [spokenText, setSpokenText] = useState(mission.spokenText);
  const [kind, setKind] = useState(mission.kind);
  const [errorCode, setErrorCode] = useState(null);

  function saveMission() {
    const code = validateMissionText(spokenText.trim(), otherTexts);
    setErrorCode(code);
    if (code === null)
      onSave({ spokenText: spokenText.trim(), kind, target: mission.target, unit: mission.unit });
  }

  const footer = (
    <>
      <Button label="Save" onPress={saveMission} />
      {onRemove ? <Button label="Remove mission" variant="plain" onPress={onRemove} /> : null}
    </>
  );

  return (
    <Sheet
      title={index === -1 ? "New mission" : "Edit mission"}
      footer={footer}
      hasUnsavedInput={spokenText !== mission.spokenText}
      onClose={onClose}
    >
      <TextField
        label="Mission"
        multiline
        value={spokenText}
        error={MISSION_ERROR_MESSAGES[errorCode]}
        onChangeText={setSpokenText}
      />
      <ChoiceChips label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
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
