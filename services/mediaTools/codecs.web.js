import { limitSize } from "../../rules/media/dimensions";
import { CLIP_LOAD_TIMEOUT_MS, JPEG_QUALITY } from "./codecSettings";

async function encodeJpeg(source, sourceSize, maxEdge) {
  const { width, height } = limitSize(sourceSize, maxEdge);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  // JPEG has no alpha channel, so transparent pixels would otherwise become black.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), width, height };
}

/** See codecs.js. `createImageBitmap` applies the EXIF orientation. */
export async function encodeJpegs(uri, maxEdges) {
  const response = await fetch(uri);
  const bitmap = await createImageBitmap(await response.blob());
  try {
    return await Promise.all(maxEdges.map((maxEdge) => encodeJpeg(bitmap, bitmap, maxEdge)));
  } finally {
    bitmap.close();
  }
}

function waitForEvent(video, eventName) {
  const signal = AbortSignal.timeout(CLIP_LOAD_TIMEOUT_MS);
  return new Promise((resolve, reject) => {
    signal.addEventListener("abort", () => reject(signal.reason));
    video.addEventListener("error", () => reject(new Error(video.error.message)), { signal });
    video.addEventListener(eventName, resolve, { signal });
  });
}

function seekVideo(video, timeSec) {
  video.currentTime = timeSec;
  return waitForEvent(video, "seeked");
}

/** See codecs.js. */
export async function readClip(uri, maxEdge) {
  const video = Object.assign(document.createElement("video"), { preload: "auto", src: uri });
  await waitForEvent(video, "loadedmetadata");
  if (video.videoWidth === 0) throw new Error("Clip has no decodable video track");
  // A streamed WebM file has no duration in its header. Seeking past the end determines it.
  if (video.duration === Infinity) await seekVideo(video, Number.MAX_SAFE_INTEGER);
  await seekVideo(video, 0);

  const size = { width: video.videoWidth, height: video.videoHeight };
  return { durationSec: video.duration, still: await encodeJpeg(video, size, maxEdge) };
}
