import * as fc from "fast-check";
import { eraseBoxes, findMetadataBoxes, getClipExtension } from "../../rules/media/clipContainer";
import { buildBox, buildLocatedClip, createByteSource, SAMPLE_LOCATION } from "../../test/mp4Boxes";

const WEBM_BYTES = Buffer.from("1a45dfa39f4286810142f7810142f281", "hex");

async function eraseMetadata(bytes, chunkLength = bytes.length) {
  const { readChunk, size } = createByteSource(bytes);
  const boxes = await findMetadataBoxes(readChunk, 0, size);
  const chunks = [];
  for (let offset = 0; offset < size; offset += chunkLength) {
    const chunk = await readChunk(offset, chunkLength);
    eraseBoxes(chunk, offset, boxes);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

test("metadata boxes become empty free boxes at any chunk length, and nothing else changes", () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array(), fc.integer({ min: 1, max: 200 }), async (frames, length) => {
      const buildFreeBox = (contentLength) => buildBox("free", Buffer.alloc(contentLength));
      const expectedBytes = Buffer.concat([
        buildBox("ftyp", "isom"),
        buildBox("mdat", frames),
        buildBox(
          "moov",
          buildBox("trak", buildBox("tkhd", "rotation"), buildFreeBox(SAMPLE_LOCATION.length)),
          buildFreeBox(SAMPLE_LOCATION.length + 8),
          buildFreeBox(SAMPLE_LOCATION.length + 8),
        ),
      ]);

      expect(await eraseMetadata(buildLocatedClip(frames), length)).toEqual(expectedBytes);
    }),
  ));

test("a location after a box with a 64-bit size is erased", async () => {
  const extendedBox = Buffer.from("\0\0\0\x01mdat\0\0\0\0\0\0\0\x14data", "latin1");
  const bytes = Buffer.concat([extendedBox, buildBox("moov", buildBox("udta", SAMPLE_LOCATION))]);

  expect((await eraseMetadata(bytes)).includes(SAMPLE_LOCATION)).toBe(false);
});

test("frame data that resembles a metadata box is kept", async () => {
  const bytes = buildBox("mdat", buildBox("udta", "pixels"));

  expect(await eraseMetadata(bytes)).toEqual(bytes);
});

test("a WebM file is unchanged", async () => {
  expect(await eraseMetadata(WEBM_BYTES)).toEqual(WEBM_BYTES);
});

test("a truncated file keeps its length", async () => {
  const bytes = buildLocatedClip();
  for (let length = 0; length < bytes.length; length += 1) {
    expect(await eraseMetadata(bytes.subarray(0, length))).toHaveLength(length);
  }
});

test.each([
  ["mp4", buildBox("ftyp", "mp42")],
  ["mov", buildBox("ftyp", "qt  ")],
  ["mov", buildBox("moov", "older QuickTime files have no ftyp")],
  ["webm", WEBM_BYTES],
])("the extension %s is read from the file's header", (expectedExtension, header) => {
  expect(getClipExtension(header)).toBe(expectedExtension);
});
