import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { beforeEach, test } from "node:test";
import { MAX_SNAPSHOT_BYTES } from "../../rules/limits.js";
import {
  assertError,
  BACKUP,
  createInstall,
  createToken,
  describeEachStore,
  saveCopy,
  setUpSuite,
} from "./support/testApp.js";

const INVALID_FIELDS = [
  { title: "plain text" },
  { title: "AA\0A" },
  { snapshot: "" },
  { snapshot: "\ud800AAA" },
  { dayCount: -1 },
  { dayCount: "Infinity" },
  { dayCount: 2 ** 31 },
  { date: "2027-02-30" },
  { media: null },
  { media: [{ id: "../photo", chunkCount: 1 }] },
  { baseRevision: "urn:uuid:00000000-0000-4000-8000-000000000000" },
  { unknownProperty: 1 },
];

describeEachStore("cloud copy", (openStore) => {
  const suite = setUpSuite(openStore);
  let install;
  beforeEach(() => {
    install = createInstall(suite.app);
  });

  test("a new token has no copy", async () => {
    assertError(await install.getBackup(), 404, "noCopy");
    assertError(await install.getSnapshot(), 404, "noCopy");
  });

  test("GET /backup returns the metadata of the last write", async () => {
    const metadata = await saveCopy(install);
    assert.deepEqual((await install.getBackup()).json(), metadata);
  });

  test("GET /backup/snapshot returns what was written", async () => {
    const metadata = await saveCopy(install, { mediaIds: ["photo"] });
    const expected = { ...metadata, ...BACKUP, media: [{ id: "photo", chunkCount: 1 }] };
    assert.deepEqual((await install.getSnapshot()).json(), expected);
  });

  test("a token cannot read another token's copy or media", async () => {
    await saveCopy(createInstall(suite.app), { mediaIds: ["photo"] });
    assertError(await install.getBackup(), 404, "noCopy");
    assertError(await install.getChunk("photo", 0), 404, "noChunk");
    assert.deepEqual(await install.listMedia(), []);
  });

  test("a token is the same in upper case", async () => {
    const token = createToken();
    const metadata = await saveCopy(createInstall(suite.app, token));
    const response = await createInstall(suite.app, token.toUpperCase()).getBackup();
    assert.deepEqual(response.json(), metadata);
  });

  test("a write on a stale revision conflicts and changes nothing", async () => {
    const { revision: baseRevision } = await saveCopy(install);
    const current = await saveCopy(install, { baseRevision, dayCount: 41, mediaIds: ["photo"] });

    const response = await install.putBackup({ baseRevision, dayCount: 1 });
    assertError(response, 409, "conflict");
    assert.deepEqual(response.json().current, current);
    assert.deepEqual((await install.getBackup()).json(), current);
    assert.deepEqual(await install.listMediaIds(), ["photo"]);
  });

  test("a write that names no revision cannot replace a copy", async () => {
    await saveCopy(install);
    assertError(await install.putBackup({ dayCount: 1 }), 409, "conflict");
  });

  test("exactly one of several concurrent writes on a revision succeeds", async () => {
    const { revision: baseRevision } = await saveCopy(install);
    const responses = await Promise.all(
      [1, 2, 3, 4, 5].map((dayCount) => install.putBackup({ baseRevision, dayCount })),
    );
    assert.deepEqual(
      responses.map(({ statusCode }) => statusCode).sort(),
      [200, 409, 409, 409, 409],
    );
  });

  test("the retry of an applied write returns the same revision", async () => {
    const { revision: baseRevision } = await saveCopy(install);
    const write = { baseRevision, writeId: randomUUID(), dayCount: 41 };
    assert.deepEqual(await saveCopy(install, write), await saveCopy(install, write));
  });

  test("a changed retry conflicts, and its writeId identifies the applied write", async () => {
    const writeId = randomUUID();
    await saveCopy(install, { writeId });
    const response = await install.putBackup({ writeId, snapshot: "bmV3ZXI=" });
    assertError(response, 409, "conflict");
    assert.equal(response.json().current.writeId, writeId);
  });

  test("a write on a deleted copy conflicts with no current copy", async () => {
    const { revision } = await saveCopy(install);
    await install.deleteBackup(revision);
    const response = await install.putBackup({ baseRevision: revision });
    assertError(response, 409, "conflict");
    assert.equal(response.json().current, null);
  });

  test("a revision does not repeat after the same copy is created again", async () => {
    const { revision } = await saveCopy(install);
    await install.deleteBackup(revision);
    assert.notEqual((await saveCopy(install)).revision, revision);
  });

  test("DELETE removes the copy, its media and unfinished uploads", async () => {
    const { revision } = await saveCopy(install, { mediaIds: ["photo"] });
    await install.putChunk("clip", 0);
    assert.equal((await install.deleteBackup(revision)).statusCode, 204);
    assertError(await install.getBackup(), 404, "noCopy");
    assertError(await install.getChunk("photo", 0), 404, "noChunk");
    assert.deepEqual(await install.listMedia(), []);
  });

  test("DELETE without the current revision conflicts", async () => {
    const current = await saveCopy(install);
    for (const revision of [randomUUID(), undefined]) {
      const response = await install.deleteBackup(revision);
      assertError(response, 409, "conflict");
      assert.deepEqual(response.json().current, current);
    }
  });

  test("DELETE can be retried", async () => {
    const { revision } = await saveCopy(install);
    await install.deleteBackup(revision);
    assert.equal((await install.deleteBackup(revision)).statusCode, 204);
  });

  test("DELETE before the first snapshot removes the uploads", async () => {
    await install.putChunk("photo", 0);
    await install.deleteBackup();
    assert.deepEqual(await install.listMedia(), []);
  });

  test("a snapshot of the maximum size is read back", async () => {
    const snapshot = randomBytes(MAX_SNAPSHOT_BYTES).toString("base64");
    await saveCopy(install, { snapshot });
    assert.ok((await install.getSnapshot()).json().snapshot === snapshot);
  });

  test("a snapshot one byte over the limit gets 413", async () => {
    const snapshot = Buffer.alloc(MAX_SNAPSHOT_BYTES + 1).toString("base64");
    assertError(await install.putBackup({ snapshot }), 413, "tooLarge");
  });

  for (const fields of INVALID_FIELDS) {
    test(`${JSON.stringify(fields)} gets 400`, async () => {
      assertError(await install.putBackup(fields), 400, "invalidRequest");
    });
  }
});
