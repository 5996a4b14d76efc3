import { deleteDateMarks } from "../../storage/challengeQueries";
import { insertRows } from "../../storage/rows";
import { commitWrite } from "../commitWrite";
import { datesMarked, datesUnmarked } from "./journeySlice";
import { selectChallenge, selectToday } from "./selectors";

/** Stores a mark of `kind` on `dates` of the current challenge. Resolves to false on error. */
export function markDates(kind, dates) {
  return async (dispatch, getState) => {
    const { challenge, dateMarks } = getState().journey;
    const markedDates = new Set(dateMarks[kind]);
    const newDates = dates.filter((date) => !markedDates.has(date));
    if (newDates.length === 0) return true;

    const rows = newDates.map((date) => ({ challengeId: challenge.id, kind, date }));
    return dispatch(
      commitWrite({
        write: (connection) => insertRows(connection, "dateMarks", rows),
        actions: [datesMarked({ kind, dates: newDates })],
      }),
    );
  };
}

/** Records that a one-time dialog was shown. On a write error it stays closed until a restart. */
export function markShownToday(kind) {
  return async (dispatch, getState) => {
    const dates = [selectToday(getState())];
    if (!(await dispatch(markDates(kind, dates)))) dispatch(datesMarked({ kind, dates }));
  };
}

export function unmarkDates(kind, dates) {
  return (dispatch, getState) => {
    const challengeId = selectChallenge(getState()).id;
    return dispatch(
      commitWrite({
        write: (connection) => deleteDateMarks(connection, { challengeId, kind, dates }),
        actions: [datesUnmarked({ kind, dates })],
      }),
    );
  };
}
