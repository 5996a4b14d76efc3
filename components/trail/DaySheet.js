import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { StyleSheet, View } from "react-native";
import { DAY_STATE_DESCRIPTIONS, DAY_STATE_LABELS } from "../../constants/dayStates";
import { useNoteEditor } from "../../hooks/useNoteEditor";
import { getLandmarkAt } from "../../scenes/catalog";
import { spacing } from "../../src/design";
import { formatDate } from "../../utils/format";
import { DayMedia } from "../media";
import { NoteForm } from "../notes";
import { StepMarker } from "../scene";
import { Button, Card, RoundButton, Sheet, Typography } from "../ui";

/** `children` is the day's checklist. */
export default function DaySheet({
  challenge,
  day,
  isFuture,
  previousDate,
  nextDate,
  note,
  onSaveNote,
  onSelectDate,
  onClose,
  children,
}) {
  const noteEditor = useNoteEditor(note, onSaveNote);
  const title = `Day ${day.dayIndex}`;
  const subtitle = `${formatDate(day.date, "EEEE d MMMM")} · ${getLandmarkAt(challenge.sceneId, day.dayIndex).name}`;

  if (noteEditor.isEditing) {
    return (
      <Sheet title={title} subtitle={subtitle} {...noteEditor.sheetProps}>
        <NoteForm editor={noteEditor} autoFocus />
      </Sheet>
    );
  }

  const footer = (
    <View style={styles.navigation}>
      <RoundButton
        icon={ChevronLeft}
        label="Previous day"
        background="control"
        disabled={!previousDate}
        onPress={() => onSelectDate(previousDate)}
      />
      {isFuture ? null : (
        <Button
          label={note ? "Edit note" : "Add a note"}
          icon={NotebookPen}
          variant="secondary"
          isCompact
          onPress={noteEditor.startEditing}
          style={styles.noteButton}
        />
      )}
      <RoundButton
        icon={ChevronRight}
        label="Next day"
        background="control"
        disabled={!nextDate}
        onPress={() => onSelectDate(nextDate)}
      />
    </View>
  );
  return (
    <Sheet title={title} subtitle={subtitle} footer={footer} onClose={onClose}>
      <View style={styles.state}>
        <StepMarker state={day.state === "pending" ? "today" : day.state} size={32} />
        <Typography tone="textMuted" style={styles.stateText}>
          <Typography variant="action">{DAY_STATE_LABELS[day.state]}.</Typography>{" "}
          {DAY_STATE_DESCRIPTIONS[day.state]}
        </Typography>
      </View>
      {isFuture ? null : children}
      {isFuture ? null : (
        <DayMedia challengeId={challenge.id} date={day.date} onNavigate={onClose} />
      )}
      {note ? (
        <Card>
          <Typography variant="quote">{note}</Typography>
        </Card>
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  stateText: { flex: 1 },
  navigation: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.sm,
    justifyContent: "space-between",
  },
  noteButton: { flexShrink: 1 },
});
