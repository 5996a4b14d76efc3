import { uploadFinished, uploadStarted } from "../../store/backup/backupSlice";
import { selectBackup } from "../../store/backup/selectors";
import { selectChangeCount } from "../../store/journey/selectors";
import { CHUNK_SIZE, countChunks } from "../chunks";
import { readSnapshot } from "../snapshot/readSnapshot";

/** Lists the { file, chunkIndex } pairs that the server does not have, in upload order. */
async function listMissingChunks(client, files) {
  if (files.length === 0) return [];
  const storedMedia = await client.listMedia();
  const storedCounts = new Map(storedMedia.map(({ id, chunkCount }) => [id, chunkCount]));
  return files.flatMap((file) => {
    const length = countChunks(file.size);
    const chunks = Array.from({ length }, (_, chunkIndex) => ({ file, chunkIndex }));
    return chunks.slice(storedCounts.get(client.getMediaId(file)) ?? 0);
  });
}

/** Deletes media that an interrupted upload sent and that the user has since deleted. */
async function deleteAbandonedMedia(client, previousIds, files) {
  const currentIds = new Set(files.map(client.getMediaId));
  for (const mediaId of previousIds.filter((id) => !currentIds.has(id))) {
    try {
      await client.deleteMedia(mediaId);
    } catch (error) {
      // The server deletes media in use when the next snapshot no longer references it.
      if (error.code !== "mediaInUse") throw error;
    }
  }
}

/** Uploads the missing chunks, then the snapshot. Stops if the user switches off or restores. */
export function uploadCopy(client, baseRevision) {
  return async (dispatch, getState, services) => {
    const { clock, createId, mediaFiles } = services;

    function isCancelled() {
      const { conflict, mode } = selectBackup(getState());
      return mode !== "on" || conflict !== null;
    }

    // Read before the snapshot, so a write during the upload leaves the copy pending.
    const changeCount = selectChangeCount(getState());
    const snapshot = await readSnapshot(services);

    // The writeId is reused until a write is acknowledged, which identifies unacknowledged ones.
    const previousUpload = selectBackup(getState()).upload;
    const writeId = previousUpload?.writeId ?? createId();
    if (previousUpload) await deleteAbandonedMedia(client, previousUpload.mediaIds, snapshot.files);

    const chunks = await listMissingChunks(client, snapshot.files);
    const newIds = chunks.map(({ file }) => client.getMediaId(file));
    const mediaIds = [...new Set([...(previousUpload?.mediaIds ?? []), ...newIds])];
    dispatch(uploadStarted({ writeId, mediaIds }));

    for (const { file, chunkIndex } of chunks) {
      if (isCancelled()) return;
      const bytes = await mediaFiles.readChunk(file.path, chunkIndex * CHUNK_SIZE, CHUNK_SIZE);
      await client.putChunk(file, chunkIndex, bytes);
    }
    if (isCancelled()) return;

    const { revision } = await client.putSnapshot({ snapshot, baseRevision, writeId });
    const challengeId = snapshot.challenges[0].id;
    const lastSave = { at: clock.now().toISOString(), challengeId, changeCount };
    dispatch(uploadFinished({ revision, lastSave }));
  };
}
