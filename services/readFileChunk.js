import { FileMode } from "expo-file-system";

/** Reads at most `length` bytes from `offset` of an expo-file-system `file`. */
export function readFileChunk(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    const remainingLength = handle.size - offset;
    if (remainingLength <= 0) return new Uint8Array(0);
    handle.offset = offset;
    return handle.readBytes(Math.min(length, remainingLength));
  } finally {
    handle.close();
  }
}
