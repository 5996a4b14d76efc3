import { validateMediaPath } from "../storage/mediaPaths";

/**
 * The interface of storage/mediaFiles.js over `bytesByPath`. URIs start with `rootUri`, and
 * `copyFile` stores the text of its source URI as the file's content.
 */
export function createMemoryMediaFiles({ rootUri = "memory://", bytesByPath = new Map() } = {}) {
  const readBytes = (path) => bytesByPath.get(validateMediaPath(path));

  return {
    bytesByPath,
    getUri: async (path) => (readBytes(path) ? `${rootUri}${path}` : null),
    getSize: async (path) => readBytes(path)?.length ?? null,
    async readChunk(path, offset, length) {
      const bytes = readBytes(path);
      if (!bytes) throw new Error(`path "${path}" does not exist`);
      return bytes.slice(offset, offset + length);
    },
    async createWriter(path) {
      validateMediaPath(path);
      let chunks = [];
      return {
        async write(bytes) {
          chunks.push(Buffer.from(bytes));
        },
        async commit() {
          bytesByPath.set(path, new Uint8Array(Buffer.concat(chunks)));
        },
        async abort() {
          chunks = [];
        },
      };
    },
    async copyFile(uri, path) {
      bytesByPath.set(validateMediaPath(path), new Uint8Array(Buffer.from(uri)));
    },
    async deleteFile(path) {
      bytesByPath.delete(validateMediaPath(path));
    },
    listPaths: async () => [...bytesByPath.keys()],
  };
}
