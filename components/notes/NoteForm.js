import { StyleSheet } from "react-native";
import { Button, TextField } from "../ui";

/** `editor` is the result of `useNoteEditor`. */
export default function NoteForm({ editor, ...inputProps }) {
  return (
    <>
      <TextField
        {...inputProps}
        label="Note"
        multiline
        value={editor.text}
        error={editor.error}
        onChangeText={editor.changeText}
        style={styles.input}
      />
      <Button label="Save note" disabled={editor.error !== null} onPress={editor.saveText} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 200, minHeight: 140 },
});
