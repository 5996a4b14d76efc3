import { listMediaPaths } from "../../storage/snapshotQueries";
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

/** Returns `snapshot` without the media rows whose files are not complete on the server. */
async function omitMissingMedia(client, snapshot) {
  const missingChunks = await listMissingChunks(client, snapshot.files);
  const missingPaths = new Set(missingChunks.map(({ file }) => file.path));
  const isUploaded = (row) => !missingPaths.has(row.path) && !missingPaths.has(row.thumbnailPath);
  const challenges = snapshot.challenges.map((challenge) => ({
    ...challenge,
    media: challenge.media.filter(isUploaded),
  }));
  const paths = new Set(listMediaPaths(challenges.flatMap(({ media }) => media)));
  return { ...snapshot, challenges, files: snapshot.files.filter(({ path }) => paths.has(path)) };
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

    try {
      for (const { file, chunkIndex } of chunks) {
        if (isCancelled()) return;
        const bytes = await mediaFiles.readChunk(file.path, chunkIndex * CHUNK_SIZE, CHUNK_SIZE);
        await client.putChunk(file, chunkIndex, bytes);
      }
    } catch (error) {
      // Only a new snapshot frees the quota that deleted media holds. It also saves the days.
      if (error.code === "quotaExceeded") {
        const partialSnapshot = await omitMissingMedia(client, snapshot);
        await client.putSnapshot({ snapshot: partialSnapshot, baseRevision, writeId });
      }
      throw error;
    }
    if (isCancelled()) return;

    const { revision } = await client.putSnapshot({ snapshot, baseRevision, writeId });
    const challengeId = snapshot.challenges[0].id;
    const lastSave = { at: clock.now().toISOString(), challengeId, changeCount };
    dispatch(uploadFinished({ revision, lastSave }));
  };
}
