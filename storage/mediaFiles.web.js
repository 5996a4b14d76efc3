import { createStore, del, get, set } from "idb-keyval";
import { readFileChunk } from "../services/readFileChunk";
import { validateMediaPath } from "./mediaPaths";

// Safari plays a blob only if it has a MIME type.
const MIME_TYPES = {
  jpg: "image/jpeg",
  mov: "video/quicktime",
  mp4: "video/mp4",
  webm: "video/webm",
};

const blobStore = createStore("cairnlight-media", "files");
const objectUrlsByPath = new Map();

function readBlob(path) {
  return get(validateMediaPath(path), blobStore);
}

function revokeObjectUrl(path) {
  URL.revokeObjectURL(objectUrlsByPath.get(path));
  objectUrlsByPath.delete(path);
}

async function writeBlob(path, blob) {
  await set(validateMediaPath(path), blob, blobStore);
  revokeObjectUrl(path);
}

/** The interface of mediaFiles.js over blobs in IndexedDB. */
export const mediaFiles = {
  async getUri(path) {
    const blob = await readBlob(path);
    if (!blob) return null;
    if (!objectUrlsByPath.has(path)) objectUrlsByPath.set(path, URL.createObjectURL(blob));
    return objectUrlsByPath.get(path);
  },

  async getSize(path) {
    const blob = await readBlob(path);
    return blob?.size ?? null;
  },

  async readChunk(path, offset, length) {
    const blob = await readBlob(path);
    if (!blob) throw new Error(`path "${path}" does not exist`);
    return readFileChunk(blob, offset, length);
  },

  async createWriter(path) {
    validateMediaPath(path);
    // Blobs are held outside the JavaScript heap, and the browser pages them to disk.
    let parts = [];
    return {
      async write(bytes) {
        parts.push(new Blob([bytes]));
      },
      commit: () => writeBlob(path, new Blob(parts, { type: MIME_TYPES[path.split(".").at(-1)] })),
      async abort() {
        parts = [];
      },
    };
  },

  async copyFile(uri, path) {
    const response = await fetch(uri);
    await writeBlob(path, await response.blob());
  },

  async deleteFile(path) {
    await del(validateMediaPath(path), blobStore);
    revokeObjectUrl(path);
  },
};
