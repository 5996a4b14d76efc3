export const PHOTO_ASPECT_RATIO = 3 / 4;
export const MAX_PHOTO_EDGE = 2048;
export const MAX_THUMBNAIL_EDGE = 512;

/** Scales `size` down, never up, so that its longer edge is at most `maxEdge` pixels. */
export function limitSize({ width, height }, maxEdge) {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns the largest size with `aspectRatio` (width / height) that fits inside `bounds`. */
export function fitSize(bounds, aspectRatio) {
  const width = Math.floor(Math.min(bounds.width, bounds.height * aspectRatio));
  return { width, height: Math.floor(width / aspectRatio) };
}

/** Returns width / height, or the default ratio for an item stored without a size. */
export function getAspectRatio({ width, height }) {
  return width > 0 && height > 0 ? width / height : PHOTO_ASPECT_RATIO;
}
