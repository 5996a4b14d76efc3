import { CHUNK_SIZE } from "../../backup/chunks";
import { enableBackup, findStoredCopy, submitRecoveryCode, syncCopy } from "../../backup/engine";
import BackendError from "../../services/BackendError";
import { deleteRow } from "../../storage/rows";
import { backupDisabled, copyDetached, deletionConfirmed } from "../../store/backup/backupSlice";
import { selectBackupStatus, selectBackupStatusLabel } from "../../store/backup/selectors";
import { commitWrite } from "../../store/commitWrite";
import { addPhoto, dumpJourney, generateBytes } from "../../test/backupHelpers";
import { createMemorySecretStore } from "../../test/backupServices";
import {
  enableAndSync,
  interruptAfter,
  restoreStoredCopy,
  setUpCloudTests,
  UNREACHABLE_ERROR,
} from "../../test/cloudHelpers";
import { createTestRuntime } from "../../test/testRuntime";

const { createDevice, createLinkedDevice, getRealBackend } = setUpCloudTests();

let device;
let backend;

beforeEach(async () => {
  device = await createDevice();
  backend = device.services.backend;
});

const getToken = () => backend.getBackup.mock.calls[0][0].token;
const listServerMedia = () => getRealBackend().listMedia({ token: getToken() });
const deletePhoto = (id) =>
  device.dispatch(commitWrite({ write: (connection) => deleteRow(connection, "media", id) }));

async function writeFromOtherDevice() {
  const otherDevice = await createLinkedDevice(device);
  await restoreStoredCopy(otherDevice);
  await otherDevice.dispatch(syncCopy());
  return otherDevice;
}

test("the status is pending from a change until its upload", async () => {
  await enableAndSync(device);
  await device.tickMissions({ count: 1 });
  expect(device.select(selectBackupStatusLabel)).toBe("Save pending");
  await device.dispatch(syncCopy());
  expect(device.select(selectBackupStatusLabel)).toBe("Last saved today at 09:00");
});

test("an unchanged journey is not uploaded again after a restart", async () => {
  await enableAndSync(device);
  await (await device.restartApp()).dispatch(syncCopy());
  expect(backend.putBackup).toHaveBeenCalledTimes(1);
});

test("a tick during an upload leaves the copy pending", async () => {
  backend.putBackup.mockImplementationOnce(async (request) => {
    await device.tickMissions({ count: 1 });
    return getRealBackend().putBackup(request);
  });
  await enableAndSync(device);
  expect(device.select(selectBackupStatus)).toBe("pending");
});

test("only new media is uploaded", async () => {
  await addPhoto(device, "first");
  await enableAndSync(device);
  await addPhoto(device, "second");
  await device.dispatch(syncCopy());
  expect(backend.putChunk).toHaveBeenCalledTimes(2);
});

test("an interrupted upload resumes at the next chunk", async () => {
  await addPhoto(device, "clip", generateBytes("clip", 3 * CHUNK_SIZE + 1));
  const reconnect = interruptAfter(backend.putChunk, 2);
  await expect(enableAndSync(device)).rejects.toBe(UNREACHABLE_ERROR);

  reconnect();
  await (await device.restartApp()).dispatch(syncCopy());

  expect(backend.putChunk.mock.calls.map(([{ chunkIndex }]) => chunkIndex)).toEqual([2, 3]);
  expect(await dumpJourney(await writeFromOtherDevice())).toEqual(await dumpJourney(device));
});

test("a write whose response was dropped is not a conflict", async () => {
  backend.putBackup.mockImplementationOnce(async (request) => {
    await getRealBackend().putBackup(request);
    throw UNREACHABLE_ERROR;
  });
  await expect(enableAndSync(device)).rejects.toBe(UNREACHABLE_ERROR);
  const restartedDevice = await device.restartApp();
  await restartedDevice.dispatch(syncCopy());
  expect(restartedDevice.select(selectBackupStatus)).toBe("saved");
});

test("deleted media leaves the server", async () => {
  await addPhoto(device, "photo");
  await enableAndSync(device);
  await deletePhoto("photo");
  await device.dispatch(syncCopy());
  expect(await listServerMedia()).toEqual([]);
});

test("media deleted before any snapshot referenced it leaves the server", async () => {
  await addPhoto(device, "photo");
  backend.putBackup.mockRejectedValueOnce(UNREACHABLE_ERROR);
  await expect(enableAndSync(device)).rejects.toBe(UNREACHABLE_ERROR);
  await deletePhoto("photo");
  await device.dispatch(syncCopy());
  expect(await listServerMedia()).toEqual([]);
});

