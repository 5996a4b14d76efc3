// MP4 and QuickTime files are trees of boxes: a 32-bit size, a four-letter type, then content.
const HEADER_LENGTH = 8;
const EXTENDED_HEADER_LENGTH = 16;
const TYPE_OFFSET = 4;
const PARENT_TYPES = ["moov", "trak"];
// Android stores the location in "udta", iOS in "meta", and editors in XMP ("uuid", "XMP_").
const METADATA_TYPES = ["udta", "meta", "uuid", "XMP_"];
const FREE_TYPE_BYTES = [..."free"].map((character) => character.charCodeAt(0));
const WEBM_SIGNATURE = "\x1a\x45\xdf\xa3";

function readTag(bytes, offset) {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

/** Returns the file extension for a clip whose first 12 or more bytes are `header`. */
export function getClipExtension(header) {
  if (readTag(header, 0) === WEBM_SIGNATURE) return "webm";
  const isMp4 =
    readTag(header, TYPE_OFFSET) === "ftyp" && readTag(header, HEADER_LENGTH) !== "qt  ";
  return isMp4 ? "mp4" : "mov";
}

/** Parses the box at offset `start`. Returns null unless it is valid and ends by `parentEnd`. */
function parseBox(header, start, parentEnd) {
  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  let size = view.getUint32(0);
  let headerLength = HEADER_LENGTH;
  // Size 0 extends to the end of the parent. Size 1 is followed by a 64-bit size.
  if (size === 0) size = parentEnd - start;
  if (size === 1 && header.length === EXTENDED_HEADER_LENGTH) {
    size = view.getUint32(HEADER_LENGTH) * 2 ** 32 + view.getUint32(HEADER_LENGTH + 4);
    headerLength = EXTENDED_HEADER_LENGTH;
  }
  const end = start + size;
  if (size < headerLength || end > parentEnd) return null;
  return { type: readTag(header, TYPE_OFFSET), start, contentStart: start + headerLength, end };
}

/** Lists the metadata boxes from offset `start` to `end`. `readChunk` takes (offset, length). */
export async function findMetadataBoxes(readChunk, start, end) {
  const boxes = [];
  let offset = start;
  while (offset + HEADER_LENGTH <= end) {
    const box = parseBox(await readChunk(offset, EXTENDED_HEADER_LENGTH), offset, end);
    if (box === null) break;
    if (METADATA_TYPES.includes(box.type)) boxes.push(box);
    if (PARENT_TYPES.includes(box.type)) {
      boxes.push(...(await findMetadataBoxes(readChunk, box.contentStart, box.end)));
    }
    offset = box.end;
  }
  return boxes;
}

/**
 * Overwrites the parts of `boxes` inside `chunk`, which starts at `chunkOffset`, with zero-filled
 * "free" boxes. Sizes do not change, so the file's sample offsets stay valid.
 */
export function eraseBoxes(chunk, chunkOffset, boxes) {
  const toChunkIndex = (offset) => Math.max(0, offset - chunkOffset);
  for (const { start, contentStart, end } of boxes) {
    chunk.fill(0, toChunkIndex(contentStart), toChunkIndex(end));
    FREE_TYPE_BYTES.forEach((byte, index) => {
      const offset = start + TYPE_OFFSET + index;
      chunk.fill(byte, toChunkIndex(offset), toChunkIndex(offset + 1));
    });
  }
}
