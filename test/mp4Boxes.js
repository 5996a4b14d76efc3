/** Builds an MP4 box of `type` from `contents`, which are strings, byte arrays or other boxes. */
export function buildBox(type, ...contents) {
  const content = Buffer.concat(contents.map((part) => Buffer.from(part, "latin1")));
  const header = Buffer.from(`0000${type}`, "latin1");
  header.writeUInt32BE(header.length + content.length);
  return Buffer.concat([header, content]);
}

export const SAMPLE_LOCATION = "+52.5200+013.4050/";

/** The box layout of a phone's clip, with its location stored as Android and iOS store it. */
export function buildLocatedClip(frameBytes = "frames") {
  return Buffer.concat([
    buildBox("ftyp", "isom"),
    buildBox("mdat", frameBytes),
    buildBox(
      "moov",
      buildBox("trak", buildBox("tkhd", "rotation"), buildBox("udta", SAMPLE_LOCATION)),
      buildBox("udta", buildBox("©xyz", SAMPLE_LOCATION)),
      buildBox("meta", buildBox("ilst", SAMPLE_LOCATION)),
    ),
  ]);
}

/** The { size, readChunk } interface over a copy of `bytes`. */
export function createByteSource(bytes) {
  return {
    size: bytes.length,
    readChunk: async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length)),
  };
}
