import { AppState } from "react-native";

// Part of the cloud copy format. Small enough to upload within the timeout on a slow connection.
export const CHUNK_SIZE = 256 * 1024;

/** An empty file has one empty chunk. */
export function countChunks(size) {
  return Math.max(1, Math.ceil(size / CHUNK_SIZE));
}

export function sumFileSizes(files) {
  return files.reduce((total, { size }) => total + size, 0);
}

/** Returns `addProgress(byteCount)`, which calls `onProgress` with a whole percentage. */
export function createProgressCounter(files, onProgress) {
  const totalByteCount = Math.max(1, sumFileSizes(files));
  let doneByteCount = 0;
  return function addProgress(byteCount) {
    doneByteCount += byteCount;
    onProgress?.(Math.floor((100 * doneByteCount) / totalByteCount));
  };
}

/** Lets input and rendering run between chunks. Timers stop in the background, so it skips there. */
export async function yieldToEventLoop() {
  if (AppState.currentState !== "active") return;
  await new Promise((resolve) => setTimeout(resolve, 0));
}
