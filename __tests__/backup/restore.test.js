import { CHUNK_SIZE } from "../../backup/chunks";
import { formatRecoveryCode } from "../../backup/cloud/recoveryCode";
import {
  findStoredCopy,
  readRecoveryCode,
  restoreCopy,
  submitRecoveryCode,
  syncCopy,
} from "../../backup/engine";
import { copyDeclined } from "../../store/backup/backupSlice";
import { selectBackup, selectBackupStatus } from "../../store/backup/selectors";
import { addPhoto, dumpJourney, generateBytes, listFilePaths } from "../../test/backupHelpers";
import {
  countWriteRequests,
  enableAndSync,
  interruptAfter,
  restoreStoredCopy,
  setUpCloudTests,
  UNREACHABLE_ERROR,
} from "../../test/cloudHelpers";

const { createDevice, createLinkedDevice, getRealBackend } = setUpCloudTests();

let oldDevice;

beforeEach(async () => {
  oldDevice = await createDevice({ journey: { dayIndex: 40, title: "Spring 🌱" } });
  for (let index = 0; index < 12; index += 1) await addPhoto(oldDevice, `photo-${index}`);
  await enableAndSync(oldDevice);
});

function resolveConflict(device, preferredSide) {
  const copy = device.select(selectBackup).conflict;
  return device.dispatch(restoreCopy({ copy, preferredSide }));
}

test("a restore gives an equal journey and switches the copy on", async () => {
  const device = await createLinkedDevice(oldDevice);
  await restoreStoredCopy(device);
  await device.dispatch(syncCopy());
  expect(await dumpJourney(device)).toEqual(await dumpJourney(oldDevice));
  expect(device.select(selectBackupStatus)).toBe("saved");
  expect(device.services.backend.putChunk).not.toHaveBeenCalled();
});

describe("a new Day 1 after a check that timed out", () => {
  let device;

  beforeEach(async () => {
    device = await createLinkedDevice(oldDevice, { journey: { dayIndex: 1 } });
    device.services.backend.getBackup.mockRejectedValueOnce(UNREACHABLE_ERROR);
    await expect(device.dispatch(findStoredCopy())).rejects.toBe(UNREACHABLE_ERROR);
  });

  test("is offered the copy once the network returns", async () => {
    await device.dispatch(syncCopy());
    const expectedCopy = { title: "Spring 🌱", dayIndex: 40, savedOn: "2027-01-12" };
    expect(device.select(selectBackup).conflict).toMatchObject(expectedCopy);
  });

  test("sends no PUT or DELETE when the copy is switched on", async () => {
    await enableAndSync(device);
    await device.dispatch(syncCopy());
    expect(countWriteRequests(device)).toBe(0);
  });

  test.each([
    ["snapshot", 40],
    ["device", 1],
  ])("saves the chosen %s side, with every photo", async (preferredSide, dayIndex) => {
    await enableAndSync(device);
    await resolveConflict(device, preferredSide);
    await device.dispatch(syncCopy());

    const thirdDevice = await createLinkedDevice(device);
    await restoreStoredCopy(thirdDevice);
    expect(thirdDevice.getTrace().dayIndex).toBe(dayIndex);
    expect(listFilePaths(thirdDevice)).toHaveLength(12);
  });

  test("is asked again if the copy changed after it was shown", async () => {
    await device.dispatch(syncCopy());
    await oldDevice.tickMissions();
    await oldDevice.resumeAt("2027-01-13T09:00");
    await oldDevice.dispatch(syncCopy());
    await expect(resolveConflict(device, "device")).rejects.toMatchObject({ code: "conflict" });
    expect(device.select(selectBackup).conflict.dayIndex).toBe(41);
  });
});

describe("a restore by recovery code that stops after photo 5 of 12", () => {
  let device;
  let ownCopyReader;
  let dumpBefore;

  beforeEach(async () => {
    device = await createDevice({ journey: { dayIndex: 3 } });
    await enableAndSync(device);
    ownCopyReader = await createLinkedDevice(device);
    dumpBefore = await dumpJourney(device);

    await device.dispatch(submitRecoveryCode(await oldDevice.dispatch(readRecoveryCode())));
    const reconnect = interruptAfter(device.services.backend.getChunk, 5);
    await expect(resolveConflict(device, "snapshot")).rejects.toBe(UNREACHABLE_ERROR);
    reconnect();
    device = await device.restartApp();
    await device.dispatch(syncCopy());
  });

  test("leaves Day 3 intact", async () => {
    expect({ ...(await dumpJourney(device)), files: [] }).toEqual(dumpBefore);
  });

  test("uploads nothing meanwhile", async () => {
    const requestCount = countWriteRequests(device);
    await device.tickMissions();
    await device.dispatch(syncCopy());
    expect(countWriteRequests(device)).toBe(requestCount);
  });

  test("resumes to Day 40 and exactly 12 photos", async () => {
    await resolveConflict(device, "snapshot");
    expect(device.services.backend.getChunk).toHaveBeenCalledTimes(7);
    expect(await dumpJourney(device)).toEqual(await dumpJourney(oldDevice));
  });

  test("once resumed, deletes the copy under the previous secret and keeps that secret", async () => {
    await resolveConflict(device, "snapshot");
    await device.dispatch(syncCopy());
    expect(await ownCopyReader.dispatch(findStoredCopy())).toBeNull();
    expect(await device.services.secretStore.listSecrets()).toHaveLength(2);
  });

  test("leaves no file if it is declined", async () => {
    device.dispatch(copyDeclined(device.select(selectBackup).conflict.keyId));
    await device.dispatch(syncCopy());
    expect(await dumpJourney(device)).toEqual(dumpBefore);
  });
});

test("a valid code without a copy is reported and not stored", async () => {
  const device = await createDevice({ journey: null });
  const submission = device.dispatch(submitRecoveryCode(formatRecoveryCode(new Uint8Array(16))));
  await expect(submission).rejects.toMatchObject({ code: "noCopy" });
  expect(await device.services.secretStore.listSecrets()).toEqual([]);
});

describe("a restore is refused if the server returns", () => {
  const getChunk = (request) => getRealBackend().getChunk(request);
  const getFirstMediaId = () => oldDevice.services.backend.putChunk.mock.calls[0][0].mediaId;

  test.each([
    ["another chunk of the file", (request) => getChunk({ ...request, chunkIndex: 0 })],
    ["another file's chunk", (request) => getChunk({ ...request, mediaId: getFirstMediaId() })],
    ["a truncated chunk", async (request) => (await getChunk(request)).slice(0, -1)],
  ])("%s", async (name, getAlteredChunk) => {
    await addPhoto(oldDevice, "clip", generateBytes("clip", 2 * CHUNK_SIZE));
    await oldDevice.dispatch(syncCopy());
    const device = await createLinkedDevice(oldDevice);
    device.services.backend.getChunk.mockImplementation(getAlteredChunk);

    await expect(restoreStoredCopy(device)).rejects.toMatchObject({ code: "corrupt" });
    expect(device.getTrace()).toBeNull();
  });
});
