const WIDTH = 240;
const HEIGHT = 320;
const HEADER_LENGTH = 54;
const SUBPIXEL_OFFSETS = [
  [0.25, 0.25],
  [0.75, 0.25],
  [0.25, 0.75],
  [0.75, 0.75],
];
const WALL_COLORS = [0xe9dcc6, 0xd8e0d2, 0xecd3c2, 0xd9d6e6, 0xf0e2b8];

function isInEllipse(x, y, radiusX, radiusY) {
  return (x / radiusX) ** 2 + (y / radiusY) ** 2 <= 1;
}

/** The colour at (`x`, `y`) of a potted plant on a table. `x` is measured from the centre. */
function getColor(x, y, growth, wallColor) {
  const stemTop = 205 - growth * 150;
  if (growth > 0.8 && isInEllipse(x, y - stemTop, 6, 6)) return 0x7a4a2a;
  if (
    growth > 0.8 &&
    Math.hypot(x, y - stemTop) < 17 + 5 * Math.cos(8 * Math.atan2(y - stemTop, x))
  ) {
    return 0xf2b544;
  }
  if (y > 228 && y < 242 && Math.abs(x) < 42) return x < 16 ? 0xd07f56 : 0xb5663f;
  if (y >= 242 && y < 292 && Math.abs(x) < 37 - (y - 242) * 0.2)
    return x < 12 ? 0xc4714a : 0xa65a38;
  if (y > stemTop && y <= 228 && Math.abs(x) < 2) return 0x3f6b4c;
  for (let leafY = 208, side = 1; leafY >= stemTop; leafY -= 16, side *= -1) {
    const radius = Math.min(32, 13 + (leafY - stemTop) * 0.3);
    const offsetY = y - leafY + x * side * 0.45;
    if (isInEllipse(x * side - radius, offsetY, radius, radius * 0.36)) {
      return offsetY < 0 ? 0x6fa577 : 0x4f875e;
    }
  }
  if (isInEllipse(x - 14, y - 291, 48, 7)) return 0x86634b;
  if (y > 268) return 0xa8825f;
  const isSunlit = Math.abs(x - y * 0.35 + 70) < 46;
  return isSunlit ? wallColor + 0x0e0e0c : wallColor;
}

/** Draws a plant at `growth` (0 to 1) and returns the bytes of a 24-bit BMP file. */
export function drawSamplePicture(growth, variantIndex) {
  const bytes = new Uint8Array(HEADER_LENGTH + WIDTH * HEIGHT * 3);
  const view = new DataView(bytes.buffer);
  bytes.set([0x42, 0x4d]);
  // File size, reserved, pixel offset, info size, width, height, then 1 plane of 24 bits.
  [bytes.length, 0, HEADER_LENGTH, 40, WIDTH, HEIGHT, 1 + (24 << 16)].forEach((value, index) =>
    view.setUint32(2 + index * 4, value, true),
  );

  const wallColor = WALL_COLORS[variantIndex % WALL_COLORS.length];
  let offset = HEADER_LENGTH;
  for (let y = HEIGHT - 1; y >= 0; y -= 1) {
    for (let x = -WIDTH / 2; x < WIDTH / 2; x += 1) {
      for (const [offsetX, offsetY] of SUBPIXEL_OFFSETS) {
        const color = getColor(x + offsetX, y + offsetY, growth, wallColor);
        for (let channel = 0; channel < 3; channel += 1) {
          bytes[offset + channel] += ((color >> (8 * channel)) & 0xff) / SUBPIXEL_OFFSETS.length;
        }
      }
      offset += 3;
    }
  }
  return bytes;
}
