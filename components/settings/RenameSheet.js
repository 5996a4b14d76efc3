import { useRef, useState } from "react";
import { validateTitle } from "../../rules/challenge/title";
import { TITLE_ERROR_MESSAGES } from "../../rules/challenge/validationMessages";
import { Button, Sheet, TextField } from "../ui";

export default function RenameSheet({ title, onSave, onClose }) {
  const inputRef = useRef(null);
  const [text, setText] = useState(title);
  const error = TITLE_ERROR_MESSAGES[validateTitle(text.trim())];

  function saveTitle() {
    if (!error) onSave(text.trim());
  }

  return (
    <Sheet
      title="Rename"
      footer={<Button label="Save" disabled={Boolean(error)} onPress={saveTitle} />}
      hasUnsavedInput={text !== title}
      initialFocusRef={inputRef}
      onClose={onClose}
    >
      <TextField
        ref={inputRef}
        label="Challenge name"
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={saveTitle}
      />
    </Sheet>
  );
}
