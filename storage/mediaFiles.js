import { Directory, File, Paths } from "expo-file-system";
import { readFileChunk } from "../services/readFileChunk";
import { MEDIA_DIRECTORY, validateMediaPath } from "./mediaPaths";

// Resolved on every call: the iOS container path can change when the app is updated.
function getFile(path) {
  return new File(Paths.document, validateMediaPath(path));
}

function createDirectory() {
  new Directory(Paths.document, MEDIA_DIRECTORY).create({ idempotent: true });
}

async function moveFile(source, path) {
  createDirectory();
  await source.move(getFile(path), { overwrite: true });
}

/** Immutable files in the app's private storage, addressed by relative path. */
export const mediaFiles = {
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  /** Resolves to at most `length` bytes from `offset`. Rejects if `path` does not exist. */
  async readChunk(path, offset, length) {
    return readFileChunk(getFile(path), offset, length);
  },

  /** Appends to a temporary file, which `commit` moves to `path`. */
  async createWriter(path) {
    const partialUri = Paths.join(Paths.cache, "partial", validateMediaPath(path));
    const partialFile = new File(partialUri);
    partialFile.create({ intermediates: true, overwrite: true });
    return {
      write: async (bytes) => partialFile.write(bytes, { append: true }),
      // `move` repoints its receiver, so `partialFile` itself must not be moved.
      commit: () => moveFile(new File(partialUri), path),
      async abort() {
        if (partialFile.exists) partialFile.delete();
      },
    };
  },

  /** Copies the local file at `uri` to `path`. */
  async copyFile(uri, path) {
    createDirectory();
    await new File(uri).copy(getFile(path));
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
};
