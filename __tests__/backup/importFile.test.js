import * as fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";
import { getBackupErrorMessage } from "../../constants/backupMessages";
import {
  addPhoto,
  dumpJourney,
  exportBytes,
  generateBytes,
  importBytes,
} from "../../test/backupHelpers";
import { zipSnapshot } from "../../test/createExportFile.mjs";
import { createTestRuntime } from "../../test/testRuntime";

const DIRECTORY_SIGNATURE = "PK\x01\x02";

let source;
let validBytes;

beforeAll(async () => {
  source = await createTestRuntime();
  await addPhoto(source, "first");
  await addPhoto(source, "second");
  validBytes = await exportBytes(source);
});

function editSnapshot(edit) {
  const { "journey.json": jsonBytes, ...bytesByPath } = unzipSync(validBytes);
  const snapshot = JSON.parse(Buffer.from(jsonBytes));
  edit(snapshot, snapshot.challenges[0]);
  return zipSnapshot(snapshot, bytesByPath);
}

async function expectRefusal(bytes, expectedCode) {
  const app = await createTestRuntime({ journey: { dayIndex: 3 } });
  const dumpBefore = await dumpJourney(app);
  await expect(importBytes(app, bytes)).rejects.toMatchObject({ code: expectedCode });
  expect(await dumpJourney(app)).toEqual(dumpBefore);
}

async function expectEqualImport(bytes, expectedApp = source) {
  const app = await createTestRuntime({ journey: null });
  await importBytes(app, bytes);
  expect(await dumpJourney(app)).toEqual(await dumpJourney(expectedApp));
}

describe("a refused file changes nothing", () => {
  test.each([
    ["an empty file", new Uint8Array()],
    ["{}", strToU8("{}")],
    ["a recipe", strToU8('{ "name": "Soda bread", "ingredients": ["flour", "buttermilk"] }')],
    ["another app's archive", zipSync({ "recipes.txt": strToU8("Soda bread") })],
    ["another app's journey.json", zipSnapshot({ entries: [] })],
  ])("%s is foreign", (name, bytes) => expectRefusal(bytes, "foreignFile"));

  test("half of an export is truncated", () =>
    expectRefusal(validBytes.slice(0, validBytes.length / 2), "truncatedFile"));

  test("an export without its last byte is truncated", () =>
    expectRefusal(validBytes.slice(0, -1), "truncatedFile"));

  test("a higher version is newer, whatever its shape", () =>
    expectRefusal(zipSnapshot({ format: "cairnlight-journey", version: 2 }), "newerVersion"));

  test("a journey.json that declares 1 GB is oversized", () => {
    const bytes = Buffer.from(validBytes);
    bytes.writeUInt32LE(1e9, bytes.indexOf(DIRECTORY_SIGNATURE) + 24);
    return expectRefusal(bytes, "oversizedFile");
  });

  test("1 TB of media is oversized", () =>
    expectRefusal(
      editSnapshot(({ files }) => (files[0].size = 1e12)),
      "oversizedFile",
    ));

  test("an archive without one of its photos has a missing entry", () => {
    const entries = unzipSync(validBytes, { filter: ({ name }) => name !== "media/second.jpg" });
    return expectRefusal(zipSync(entries), "missingEntry");
  });

  test("a changed byte in the last photo is corrupt", () => {
    const bytes = Buffer.from(validBytes);
    bytes[bytes.indexOf(generateBytes("second", 16))] ^= 1;
    return expectRefusal(bytes, "corrupt");
  });

  test.each([
    ["no challenge", (snapshot) => (snapshot.challenges = [])],
    ["a repeated challenge", (snapshot, challenge) => snapshot.challenges.push(challenge)],
    ["a file that no row references", (snapshot, { media }) => media.pop()],
    ["a path outside media/", (snapshot, { media }) => (media[0].thumbnailPath = "../app.db")],
    ["30 February", (snapshot, challenge) => (challenge.startDate = "2027-02-30")],
    ["a start in year 1", (snapshot, challenge) => (challenge.startDate = "0001-01-01")],
    ["an unknown policy", (snapshot, challenge) => (challenge.policy = "strict")],
    ["a title over the limit", (snapshot, challenge) => (challenge.title = "x".repeat(81))],
    ["a tick of an unknown mission", (snapshot, { ticks }) => (ticks[0].missionId = "unknown")],
    ["a repeated tick", (snapshot, { ticks }) => ticks.push(ticks[0])],
  ])("%s is corrupt", (name, edit) => expectRefusal(editSnapshot(edit), "corrupt"));

  test("a rolled-back transaction also removes the imported files", async () => {
    const app = await createTestRuntime({ journey: { dayIndex: 3 } });
    const dumpBefore = await dumpJourney(app);
    app.services.connection.writeError = new Error("SQLITE_FULL");
    await expect(importBytes(app, validBytes)).rejects.toMatchObject({ code: "storage" });
    expect(await dumpJourney(app)).toEqual(dumpBefore);
  });
});

test("each cause of refusal has its own message", () => {
  const codes = ["foreignFile", "truncatedFile", "newerVersion", "oversizedFile", "missingEntry"];
  const messages = [...codes, "corrupt", "storage"].map((code) => getBackupErrorMessage({ code }));
  expect(new Set(messages).size).toBe(messages.length);
});

test("any changed byte is either refused with a cause or has no effect", async () => {
  const expectedDump = await dumpJourney(source);
  const indexArbitrary = fc.noBias(fc.nat(validBytes.length - 1));
  const property = fc.asyncProperty(indexArbitrary, async (index) => {
    const app = await createTestRuntime({ journey: null });
    const emptyDump = await dumpJourney(app);
    const bytes = validBytes.slice();
    bytes[index] ^= 0x55;

    const errorName = await importBytes(app, bytes).then(
      () => null,
      ({ name }) => name,
    );

    expect([null, "BackupError"]).toContain(errorName);
    expect(await dumpJourney(app)).toEqual(errorName ? emptyDump : expectedDump);
  });
  await fc.assert(property, { numRuns: 100 });
});

test.each([
  ["macOS", "/"],
  ["Windows", "\\"],
])("an export that was extracted and zipped again on %s imports", (name, separator) => {
  const entries = Object.entries(unzipSync(validBytes)).map(([path, bytes]) => [
    `My journey/${path}`.replaceAll("/", separator),
    bytes,
  ]);
  entries.push(["__MACOSX/My journey/._journey.json", strToU8("metadata")]);
  return expectEqualImport(zipSync(Object.fromEntries(entries.reverse())));
});

test("a journey.json saved with a byte order mark and CRLF imports", () => {
  const entries = unzipSync(validBytes);
  const text = Buffer.from(entries["journey.json"]).toString().replaceAll("\n", "\r\n");
  return expectEqualImport(zipSync({ ...entries, "journey.json": strToU8(`\uFEFF${text}`) }));
});

test("a clip that contains ZIP signatures is imported whole", async () => {
  const app = await createTestRuntime();
  await addPhoto(app, "nested", validBytes);
  await expectEqualImport(await exportBytes(app), app);
});

test("a media row whose file is absent does not block an export", async () => {
  const app = await createTestRuntime();
  await addPhoto(app, "absent");
  await app.services.mediaFiles.deleteFile("media/absent.jpg");
  await expectEqualImport(await exportBytes(app), app);
});
