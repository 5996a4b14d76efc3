import { writeNote } from "../../storage/noteQueries";
import { commitWrite } from "../commitWrite";
import { noteChanged } from "./journeySlice";
import { selectChallenge } from "./selectors";

/** `note` is { challengeId, date, text }, for the current challenge or an earlier one. */
export function saveNote(note) {
  return (dispatch, getState) => {
    const isCurrent = note.challengeId === selectChallenge(getState()).id;
    return dispatch(
      commitWrite({
        write: (connection) => writeNote(connection, note),
        actions: isCurrent ? [noteChanged(note)] : [],
      }),
    );
  };
}
