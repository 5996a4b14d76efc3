import { NO_BACKEND_MESSAGE } from "../../constants/backupMessages";
import { useRecoveryCodeForm } from "../../hooks/backup/useRecoveryCodeForm";
import { Button, Notice, Sheet, TextField, Typography } from "../ui";

export default function EnterCodeSheet({ onClose }) {
  const { hasBackend, text, submitTask, changeText } = useRecoveryCodeForm(onClose);
  return (
    <Sheet title="Enter a recovery code" hasUnsavedInput={text !== ""} onClose={onClose}>
      {hasBackend ? (
        <>
          <Typography tone="textMuted">
            It was shown when you switched your cloud copy on. Capitals and spaces don’t matter.
          </Typography>
          <TextField
            label="Recovery code"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            multiline
            blurOnSubmit
            returnKeyType="go"
            value={text}
            error={submitTask.errorMessage}
            onChangeText={changeText}
            onSubmitEditing={submitTask.runTask}
          />
          <Button label="Find my copy" isBusy={submitTask.isRunning} onPress={submitTask.runTask} />
        </>
      ) : (
        <Notice message={NO_BACKEND_MESSAGE} />
      )}
    </Sheet>
  );
}
