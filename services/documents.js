import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode, Paths } from "expo-file-system";

/** Files that enter and leave the app. Neither direction holds a whole file in memory. */
export const documents = {
  /** Resolves to { size, readChunk, release }, or to null if the user cancels. */
  async pickFile() {
    const { assets, canceled } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const cachedFile = new File(assets[0].uri);
    const handle = cachedFile.open(FileMode.ReadOnly);
    return {
      size: handle.size,
      async readChunk(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      release() {
        handle.close();
        cachedFile.delete();
      },
    };
  },

  /** Returns { write, getUri, release }. `write` appends, and `release` deletes the file. */
  createTemporaryFile() {
    const file = new File(Paths.cache, "export.tmp");
    file.create({ overwrite: true });
    return {
      write: (bytes) => file.write(bytes, { append: true }),
      getUri: () => file.uri,
      release: () => file.delete(),
    };
  },
};
