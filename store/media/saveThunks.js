import { SAVE_ERROR_MESSAGE } from "../../constants/messages";
import { getClipExtension } from "../../rules/media/clipContainer";
import { copyClip } from "../../storage/copyClip";
import { MEDIA_DIRECTORY } from "../../storage/mediaPaths";
import { deletePendingPaths, insertPendingPaths } from "../../storage/mediaQueries";
import { insertRows } from "../../storage/rows";
import { commitWrite } from "../commitWrite";
import { setTicks } from "../journey/tickThunks";
import { toastShown } from "../toast/toastSlice";
import { deletePendingFiles } from "./fileCleanup";
import { mediaAdded } from "./mediaSlice";
import { selectCurrentChallengeId, selectOpenPhotoMissionId } from "./selectors";

const CLIP_HEADER_LENGTH = 12;

/** Copies the files of `draft`. Resolves to [path, thumbnailPath], both pending, or rejects. */
function copyDraftFiles(draft, id) {
  return async (dispatch, getState, { loadMediaTools, mediaFiles }) => {
    const { openTemporaryFile } = await loadMediaTools();
    const clip = draft.type === "video" ? await openTemporaryFile(draft.uri) : null;
    const extension = clip ? getClipExtension(await clip.readChunk(0, CLIP_HEADER_LENGTH)) : "jpg";
    const path = `${MEDIA_DIRECTORY}/${id}.${extension}`;
    const thumbnailPath = `${MEDIA_DIRECTORY}/${id}-thumbnail.jpg`;
    const paths = [path, thumbnailPath];

    const write = (connection) => insertPendingPaths(connection, paths);
    if (!(await dispatch(commitWrite({ write, errorMessage: null })))) {
      throw new Error(`Could not record ${path} in pendingFiles`);
    }
    try {
      if (clip) await copyClip(clip, await mediaFiles.createWriter(path));
      else await mediaFiles.copyFile(draft.uri, path);
      await mediaFiles.copyFile(draft.thumbnailUri, thumbnailPath);
      return paths;
    } catch (error) {
      await dispatch(deletePendingFiles(paths));
      throw error;
    }
  };
}

/** Inserts `item` and ticks an open photo mission in one transaction. */
function commitItem(item) {
  return async (dispatch, getState) => {
    async function write(connection) {
      await insertRows(connection, "media", [item]);
      await deletePendingPaths(connection, [item.path, item.thumbnailPath]);
    }

    const missionId = selectOpenPhotoMissionId(getState(), item.date);
    if (missionId === null) return dispatch(commitWrite({ write }));
    const { status } = await dispatch(
      setTicks({ missionIds: [missionId], date: item.date, isTicked: true, writeRelated: write }),
    );
    return status === "saved";
  };
}

/**
 * Saves `draft` on `date` of the current challenge. On error it shows a message, leaves no row or
 * file, and resolves to false. The draft's temporary files stay, so the save can be retried.
 */
export function saveMedia({ draft, date, note = "" }) {
  return async (dispatch, getState, { clock, createId, logError }) => {
    const id = createId();
    let paths;
    try {
      paths = await dispatch(copyDraftFiles(draft, id));
    } catch (error) {
      logError(error);
      dispatch(toastShown(SAVE_ERROR_MESSAGE));
      return false;
    }

    const [path, thumbnailPath] = paths;
    const item = {
      id,
      challengeId: selectCurrentChallengeId(getState()),
      date,
      type: draft.type,
      path,
      thumbnailPath,
      width: draft.width,
      height: draft.height,
      durationSec: draft.durationSec,
      note: note.trim() || null,
      createdAt: clock.now().toISOString(),
    };
    const isSaved = await dispatch(commitItem(item));
    if (isSaved) dispatch(mediaAdded(item));
    else await dispatch(deletePendingFiles(paths));
    return isSaved;
  };
}
