import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import * as fc from "fast-check";
import { POSTGRES_SKIP_REASON } from "../../test/scratchSchema.cjs";
import { deleteExpiredData } from "../src/cleanup.js";
import {
  buildTestApp,
  createInstall,
  createToken,
  openPostgresStore,
  saveCopy,
  setUpSuite,
} from "./support/testApp.js";

const DAY_MS = 86_400_000;
const FEEDBACK_SCRIPT = fileURLToPath(new URL("../src/commands/printFeedback.js", import.meta.url));

const mediaIdArbitrary = fc.constantFrom("a", "B", "_");
const operationArbitrary = fc.record({
  type: fc.constantFrom(
    "putChunk",
    "putChunk",
    "putBackup",
    "putBackup",
    "deleteMedia",
    "deleteBackup",
  ),
  mediaId: mediaIdArbitrary,
  chunkIndex: fc.nat(1),
  isStale: fc.boolean(),
  media: fc.array(fc.record({ id: mediaIdArbitrary, chunkCount: fc.integer({ min: 1, max: 2 }) }), {
    maxLength: 2,
  }),
});

/** Applies one operation and resolves to its status and the install's observable state. */
async function applyOperation(install, { type, mediaId, chunkIndex, isStale, media }) {
  const revision = isStale ? randomUUID() : (await install.getBackup()).json().revision;
  const parametersByType = {
    putChunk: [mediaId, chunkIndex],
    putBackup: [{ baseRevision: revision, media }],
    deleteMedia: [mediaId],
    deleteBackup: [revision],
  };
  const { statusCode } = await install[type](...parametersByType[type]);
  const referencedMedia = (await install.getSnapshot()).json().media;
  return { statusCode, referencedMedia, storedMedia: await install.listMedia() };
}

describe("PostgreSQL store", { skip: POSTGRES_SKIP_REASON }, () => {
  const suite = setUpSuite(openPostgresStore);

  test("any sequence of writes gives the same results as the in-memory store", async () => {
    const memoryApp = buildTestApp();
    const property = fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 15, maxLength: 25 }),
      async (operations) => {
        const postgresInstall = createInstall(suite.app);
        const memoryInstall = createInstall(memoryApp);
        for (const operation of operations) {
          assert.deepEqual(
            await applyOperation(postgresInstall, operation),
            await applyOperation(memoryInstall, operation),
          );
        }
      },
    );
    await fc.assert(property, { numRuns: 20, seed: 75 });
  });

  test("the database does not hold the token", async () => {
    const token = createToken();
    const { revision } = await saveCopy(createInstall(suite.app, token), { mediaIds: ["photo"] });
    const dump = await suite.schema.dumpDatabase();
    assert.ok(dump.includes(revision));
    assert.ok(!dump.includes(token) && !dump.includes(Buffer.from(token).toString("hex")));
  });

  const listChunkRows = (content) =>
    suite.schema.queryRows("SELECT FROM chunks WHERE bytes = $1", [Buffer.from(content)]);

  test("a small media's chunks are deleted with it", async () => {
    const install = createInstall(suite.app);
    await install.putChunk("photo", 0, "small");
    await install.deleteMedia("photo");
    assert.equal((await listChunkRows("small")).length, 0);
  });

  test("cleanup deletes a large media's chunks, and keeps a new upload under its id", async () => {
    const install = createInstall(suite.app);
    for (let index = 0; index < 40; index += 1) await install.putChunk("large", index, "old bytes");
    await suite.schema.queryRows("UPDATE media SET byte_count = 1e9 WHERE media_id = 'large'");
    await install.deleteMedia("large");
    await install.putChunk("large", 0, "new bytes");
    assert.equal((await listChunkRows("old bytes")).length, 40);

    await deleteExpiredData(suite.store, Date.now());
    assert.equal((await listChunkRows("old bytes")).length, 0);
    assert.deepEqual(await suite.schema.queryRows("SELECT FROM deleted_media"), []);
    assert.equal((await install.getChunk("large", 0)).body, "new bytes");
  });

  test("cleanup deletes abandoned uploads and keeps referenced media", async () => {
    const install = createInstall(suite.app);
    await saveCopy(install, { mediaIds: ["photo"] });
    await install.putChunk("clip", 0);
    await deleteExpiredData(suite.store, Date.now() + 6 * DAY_MS);
    assert.deepEqual(await install.listMediaIds(), ["clip", "photo"]);
    await deleteExpiredData(suite.store, Date.now() + 8 * DAY_MS);
    assert.deepEqual(await install.listMediaIds(), ["photo"]);
  });

  test("cleanup keeps the old media of an upload that is still progressing", async () => {
    const install = createInstall(suite.app);
    await install.putChunk("old", 0);
    await suite.schema.queryRows("UPDATE media SET uploaded_at = now() - interval '30 days'");
    await install.putChunk("recent", 0);
    await deleteExpiredData(suite.store, Date.now());
    assert.deepEqual(await install.listMediaIds(), ["old", "recent"]);
  });

  test("cleanup deletes a location a day after its forecast expires", async () => {
    await suite.app.inject("/weather?lat=1&lon=2");
    await deleteExpiredData(suite.store, Date.now());
    assert.notEqual(await suite.store.getForecast("1,2"), null);
    await deleteExpiredData(suite.store, Date.now() + 2 * DAY_MS);
    assert.equal(await suite.store.getForecast("1,2"), null);
  });

  async function printLatestFeedback(text, cliArguments = []) {
    await suite.app.inject({ method: "POST", url: "/feedback", body: { text } });
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [FEEDBACK_SCRIPT, "--limit", "1", ...cliArguments],
      { env: { ...process.env, DATABASE_URL: suite.schema.databaseUrl } },
    );
    return stdout;
  }

  test("the feedback command escapes terminal control sequences", async () => {
    const output = await printLatestFeedback("Hello\n\u001b[2Jthere");
    assert.deepEqual(output.split("\n").slice(1), ["    Hello", "    \\u001b[2Jthere", ""]);
  });

  test("the feedback command prints the exact text with --json", async () => {
    const text = "Hello\r\n\u009b\u202e 🥾";
    const [message] = JSON.parse(await printLatestFeedback(text, ["--json"]));
    assert.equal(message.text, text);
  });
});
