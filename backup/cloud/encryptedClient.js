import { concatBytes } from "@noble/hashes/utils.js";
import { base64 } from "@scure/base";
import { Deflate, inflateSync, strFromU8, strToU8 } from "fflate";
import { MAX_SNAPSHOT_BYTES } from "../../rules/limits";
import BackupError from "../BackupError";
import { countChunks, yieldToEventLoop } from "../chunks";
import { parseSnapshot, serializeSnapshot } from "../snapshot/snapshotFormat";
import { summarizeSnapshot } from "../snapshot/traceSnapshot";

async function compressSnapshot(snapshot) {
  const parts = [];
  const deflate = new Deflate((bytes) => parts.push(bytes));
  await serializeSnapshot(snapshot, async (bytes) => {
    deflate.push(bytes);
    await yieldToEventLoop();
  });
  deflate.push(new Uint8Array(), true);
  return concatBytes(...parts);
}

/** The backend's cloud copy routes for one set of `keys`. Callers handle only plaintext. */
export function createEncryptedClient({ backend, cipher }, keys) {
  const { encryptionKey: key, getMediaId, keyId, token } = keys;

  // `context` is authenticated, so a ciphertext is valid only in the position it was made for.
  const encodeContext = (context) => strToU8(`cairnlight/1/${context}`);
  const getChunkContext = (file, chunkIndex) =>
    `media/${getMediaId(file)}/${chunkIndex}/${countChunks(file.size)}`;

  function encryptBytes(plaintext, context) {
    return cipher.encryptBytes({ key, plaintext, additionalData: encodeContext(context) });
  }

  async function decryptBytes(ciphertext, context) {
    try {
      return await cipher.decryptBytes({ key, ciphertext, additionalData: encodeContext(context) });
    } catch (cause) {
      throw new BackupError("corrupt", `Ciphertext of ${context} is not authentic`, { cause });
    }
  }

  return {
    getMediaId,

    /** Resolves to null only if the server confirms that there is no copy. */
    async getCopy() {
      try {
        const { date, dayCount, revision, title, writeId } = await backend.getBackup({ token });
        return {
          keyId,
          revision,
          writeId,
          // A copy with a corrupt title must still be replaceable and deletable.
          title: await decryptBytes(base64.decode(title), "title").then(strFromU8, () => null),
          dayIndex: dayCount,
          savedOn: date,
        };
      } catch (error) {
        if (error.code === "noCopy") return null;
        throw error;
      }
    },

    async getSnapshot() {
      const { revision, snapshot } = await backend.getSnapshot({ token });
      const compressedBytes = await decryptBytes(base64.decode(snapshot), "snapshot");
      return { revision, snapshot: parseSnapshot(inflateSync(compressedBytes)) };
    },

    async putSnapshot({ snapshot, baseRevision, writeId }) {
      const { dayIndex, savedOn, title } = summarizeSnapshot(snapshot);
      const ciphertext = await encryptBytes(await compressSnapshot(snapshot), "snapshot");
      if (ciphertext.length > MAX_SNAPSHOT_BYTES) {
        throw new BackupError("tooLarge", `Snapshot ciphertext has ${ciphertext.length} bytes`);
      }
      return backend.putBackup({
        token,
        baseRevision,
        writeId,
        title: base64.encode(await encryptBytes(strToU8(title), "title")),
        dayCount: dayIndex,
        date: savedOn,
        snapshot: base64.encode(ciphertext),
        media: snapshot.files.map((file) => ({
          id: getMediaId(file),
          chunkCount: countChunks(file.size),
        })),
      });
    },

    async getChunk(file, chunkIndex) {
      const ciphertext = await backend.getChunk({ token, mediaId: getMediaId(file), chunkIndex });
      return decryptBytes(ciphertext, getChunkContext(file, chunkIndex));
    },

    async putChunk(file, chunkIndex, plaintext) {
      const bytes = await encryptBytes(plaintext, getChunkContext(file, chunkIndex));
      await backend.putChunk({ token, mediaId: getMediaId(file), chunkIndex, bytes });
    },

    listMedia: () => backend.listMedia({ token }),
    deleteMedia: (mediaId) => backend.deleteMedia({ token, mediaId }),
    deleteCopy: (revision) => backend.deleteBackup({ token, revision }),
  };
}
