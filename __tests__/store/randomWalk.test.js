import * as fc from "fast-check";
import RandomWalk from "../../test/randomWalk";
import { startTestBackend } from "../../test/testBackend";

// `npm run test:faults` sets ACTION_COUNT to 10,000.
const actionCount = globalThis.ACTION_COUNT ?? 500;
const CHECK_INTERVAL = 25;

const ACTION_WEIGHTS = {
  tapMission: 50,
  tapConcurrently: 30,
  confirmHealthSample: 15,
  tickExternally: 20,
  savePhoto: 5,
  runWithWriteError: 15,
  advanceDay: 25,
  changeZone: 5,
  setWrongClock: 3,
  buyPlan: 8,
  expirePlan: 2,
  restartApp: 10,
  beginChallenge: 1,
  backUpAndRestore: 2,
  exportAndImport: 1,
};

const actionArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  choice: fc.nat(1_000_000),
});

async function expectAcknowledgedDataStored({ acknowledgedPhotoCount, acknowledgedTicks, app }) {
  const { database, mediaFiles } = app.services;
  const readRows = (sql) => database.read((connection) => connection.getAllAsync(sql));
  const ticks = await readRows("SELECT date || ' ' || missionId AS key FROM ticks ORDER BY key");
  const expectedKeys = [...acknowledgedTicks]
    .filter(([, isTicked]) => isTicked)
    .map(([key]) => key);
  expect(ticks.map(({ key }) => key)).toEqual(expectedKeys.sort());

  const photos = await readRows("SELECT path FROM media");
  expect(photos.map(({ path }) => mediaFiles.bytesByPath.has(path))).toEqual(
    Array(acknowledgedPhotoCount).fill(true),
  );
}

let server;
beforeAll(async () => {
  server = await startTestBackend();
});
afterAll(() => server.stop());

test(`after ${actionCount} random actions, exactly the acknowledged ticks and photos are stored`, async () => {
  const actions = fc.sample(actionArbitrary, { numRuns: actionCount, unbiased: true });
  expect(new Set(actions.map(({ name }) => name)).size).toBe(Object.keys(ACTION_WEIGHTS).length);
  const walk = new RandomWalk();
  await walk.startWalk(server.backend);

  for (const [index, { name, choice }] of actions.entries()) {
    await walk[name](choice);
    if ((index + 1) % CHECK_INTERVAL === 0) await expectAcknowledgedDataStored(walk);
  }

  expect(walk.acknowledgedTicks.size).toBeGreaterThan(actionCount / 10);
  expect(walk.acknowledgedPhotoCount).toBeGreaterThan(0);
});
