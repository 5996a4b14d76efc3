export const RED = [220, 30, 30];
export const BLUE = [30, 30, 220];

function buildExifSegment(orientation) {
  const segment = [
    "ffe10040 457869660000 4d4d002a00000008", // APP1 marker and length, "Exif", TIFF header
    `0002 0112 0003 00000001 000${orientation}0000`, // Two entries: the orientation,
    "8825 0004 00000001 00000026 00000000", // and the offset of the GPS directory
    "0001 0001 0002 00000002 4e000000 00000000", // GPSLatitudeRef "N"
  ];
  return Buffer.from(segment.join("").replaceAll(" ", ""), "hex");
}

/**
 * Builds a JPEG with a GPS tag that is RED above and BLUE below when it is displayed upright.
 * `orientation` is 1 (stored upright) or 6 (stored with its top on the left).
 */
export async function buildPhotoFile(page, { width = 300, height = 400, orientation = 1 } = {}) {
  const redSize = orientation === 6 ? [width / 2, height] : [width, height / 2];
  const dataUri = await page.evaluate(
    ({ size, rectangles }) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const context = canvas.getContext("2d");
      for (const [color, ...rectangleSize] of rectangles) {
        context.fillStyle = `rgb(${color})`;
        context.fillRect(0, 0, ...rectangleSize);
      }
      return canvas.toDataURL("image/jpeg");
    },
    {
      size: { width, height },
      rectangles: [
        [BLUE, width, height],
        [RED, ...redSize],
      ],
    },
  );
  const jpeg = Buffer.from(dataUri.split(",")[1], "base64");
  const buffer = Buffer.concat([
    jpeg.subarray(0, 2),
    buildExifSegment(orientation),
    jpeg.subarray(2),
  ]);
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

// WebM is built as hexadecimal text. An element is an id, a four-byte length, then its content.
const toHex = (value, byteCount) => value.toString(16).padStart(byteCount * 2, "0");
const encodeText = (text) => Buffer.from(text).toString("hex");

function buildElement(id, ...contents) {
  const content = contents.join("");
  return id + toHex(0x10000000 + content.length / 2, 4) + content;
}

function encodeKeyFrame(size) {
  return new Promise((resolve, reject) => {
    const canvas = new OffscreenCanvas(size.width, size.height);
    canvas.getContext("2d").fillRect(0, 0, size.width, size.height);
    const encoder = new VideoEncoder({
      error: reject,
      output(chunk) {
        const bytes = new Uint8Array(chunk.byteLength);
        chunk.copyTo(bytes);
        resolve([...bytes]);
      },
    });
    encoder.configure({ codec: "vp8", ...size });
    encoder.encode(new VideoFrame(canvas, { timestamp: 0 }));
    encoder.flush();
  });
}

/** Builds a WebM clip of about `durationSec` whose header does not state its duration. */
export async function buildClipFile(page, durationSec) {
  const size = { width: 96, height: 128 };
  const frame = Buffer.from(await page.evaluate(encodeKeyFrame, size)).toString("hex");
  const header = buildElement("1a45dfa3", buildElement("4282", encodeText("webm")));
  const info = buildElement("1549a966", buildElement("2ad7b1", toHex(1_000_000, 4)));
  const track = buildElement(
    "ae",
    buildElement("d7", "01"),
    buildElement("83", "01"),
    buildElement("86", encodeText("V_VP8")),
    buildElement(
      "e0",
      buildElement("b0", toHex(size.width, 2)),
      buildElement("ba", toHex(size.height, 2)),
    ),
  );
  const clusters = Array.from({ length: durationSec + 1 }, (_, second) =>
    buildElement(
      "1f43b675",
      buildElement("e7", toHex(second * 1000, 4)),
      buildElement("a3", "81000080", frame),
    ),
  );
  const segment = buildElement("18538067", info, buildElement("1654ae6b", track), ...clusters);
  return {
    name: "clip.webm",
    mimeType: "video/webm",
    buffer: Buffer.from(header + segment, "hex"),
  };
}
