/** Resolves to at most `length` bytes from `offset` of `blob`. */
export async function readFileChunk(blob, offset, length) {
  return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
}
