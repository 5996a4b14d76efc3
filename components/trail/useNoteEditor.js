import { useState } from "react";
import { countCharacters, MAX_NOTE_LENGTH } from "../../rules/limits";

/** `text` is null while the note is not being edited. */
export function useNoteEditor({ note, onSaveNote }) {
  const [text, setText] = useState(null);
  const excessCount = countCharacters(text ?? "") - MAX_NOTE_LENGTH;

  async function saveText() {
    if (excessCount > 0) return;
    if (text === note || (await onSaveNote(text.trim()))) setText(null);
  }

  return {
    text,
    error:
      excessCount > 0
        ? `A note can have up to ${MAX_NOTE_LENGTH} characters. This one is ${excessCount} over.`
        : null,
    changeText: setText,
    startEditing: () => setText(note),
    discardText: () => setText(null),
    saveText,
  };
}
