import { readFileChunk } from "../readFileChunk";

/** See temporaryFiles.js. In a browser, a temporary file is an object URL. */
export async function openTemporaryFile(uri) {
  const response = await fetch(uri);
  const blob = await response.blob();
  return {
    size: blob.size,
    readChunk: (offset, length) => readFileChunk(blob, offset, length),
  };
}

export async function deleteTemporaryFile(uri) {
  URL.revokeObjectURL(uri);
}
