import { useState } from "react";
import { getNoteError } from "../../rules/challenge/notes";
import { Button, Sheet, TextField, Typography } from "../ui";

export default function NoteSheet({ initialText, isSaving, onSave, onClose }) {
  const [text, setText] = useState(initialText);
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const isChanged = text !== initialText;
  const error = getNoteError(text);

  const footer = (
    <>
      <Button
        label="Save note"
        disabled={error !== null}
        isBusy={isSaving}
        onPress={() => onSave(text)}
      />
      {isCloseRequested ? (
        <Button label="Discard changes" variant="plain" onPress={onClose} />
      ) : null}
    </>
  );
  return (
    <Sheet
      title="Your note"
      footer={footer}
      hasUnsavedInput={isChanged}
      onClose={isChanged ? () => setIsCloseRequested(true) : onClose}
    >
      <TextField label="Note" multiline value={text} error={error} onChangeText={setText} />
      {isCloseRequested ? (
        <Typography role="alert" variant="detail" tone="textMuted" align="center">
          This note isn’t saved yet.
        </Typography>
      ) : null}
    </Sheet>
  );
}
