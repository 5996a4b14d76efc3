export const JPEG_QUALITY = 0.85;
export const CLIP_LOAD_TIMEOUT_MS = 15_000;
