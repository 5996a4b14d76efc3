import { concatBytes } from "@noble/hashes/utils.js";
import { Inflate, ZipPassThrough } from "fflate";
import BackupError from "../BackupError";
import { CHUNK_SIZE, yieldToEventLoop } from "../chunks";
import { readDataOffset } from "./zipDirectory";

// DEFLATE expands at most 1032 times, so this bounds the output of one chunk to about 33 MB.
const COMPRESSED_CHUNK_SIZE = 32 * 1024;

function createInflater({ name }) {
  const parts = [];
  const inflate = new Inflate((bytes) => parts.push(bytes));
  return function inflateChunk(bytes, isFinal) {
    try {
      inflate.push(bytes, isFinal);
    } catch (cause) {
      throw new BackupError("corrupt", `${name} is not valid DEFLATE data`, { cause });
    }
    return concatBytes(...parts.splice(0));
  };
}

/** Streams the content of `entry` to `writeBytes`. Rejects if its size or CRC-32 is wrong. */
export async function readZipEntry(file, entry, writeBytes) {
  const { compressedSize, crc, isCompressed, name, size } = entry;
  const dataOffset = await readDataOffset(file, entry);
  const endOffset = Math.min(dataOffset + compressedSize, file.size);
  const chunkSize = isCompressed ? COMPRESSED_CHUNK_SIZE : CHUNK_SIZE;
  const decodeChunk = isCompressed ? createInflater(entry) : (bytes) => bytes;
  // ZipPassThrough is fflate's only public CRC-32. It also counts the bytes.
  const checksum = new ZipPassThrough(name);
  checksum.ondata = () => {};

  for (let offset = dataOffset; offset < endOffset && checksum.size <= size; offset += chunkSize) {
    const chunk = await file.readChunk(offset, Math.min(chunkSize, endOffset - offset));
    const bytes = decodeChunk(chunk, offset + chunkSize >= endOffset);
    checksum.push(bytes);
    await writeBytes(bytes);
    await yieldToEventLoop();
  }
  checksum.push(new Uint8Array(), true);
  if (checksum.size !== size || checksum.crc >>> 0 !== crc) {
    throw new BackupError("corrupt", `${name} does not match its size ${size} or CRC-32 ${crc}`);
  }
}
