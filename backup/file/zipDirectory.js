import { strFromU8 } from "fflate";
import BackupError from "../BackupError";

// Record layouts of the ZIP format (PKWARE APPNOTE, section 4.3). All integers are little-endian.
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024;

async function readBlock(file, offset, length) {
  const bytes = await file.readChunk(offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const getUint32 = (index) => view.getUint32(index, true);
  return {
    bytes,
    getUint16: (index) => view.getUint16(index, true),
    getUint32,
    getUint64: (index) => getUint32(index) + getUint32(index + 4) * 2 ** 32,
  };
}

async function readRecord(file, offset, { signature, size }) {
  const isInFile = offset >= 0 && offset + size <= file.size;
  const block = isInFile ? await readBlock(file, offset, size) : null;
  return block?.getUint32(0) === signature ? block : null;
}

async function findEndRecordOffset(file) {
  const tailOffset = Math.max(0, file.size - END_RECORD.size - MAX_COMMENT_LENGTH);
  const tail = await readBlock(file, tailOffset, file.size - tailOffset);
  for (let index = tail.bytes.length - END_RECORD.size; index >= 0; index -= 1) {
    const recordEnd = index + END_RECORD.size + tail.getUint16(index + 20);
    if (tail.getUint32(index) === END_RECORD.signature && recordEnd === tail.bytes.length) {
      return tailOffset + index;
    }
  }
  throw new BackupError("truncatedFile", "No end of central directory record");
}

async function locateDirectory(file) {
  const endOffset = await findEndRecordOffset(file);
  const locator = await readRecord(file, endOffset - ZIP64_LOCATOR.size, ZIP64_LOCATOR);
  if (locator) {
    const zip64Record = await readRecord(file, locator.getUint64(8), ZIP64_END_RECORD);
    return { size: zip64Record.getUint64(40), offset: zip64Record.getUint64(48) };
  }
  const record = await readRecord(file, endOffset, END_RECORD);
  return { size: record.getUint32(12), offset: record.getUint32(16) };
}

/** Replaces each of `values` that equals ZIP64_MARKER with the next value of the ZIP64 field. */
function resolveZip64Values(directory, extraIndex, values) {
  if (!values.includes(ZIP64_MARKER)) return values;
  let fieldIndex = extraIndex;
  while (directory.getUint16(fieldIndex) !== ZIP64_EXTRA_ID) {
    fieldIndex += 4 + directory.getUint16(fieldIndex + 2);
  }
  let valueIndex = fieldIndex + 4;
  return values.map((value) => {
    if (value !== ZIP64_MARKER) return value;
    valueIndex += 8;
    return directory.getUint64(valueIndex - 8);
  });
}

function parseEntries(directory) {
  const entries = new Map();
  for (let index = 0; index < directory.bytes.length;) {
    if (directory.getUint32(index) !== DIRECTORY_HEADER.signature) {
      throw new RangeError(`No directory header at index ${index}`);
    }
    const nameIndex = index + DIRECTORY_HEADER.size;
    const extraIndex = nameIndex + directory.getUint16(index + 28);
    const name = strFromU8(directory.bytes.subarray(nameIndex, extraIndex)).replaceAll("\\", "/");
    const [size, compressedSize, headerOffset] = resolveZip64Values(directory, extraIndex, [
      directory.getUint32(index + 24),
      directory.getUint32(index + 20),
      directory.getUint32(index + 42),
    ]);
    const isCompressed = directory.getUint16(index + 10) !== 0;
    const crc = directory.getUint32(index + 16);
    entries.set(name, { name, size, compressedSize, headerOffset, isCompressed, crc });
    index = extraIndex + directory.getUint16(index + 30) + directory.getUint16(index + 32);
  }
  return entries;
}

/**
 * Reads the central directory into a Map by entry name. fflate's streaming reader is not used: it
 * ends a stored entry at the first ZIP signature, which the bytes of a video can contain.
 */
export async function readZipDirectory(file) {
  if (!(await readRecord(file, 0, LOCAL_HEADER))) {
    throw new BackupError("foreignFile", "The file does not start with a ZIP local header");
  }
  try {
    const { offset, size } = await locateDirectory(file);
    if (size > MAX_DIRECTORY_BYTES) {
      throw new BackupError("oversizedFile", `The central directory has ${size} bytes`);
    }
    return parseEntries(await readBlock(file, offset, size));
  } catch (cause) {
    if (cause instanceof BackupError) throw cause;
    throw new BackupError("corrupt", "The central directory is malformed", { cause });
  }
}

export async function readDataOffset(file, { headerOffset, name }) {
  const header = await readRecord(file, headerOffset, LOCAL_HEADER);
  if (!header) throw new BackupError("corrupt", `${name} has no header at offset ${headerOffset}`);
  return headerOffset + LOCAL_HEADER.size + header.getUint16(26) + header.getUint16(28);
}
