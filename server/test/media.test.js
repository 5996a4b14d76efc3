import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { beforeEach, test } from "node:test";
import { MAX_CHUNK_BYTES } from "../../rules/limits.js";
import {
  assertError,
  createInstall,
  describeEachStore,
  saveCopy,
  setUpSuite,
} from "./support/testApp.js";

const FULL_CHUNK = randomBytes(MAX_CHUNK_BYTES);
const mediaQuota = { maxByteCount: 2 * MAX_CHUNK_BYTES, maxMediaCount: 3 };

describeEachStore("media", (openStore) => {
  const suite = setUpSuite(openStore, { mediaQuota });
  let install;
  beforeEach(() => {
    install = createInstall(suite.app);
  });

  test("a chunk of the maximum size is read back byte for byte", async () => {
    await install.putChunk("clip", 0, FULL_CHUNK);
    assert.ok((await install.getChunk("clip", 0)).rawPayload.equals(FULL_CHUNK));
  });

  test("a chunk one byte over the limit gets 413", async () => {
    assertError(
      await install.putChunk("clip", 0, Buffer.alloc(MAX_CHUNK_BYTES + 1)),
      413,
      "tooLarge",
    );
  });

  test("an empty chunk gets 400", async () => {
    assertError(await install.putChunk("clip", 0, ""), 400, "invalidRequest");
  });

  test("the list shows where an upload resumes", async () => {
    await install.putChunk("clip", 0, "abc");
    await install.putChunk("clip", 1, "de");
    assert.deepEqual(await install.listMedia(), [{ id: "clip", chunkCount: 2, byteCount: 5 }]);
  });

  test("a repeated index succeeds and keeps the first bytes", async () => {
    await install.putChunk("clip", 0, "first");
    assert.equal((await install.putChunk("clip", 0, "second")).statusCode, 204);
    assert.equal((await install.getChunk("clip", 0)).body, "first");
    assert.deepEqual(await install.listMedia(), [{ id: "clip", chunkCount: 1, byteCount: 5 }]);
  });

  test("a chunk after a gap is refused", async () => {
    await install.putChunk("clip", 0);
    assertError(await install.putChunk("clip", 2), 409, "missingMedia");
  });

  test("a snapshot with absent or incomplete media does not become current", async () => {
    const current = await saveCopy(install, { mediaIds: ["old"] });
    await install.putChunk("clip", 0);
    const media = [
      { id: "clip", chunkCount: 2 },
      { id: "photo", chunkCount: 1 },
    ];

    const response = await install.putBackup({ baseRevision: current.revision, media });
    assertError(response, 409, "missingMedia");
    assert.deepEqual(response.json().mediaIds, ["clip", "photo"]);
    assert.deepEqual((await install.getBackup()).json(), current);
    assert.deepEqual(await install.listMediaIds(), ["clip", "old"]);
  });

  test("media that a new snapshot omits is deleted", async () => {
    const { revision } = await saveCopy(install, { mediaIds: ["clip", "photo"] });
    await saveCopy(install, { baseRevision: revision, mediaIds: ["photo"] });
    assert.deepEqual(await install.listMediaIds(), ["photo"]);
    assertError(await install.getChunk("clip", 0), 404, "noChunk");
  });

  test("a new snapshot keeps another phone's upload in progress", async () => {
    const { revision } = await saveCopy(install, { mediaIds: ["photo"] });
    await install.putChunk("clip", 0);
    await saveCopy(install, { baseRevision: revision });
    assert.deepEqual(await install.listMediaIds(), ["clip"]);
  });

  test("referenced media cannot be deleted or extended", async () => {
    await saveCopy(install, { mediaIds: ["photo"] });
    assertError(await install.deleteMedia("photo"), 409, "mediaInUse");
    assertError(await install.putChunk("photo", 1), 409, "mediaInUse");
  });

  test("a snapshot and a concurrent delete of its media cannot both succeed", async () => {
    for (let attempt = 0; attempt < 20; attempt += 1) {
      const racingInstall = createInstall(suite.app);
      await racingInstall.putChunk("photo", 0);
      const responses = await Promise.all([
        racingInstall.putBackup({ media: [{ id: "photo", chunkCount: 1 }] }),
        racingInstall.deleteMedia("photo"),
      ]);
      assert.equal(responses.filter(({ statusCode }) => statusCode === 409).length, 1);
    }
  });

  test("concurrent uploads cannot exceed the byte quota", async () => {
    const responses = await Promise.all(
      ["a", "b", "c"].map((mediaId) => install.putChunk(mediaId, 0, FULL_CHUNK)),
    );
    assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [204, 204, 413]);
  });

  test("deleting media frees its quota", async () => {
    await install.putChunk("clip", 0, FULL_CHUNK);
    await install.putChunk("clip", 1, FULL_CHUNK);
    assertError(await install.putChunk("photo", 0), 413, "quotaExceeded");
    await install.deleteMedia("clip");
    assert.equal((await install.putChunk("photo", 0)).statusCode, 204);
  });

  test("the media count quota refuses only a new media", async () => {
    for (const mediaId of ["a", "b", "c"]) await install.putChunk(mediaId, 0);
    assertError(await install.putChunk("d", 0), 413, "quotaExceeded");
    assert.equal((await install.putChunk("c", 1)).statusCode, 204);
  });
});
