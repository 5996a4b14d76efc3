import { useState } from "react";
import { getNoteError } from "../rules/challenge/notes";

/** Edits `note`. Editing continues if `onSave(text)` resolves to false. */
export function useNoteEditor(note, onSave) {
  const [text, setText] = useState(null);
  const stopEditing = () => setText(null);

  async function saveText() {
    if (text === note || (await onSave(text.trim()))) stopEditing();
  }

  return {
    isEditing: text !== null,
    text,
    error: getNoteError(text ?? ""),
    sheetProps: { hasUnsavedInput: text !== note, onClose: stopEditing },
    startEditing: () => setText(note),
    changeText: setText,
    saveText,
  };
}
