import { conflictChanged, copyRestored } from "../../store/backup/backupSlice";
import BackupError from "../BackupError";
import { countChunks } from "../chunks";
import { runExclusively } from "../runExclusively";
import { applySnapshot } from "../snapshot/applySnapshot";
import { createEncryptedClient } from "./encryptedClient";
import { readKeys } from "./secrets";

const MAX_RETRY_COUNT = 2;
const TRANSIENT_ERROR_CODES = ["unreachable", "rateLimited"];

function createFileReader(client, queryClient) {
  return async function readFile(file, writeBytes) {
    for (let chunkIndex = 0; chunkIndex < countChunks(file.size); chunkIndex += 1) {
      const bytes = await queryClient.fetchQuery({
        queryKey: ["backup", "chunk", client.getMediaId(file), chunkIndex],
        queryFn: () => client.getChunk(file, chunkIndex),
        gcTime: 0,
        retry: (retryCount, { code }) =>
          retryCount < MAX_RETRY_COUNT && TRANSIENT_ERROR_CODES.includes(code),
      });
      await writeBytes(bytes);
    }
  };
}

/**
 * Merges `copy` into the journey and switches the cloud copy on. Until it succeeds, `copy` is held
 * as a conflict, which blocks uploads and, after a restart, offers the restore again.
 */
export function restoreCopy({ copy, preferredSide, onProgress }) {
  return async (dispatch, getState, services) => {
    const { queryClient, secretStore } = services;
    const client = createEncryptedClient(services, await readKeys(secretStore, copy.keyId));
    dispatch(conflictChanged(copy));

    await runExclusively(queryClient, async () => {
      const currentCopy = await client.getCopy();
      dispatch(conflictChanged(currentCopy));
      const { revision, snapshot } = await client.getSnapshot();
      if (revision !== copy.revision) {
        throw new BackupError("conflict", `Expected revision ${copy.revision}, found ${revision}`);
      }
      const readFile = createFileReader(client, queryClient);
      await dispatch(applySnapshot({ snapshot, preferredSide, readFile, onProgress }));
      dispatch(copyRestored(copy));
    });
  };
}
