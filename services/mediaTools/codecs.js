import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { limitSize } from "../../rules/media/dimensions";
import { runWithTimeout } from "../../utils/runWithTimeout";
import { CLIP_LOAD_TIMEOUT_MS, JPEG_QUALITY } from "./codecSettings";

async function renderImage(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeJpeg(image, maxEdge) {
  const size = limitSize(image, maxEdge);
  const scaledImage = await renderImage(ImageManipulator.manipulate(image).resize(size));
  try {
    return await scaledImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    scaledImage.release();
  }
}

/**
 * Decodes the image at `uri` upright and writes one temporary JPEG, without EXIF, for each of
 * `maxEdges`. Resolves to a list of { uri, width, height }.
 */
export async function encodeJpegs(uri, maxEdges) {
  const image = await renderImage(ImageManipulator.manipulate(uri));
  try {
    return await Promise.all(maxEdges.map((maxEdge) => encodeJpeg(image, maxEdge)));
  } finally {
    image.release();
  }
}

function loadDuration(player, uri) {
  return new Promise((resolve, reject) => {
    player.addListener("sourceLoad", ({ duration }) => resolve(duration));
    player.addListener("statusChange", ({ error }) => {
      if (error) reject(new Error(error.message));
    });
    player.replaceAsync(uri).catch(reject);
  });
}

/** Resolves to { durationSec, still }. `still` is the first frame, encoded as by `encodeJpegs`. */
export async function readClip(uri, maxEdge) {
  const player = createVideoPlayer(null);
  try {
    const durationSec = await runWithTimeout(() => loadDuration(player, uri), CLIP_LOAD_TIMEOUT_MS);
    const [frame] = await player.generateThumbnailsAsync([0]);
    return { durationSec, still: await encodeJpeg(frame, maxEdge) };
  } finally {
    player.release();
  }
}
