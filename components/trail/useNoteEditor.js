import { useState } from "react";
import { getNoteError } from "../../rules/challenge/notes";

/** `text` is null while the note is not being edited. */
export function useNoteEditor({ note, onSaveNote }) {
  const [text, setText] = useState(null);
  const error = getNoteError(text ?? "");

  async function saveText() {
    if (error) return;
    if (text === note || (await onSaveNote(text.trim()))) setText(null);
  }

  return {
    text,
    error,
    changeText: setText,
    startEditing: () => setText(note),
    discardText: () => setText(null),
    saveText,
  };
}
