import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";
import { CHUNK_SIZE, createProgressCounter, yieldToEventLoop } from "../chunks";
import { readSnapshot } from "../snapshot/readSnapshot";
import { serializeSnapshot } from "../snapshot/snapshotFormat";
import { SNAPSHOT_ENTRY_NAME, validateMediaSize } from "./archiveFormat";
import { CSV_HEADER, formatChallengeCsv } from "./daysCsv";

async function writeArchive({ snapshot, mediaFiles, output, onProgress }) {
  // fflate catches exceptions of its callback, so output is queued there and written outside it.
  const outputQueue = [];
  const zip = new Zip((error, bytes) => outputQueue.push({ error, bytes }));

  function flushOutput() {
    for (const { error, bytes } of outputQueue.splice(0)) {
      if (error) throw error;
      output.write(bytes);
    }
  }

  async function addEntry(entry, writeContent) {
    zip.add(entry);
    await writeContent(async (bytes) => {
      entry.push(bytes);
      flushOutput();
      await yieldToEventLoop();
    });
    entry.push(new Uint8Array(), true);
  }

  await addEntry(new ZipDeflate(SNAPSHOT_ENTRY_NAME), (writeBytes) =>
    serializeSnapshot(snapshot, writeBytes),
  );
  const addProgress = createProgressCounter(snapshot.files, onProgress);
  for (const { path, size } of snapshot.files) {
    await addEntry(new ZipPassThrough(path), async (writeBytes) => {
      for (let offset = 0; offset < size; offset += CHUNK_SIZE) {
        const bytes = await mediaFiles.readChunk(path, offset, CHUNK_SIZE);
        await writeBytes(bytes);
        addProgress(bytes.length);
      }
    });
  }
  zip.end();
  flushOutput();
}

async function shareNewFile({ documents, sharing }, { fileName, mimeType, writeFile }) {
  const output = documents.createTemporaryFile();
  try {
    await writeFile(output);
    await sharing.shareFile({ uri: output.getUri(), fileName, mimeType });
  } finally {
    output.release();
  }
}

/** Shares the snapshot and every media file as one ZIP archive. */
export function exportJourney({ onProgress } = {}) {
  return async (dispatch, getState, services) => {
    const { mediaFiles } = services;
    const snapshot = await readSnapshot(services);
    validateMediaSize(snapshot.files);
    await shareNewFile(services, {
      fileName: `cairnlight-journey-${snapshot.savedOn}.zip`,
      mimeType: "application/zip",
      writeFile: (output) => writeArchive({ snapshot, mediaFiles, output, onProgress }),
    });
  };
}

export function exportDaysCsv() {
  return async (dispatch, getState, services) => {
    const { challenges, savedOn } = await readSnapshot(services);
    await shareNewFile(services, {
      fileName: `cairnlight-days-${savedOn}.csv`,
      mimeType: "text/csv",
      async writeFile(output) {
        output.write(strToU8(CSV_HEADER));
        for (const challenge of [...challenges].reverse()) {
          output.write(strToU8(formatChallengeCsv(challenge, savedOn)));
          await yieldToEventLoop();
        }
      },
    });
  };
}
