import { isPostcardRecorded } from "../../rules/media/postcards";
import { insertPendingPaths, readMediaRecords } from "../../storage/mediaQueries";
import { readTracedChallenge } from "../../storage/readTracedChallenge";
import { deleteRow, insertRows, updateRow } from "../../storage/rows";
import { commitWrite } from "../commitWrite";
import { selectToday } from "../journey/selectors";
import { deletePendingFiles } from "./fileCleanup";
import { mediaDeleted, mediaNoteChanged, mediaRecordsRead, postcardRecorded } from "./mediaSlice";
import { selectCurrentChallengeId, selectMediaRecords } from "./selectors";

export function loadMediaRecords(challengeId) {
  return async (dispatch, getState, { database, logError }) => {
    const isCurrent = challengeId === selectCurrentChallengeId(getState());
    const today = selectToday(getState());
    try {
      const records = await database.read(async (connection) => {
        const rows = await readMediaRecords(connection, challengeId);
        if (isCurrent) return rows;
        const { challenge, trace } = await readTracedChallenge(connection, challengeId, today);
        return { ...rows, challenge, days: trace.days };
      });
      dispatch(mediaRecordsRead({ challengeId, status: "ready", ...records }));
    } catch (error) {
      logError(error);
      dispatch(mediaRecordsRead({ challengeId, status: "error" }));
    }
  };
}

export function updateMediaNote({ challengeId, id }, text) {
  const note = text.trim() || null;
  return commitWrite({
    write: (connection) => updateRow(connection, "media", id, { note }),
    actions: [mediaNoteChanged({ challengeId, id, note })],
  });
}

/** Deletes the row of `item`, then its files. Its tick stays. Resolves to false on error. */
export function deleteMedia(item) {
  return async (dispatch) => {
    const paths = [item.path, item.thumbnailPath].filter(Boolean);
    const isDeleted = await dispatch(
      commitWrite({
        async write(connection) {
          await deleteRow(connection, "media", item.id);
          await insertPendingPaths(connection, paths);
        },
        actions: [mediaDeleted(item)],
      }),
    );
    if (isDeleted) await dispatch(deletePendingFiles(paths));
    return isDeleted;
  };
}

/** Records that `card` was shared or its offer dismissed, so that it is not offered again. */
export function recordPostcard(challengeId, card) {
  return async (dispatch, getState, { clock, createId }) => {
    if (isPostcardRecorded(card, selectMediaRecords(getState(), challengeId).postcards)) return;

    const { template, date, dayIndex } = card;
    const createdAt = clock.now().toISOString();
    const postcard = { id: createId(), challengeId, template, date, dayIndex, createdAt };
    await dispatch(
      commitWrite({
        write: (connection) => insertRows(connection, "postcards", [postcard]),
        actions: [postcardRecorded(postcard)],
      }),
    );
  };
}
