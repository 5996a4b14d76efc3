import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { createScratchSchema, POSTGRES_SKIP_REASON } from "../../test/scratchSchema.cjs";
import { startRealServer } from "../../test/serverProcess.cjs";
import { createHttpApp } from "./support/httpApp.js";
import { createInstall } from "./support/testApp.js";

const FAULT_COUNT = Number(process.env.FAULT_COUNT ?? 5);
const UPLOADER_COUNT = 4;
const CHUNK_COUNT = 2;

// Copy number N has dayCount N and references media N and N - 1, so each write also deletes media.
const getMediaId = (copyNumber) => `clip-${copyNumber}`;
const buildChunk = (mediaId, chunkIndex) => Buffer.alloc(128 * 1024, `${mediaId}/${chunkIndex}`);

function buildCopy(copyNumber) {
  const mediaNumbers = copyNumber === 1 ? [1] : [copyNumber - 1, copyNumber];
  return {
    dayCount: copyNumber,
    snapshot: Buffer.alloc(32 * 1024, `snapshot ${copyNumber}`).toString("base64"),
    media: mediaNumbers.map((number) => ({ id: getMediaId(number), chunkCount: CHUNK_COUNT })),
  };
}

/** Resolves to the response, or to null if the fault interrupted the request. */
async function awaitResponse(responsePromise) {
  const response = await responsePromise.catch(() => null);
  if (response === null || response.statusCode === 503) return null;
  assert.ok(response.statusCode < 300, String(response.rawPayload));
  return response;
}

/** Uploads the next copy. Resolves to false if a request was interrupted. */
async function uploadCopy(uploader, onResponse) {
  const { install } = uploader;
  const copyNumber = uploader.copyNumber + 1;
  const mediaId = getMediaId(copyNumber);
  for (let chunkIndex = 0; chunkIndex < CHUNK_COUNT; chunkIndex += 1) {
    const bytes = buildChunk(mediaId, chunkIndex);
    if (!(await awaitResponse(install.putChunk(mediaId, chunkIndex, bytes)))) return false;
    onResponse();
  }
  const write = {
    ...buildCopy(copyNumber),
    baseRevision: uploader.revision,
    writeId: randomUUID(),
  };
  const response = await awaitResponse(install.putBackup(write));
  if (!response) return false;
  Object.assign(uploader, { copyNumber, revision: response.json().revision });
  onResponse();
  return true;
}

/** Uploads in parallel and injects the fault, again if it interrupted no request. */
async function uploadUntilInterrupted(uploaders, responsesBeforeFault, injectFault) {
  let pendingFault = null;
  let responseCount = 0;
  let isInterrupted = false;

  function countResponse() {
    responseCount += 1;
    if (responseCount < responsesBeforeFault || isInterrupted) return;
    pendingFault ??= injectFault().then(() => {
      pendingFault = null;
    });
  }

  await Promise.all(
    uploaders.map(async (uploader) => {
      while (!isInterrupted) {
        if (!(await uploadCopy(uploader, countResponse))) isInterrupted = true;
      }
    }),
  );
  await pendingFault;
}

/** Asserts that the stored copy is complete, and is the acknowledged one or the one after it. */
async function verifyCopy(uploader) {
  const response = await uploader.install.getSnapshot();
  if (response.statusCode === 404 && uploader.copyNumber === 0) return;
  assert.equal(response.statusCode, 200);

  const { dayCount, snapshot, media, revision } = response.json();
  assert.ok(revision === uploader.revision || dayCount === uploader.copyNumber + 1);
  assert.deepEqual({ dayCount, snapshot, media }, buildCopy(dayCount));
  for (const { id } of media) {
    for (let chunkIndex = 0; chunkIndex < CHUNK_COUNT; chunkIndex += 1) {
      const { rawPayload } = await uploader.install.getChunk(id, chunkIndex);
      assert.ok(rawPayload.equals(buildChunk(id, chunkIndex)), `${id}/${chunkIndex} differs`);
    }
  }
  Object.assign(uploader, { copyNumber: dayCount, revision });
}

describe("durability", { skip: POSTGRES_SKIP_REASON }, () => {
  for (const faultName of ["SIGKILL", "connection termination"]) {
    test(`${faultName} mid-upload loses no acknowledged copy (${FAULT_COUNT} times)`, async (context) => {
      const schema = await createScratchSchema();
      const startServer = () =>
        startRealServer({
          DATABASE_URL: schema.databaseUrl,
          BACKUP_REQUESTS_PER_MINUTE: "1000000",
        });
      let server = await startServer();
      context.after(() => server.stop().then(schema.dropSchema));

      const isKill = faultName === "SIGKILL";
      const injectFault = isKill ? () => server.stop("SIGKILL") : schema.terminateConnections;
      const app = createHttpApp(() => server.url);
      const uploaders = Array.from({ length: UPLOADER_COUNT }, () => ({
        install: createInstall(app),
        copyNumber: 0,
        revision: null,
      }));

      for (let faultIndex = 0; faultIndex < FAULT_COUNT; faultIndex += 1) {
        // A varying response count makes the faults interrupt every stage of an upload.
        await uploadUntilInterrupted(uploaders, 13 + ((faultIndex * 5) % 12), injectFault);
        if (isKill) server = await startServer();
        await Promise.all(uploaders.map(verifyCopy));
      }

      const copyCount = uploaders.reduce((total, { copyNumber }) => total + copyNumber, 0);
      assert.ok(copyCount >= FAULT_COUNT);
      context.diagnostic(`${copyCount} copies stored`);
    });
  }
});
