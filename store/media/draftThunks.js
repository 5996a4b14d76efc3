import { MAX_VIDEO_SECONDS } from "../../rules/limits";
import { MAX_PHOTO_EDGE, MAX_THUMBNAIL_EDGE } from "../../rules/media/dimensions";

// A draft is an unsaved photo or clip in temporary files:
// { type, uri, thumbnailUri, width, height, durationSec }.

export function deleteTemporaryFiles(uris) {
  return async (dispatch, getState, { loadMediaTools, logError }) => {
    const { deleteTemporaryFile } = await loadMediaTools();
    await Promise.all(uris.map((uri) => deleteTemporaryFile(uri).catch(logError)));
  };
}

function roundDuration(durationSec) {
  return Math.round(durationSec * 10) / 10;
}

async function createPhotoDraft(mediaTools, asset) {
  const maxEdges = [MAX_PHOTO_EDGE, MAX_THUMBNAIL_EDGE];
  const [{ uri, width, height }, thumbnail] = await mediaTools.encodeJpegs(asset.uri, maxEdges);
  return {
    draft: { type: "photo", uri, thumbnailUri: thumbnail.uri, width, height, durationSec: null },
  };
}

async function createClipDraft(mediaTools, { uri, durationSec: reportedSec, isRecording }) {
  if (roundDuration(reportedSec ?? 0) > MAX_VIDEO_SECONDS) return { refusal: "tooLong" };

  const { durationSec: measuredSec, still } = await mediaTools.readClip(uri, MAX_THUMBNAIL_EDGE);
  const durationSec = roundDuration(reportedSec ?? measuredSec);
  // A recording that the camera stopped at the limit can overrun it by a few frames.
  if (durationSec > MAX_VIDEO_SECONDS && !isRecording) {
    await mediaTools.deleteTemporaryFile(still.uri);
    return { refusal: "tooLong" };
  }
  return {
    draft: {
      type: "video",
      uri,
      thumbnailUri: still.uri,
      width: still.width,
      height: still.height,
      durationSec: Math.min(durationSec, MAX_VIDEO_SECONDS),
    },
  };
}

/**
 * Converts an `asset` from the camera or the picker, and deletes its file unless the draft uses it.
 * Resolves to { draft }, or to { refusal } with "tooLong" or "unreadable".
 */
export function createDraft(asset) {
  return async (dispatch, getState, { loadMediaTools, logError }) => {
    const convertAsset = asset.type === "video" ? createClipDraft : createPhotoDraft;
    const result = await convertAsset(await loadMediaTools(), asset).catch((error) => {
      logError(error);
      return { refusal: "unreadable" };
    });
    if (result.draft?.uri !== asset.uri) await dispatch(deleteTemporaryFiles([asset.uri]));
    return result;
  };
}

/** Opens the picker. Resolves as `createDraft` does, or to the refusal "cancelled". */
export function pickDraft() {
  return async (dispatch, getState, { loadMediaTools, logError }) => {
    try {
      const { pickAsset } = await loadMediaTools();
      const asset = await pickAsset();
      return asset === null ? { refusal: "cancelled" } : await dispatch(createDraft(asset));
    } catch (error) {
      logError(error);
      return { refusal: "unreadable" };
    }
  };
}
