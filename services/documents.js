import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { readFileChunk } from "./readFileChunk";

/** Files that enter and leave the app. Neither direction holds a whole file in memory. */
export const documents = {
  /** Resolves to { size, readChunk, release }, or to null if the user cancels. */
  async pickFile() {
    const { assets, canceled } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const cachedFile = new File(assets[0].uri);
    return {
      size: cachedFile.size,
      readChunk: async (offset, length) => readFileChunk(cachedFile, offset, length),
      release: () => cachedFile.delete(),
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
