import fs from "node:fs";
import { CHUNK_SIZE } from "../../backup/chunks";
import { selectBackupStatus } from "../../store/backup/selectors";
import { PERSISTED_STATE_KEY } from "../../store/persistence";
import { dumpJourney, generateBytes, importBytes } from "../../test/backupHelpers";
import { restoreStoredCopy, setUpCloudTests } from "../../test/cloudHelpers";
import { createSqlConnection } from "../../test/sqlConnection";
import { createKeyValueStorage, createTestRuntime } from "../../test/testRuntime";

const { createDevice, getRealBackend } = setUpCloudTests();

const readFixture = (name) => fs.readFileSync(`test/fixtures/formats/1/${name}`);

async function openDatabaseFixture(services) {
  const connection = await createSqlConnection(readFixture("database.sqlite"));
  const openConnection = async () => connection;
  return createTestRuntime({
    journey: null,
    services: { connection, openConnection, ...services },
  });
}

async function expectFixtureJourney(app) {
  const expectedDump = await dumpJourney(await openDatabaseFixture());
  const photoBytes = app.services.mediaFiles.bytesByPath.get("media/photo.jpg");
  expect({ ...(await dumpJourney(app)), files: [] }).toEqual(expectedDump);
  expect(photoBytes).toEqual(generateBytes("photo", 1000));
}

test("a version 1 database opens", async () => {
  const app = await openDatabaseFixture();
  const dump = await dumpJourney(app);
  expect(app.getTrace()).toMatchObject({ dayIndex: 9, graceUsed: 1, endDate: "2027-03-19" });
  expect(dump.ticks).toHaveLength(2 * (75 + 7));
  expect(dump).toMatchObject({
    trialStartDate: "2026-10-21",
    challenges: [{ endedOn: "2027-01-04" }, { endedOn: null, title: "Winter walk 🥾" }],
    amounts: [{ value: 250, unit: "ml" }],
    notes: [{ date: "2027-01-11", text: "Cold, and worth it." }],
    guideAnswers: [{ editedText: "Work out and drink water" }],
    media: [{ path: "media/photo.jpg" }],
    postcards: [{ template: "forgiven", dayIndex: 3 }],
  });
});

test("version 1 persisted state opens with every stored value", async () => {
  const text = readFixture("persisted-state.txt").toString();
  const keyValueStorage = createKeyValueStorage();
  await keyValueStorage.setItem(PERSISTED_STATE_KEY, text);

  const app = await openDatabaseFixture({ keyValueStorage });

  const { _persist, ...serializedSlices } = JSON.parse(text);
  for (const [name, json] of Object.entries(serializedSlices)) {
    expect(app.store.getState()[name]).toMatchObject(JSON.parse(json));
  }
  expect(app.select(selectBackupStatus)).toBe("saved");
});

test.each(["export.zip", "export-zip64.zip"])("a version 1 %s imports", async (name) => {
  const app = await createTestRuntime({ journey: null });
  await importBytes(app, readFixture(name));
  await expectFixtureJourney(app);
});

test("a version 1 cloud copy restores", async () => {
  const { backup, chunks, recoveryCode, token } = JSON.parse(readFixture("cloud-copy.json"));
  for (const { base64, ...chunk } of chunks) {
    await getRealBackend().putChunk({ token, ...chunk, bytes: Buffer.from(base64, "base64") });
  }
  await getRealBackend().putBackup({ token, ...backup });

  const device = await createDevice({ journey: null, secrets: [recoveryCode] });
  await restoreStoredCopy(device);

  await expectFixtureJourney(device);
});

test("the chunk size is that of version 1 cloud copies", () => {
  expect(CHUNK_SIZE).toBe(262_144);
});
