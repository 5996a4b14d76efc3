import { File, Paths } from "expo-file-system";
import { readFileChunk } from "../readFileChunk";

/** Resolves to { size, readChunk(offset, length) } for the camera's or picker's file at `uri`. */
export async function openTemporaryFile(uri) {
  const file = new File(uri);
  return {
    size: file.size,
    readChunk: async (offset, length) => readFileChunk(file, offset, length),
  };
}

/** Deletes `uri` only if it is in the app's cache, so a library original is never deleted. */
export async function deleteTemporaryFile(uri) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