test("a full quota still saves the days and frees deleted media", async () => {
  await addPhoto(device, "old");
  await enableAndSync(device);
  await deletePhoto("old");
  await addPhoto(device, "new");
  await device.tickMissions();
  backend.putChunk.mockRejectedValue(new BackendError("quotaExceeded", "Simulated quota"));

  await expect(device.dispatch(syncCopy())).rejects.toMatchObject({ code: "quotaExceeded" });

  expect(await listServerMedia()).toEqual([]);
  expect((await writeFromOtherDevice()).getTrace()).toEqual(device.getTrace());
});

test("saving continues once a secret that left the keychain is entered again", async () => {
  await device.dispatch(enableBackup());
  const [recoveryCode] = await device.services.secretStore.listSecrets();
  device.services.secretStore = createMemorySecretStore();
  await expect(device.dispatch(syncCopy())).rejects.toMatchObject({ code: "secretMissing" });
  await device.dispatch(submitRecoveryCode(recoveryCode));
  await device.dispatch(syncCopy());
  expect(device.select(selectBackupStatus)).toBe("saved");
});

test("a copy that has gone from the server is uploaded again, with its media", async () => {
  await addPhoto(device, "photo");
  await enableAndSync(device);
  const { revision } = await device.dispatch(findStoredCopy());
  await getRealBackend().deleteBackup({ token: getToken(), revision });
  await device.dispatch(syncCopy());
  expect(await dumpJourney(await writeFromOtherDevice())).toEqual(await dumpJourney(device));
});

test("another device's write is a conflict and is not overwritten", async () => {
  await enableAndSync(device);
  await writeFromOtherDevice();
  await device.tickMissions();
  await device.dispatch(syncCopy());
  expect(device.select(selectBackupStatus)).toBe("conflict");
  expect(backend.putBackup).toHaveBeenCalledTimes(1);
});

test("persisted state over an older database is a conflict", async () => {
  await device.tickMissions();
  await enableAndSync(device);
  await device.store.persistor.flush();
  const { keyValueStorage, secretStore } = device.services;
  const clone = await createTestRuntime({ services: { backend, keyValueStorage, secretStore } });
  await clone.dispatch(syncCopy());
  expect(clone.select(selectBackupStatus)).toBe("conflict");
});

describe("switching off", () => {
  beforeEach(async () => {
    await addPhoto(device, "photo");
    await enableAndSync(device);
  });

  async function disableAndSync() {
    device.dispatch(backupDisabled());
    await device.dispatch(syncCopy());
  }

  test("deletes the copy and its media", async () => {
    await disableAndSync();
    expect(device.select(selectBackupStatus)).toBe("off");
    expect(await device.dispatch(findStoredCopy())).toBeNull();
    expect(await listServerMedia()).toEqual([]);
  });

  test("while offline deletes the copy after a restart", async () => {
    backend.deleteBackup.mockRejectedValueOnce(UNREACHABLE_ERROR);
    await expect(disableAndSync()).rejects.toBe(UNREACHABLE_ERROR);
    await (await device.restartApp()).dispatch(syncCopy());
    expect(await device.dispatch(findStoredCopy())).toBeNull();
  });

  test("stops an upload at the next chunk", async () => {
    await addPhoto(device, "clip", generateBytes("clip", 2 * CHUNK_SIZE));
    backend.putChunk.mockClear().mockImplementationOnce(() => device.dispatch(backupDisabled()));
    await device.dispatch(syncCopy());
    expect(backend.putChunk).toHaveBeenCalledTimes(1);
  });

  test("and on again keeps the secret", async () => {
    const secrets = await device.services.secretStore.listSecrets();
    await disableAndSync();
    await device.dispatch(enableBackup());
    expect(await device.services.secretStore.listSecrets()).toEqual(secrets);
  });

  test.each([
    ["deletes it if confirmed", deletionConfirmed, null],
    ["leaves it if declined", copyDetached, expect.objectContaining({ dayIndex: 9 })],
  ])("asks about another device's copy, and %s", async (name, createAction, expectedCopy) => {
    await writeFromOtherDevice();
    await disableAndSync();
    expect(backend.deleteBackup).not.toHaveBeenCalled();

    device.dispatch(createAction());
    await device.dispatch(syncCopy());

    expect(device.select(selectBackupStatus)).toBe("off");
    expect(await device.dispatch(findStoredCopy())).toEqual(expectedCopy);
  });
});
