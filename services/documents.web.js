import { getDocumentAsync } from "expo-document-picker";
import { readFileChunk } from "./readFileChunk";

/** The interface of documents.js over blobs. */
export const documents = {
  async pickFile() {
    const { assets, canceled } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [{ file, uri }] = assets;
    return {
      size: file.size,
      readChunk: (offset, length) => readFileChunk(file, offset, length),
      release: () => URL.revokeObjectURL(uri),
    };
  },

  createTemporaryFile() {
    const parts = [];
    let uri;
    return {
      write: (bytes) => parts.push(new Blob([bytes])),
      getUri() {
        uri ??= URL.createObjectURL(new Blob(parts));
        return uri;
      },
      release: () => URL.revokeObjectURL(uri),
    };
  },
};
