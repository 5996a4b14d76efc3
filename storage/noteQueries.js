import { insertRows } from "./rows";

/** Replaces the note for a date. Empty `text` deletes it. */
export async function writeNote(connection, note) {
  await connection.runAsync("DELETE FROM notes WHERE challengeId = ? AND date = ?", [
    note.challengeId,
    note.date,
  ]);
  if (note.text !== "") await insertRows(connection, "notes", [note]);
}
