import { eraseBoxes, findMetadataBoxes } from "../rules/media/clipContainer";

const CHUNK_LENGTH = 1024 * 1024;

/** Copies `source` ({ size, readChunk }) through `writer` without its location metadata. */
export async function copyClip(source, writer) {
  try {
    const boxes = await findMetadataBoxes(source.readChunk, 0, source.size);
    for (let offset = 0; offset < source.size; offset += CHUNK_LENGTH) {
      const chunk = await source.readChunk(offset, CHUNK_LENGTH);
      eraseBoxes(chunk, offset, boxes);
      await writer.write(chunk);
    }
    await writer.commit();
  } catch (error) {
    await writer.abort();
    throw error;
  }
}
