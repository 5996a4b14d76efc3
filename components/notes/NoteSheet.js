import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { getNoteError } from "../../rules/challenge/notes";
import { Button, Sheet, TextField } from "../ui";

/** Edits `note`. `onSave(text)` resolves to false if the write is rolled back, which keeps it open. */
export default function NoteSheet({ title, subtitle, note, onSave, onClose }) {
  const inputRef = useRef(null);
  const [text, setText] = useState(note);
  const error = getNoteError(text);
  const [saveText, isSaving] = useAsyncAction(async () => {
    if (text === note || (await onSave(text.trim()))) onClose();
  });

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={
        <Button label="Save note" disabled={error !== null} isBusy={isSaving} onPress={saveText} />
      }
      hasUnsavedInput={text !== note}
      initialFocusRef={inputRef}
      onClose={onClose}
    >
      <TextField
        ref={inputRef}
        label="Note"
        multiline
        value={text}
        error={error}
        onChangeText={setText}
        style={styles.input}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 200, minHeight: 140 },
});
