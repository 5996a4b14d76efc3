import { enableBackup, findStoredCopy, restoreCopy, syncCopy } from "../backup/engine";
import BackendError from "../services/BackendError";
import { createMemorySecretStore } from "./backupServices";
import { startTestBackend } from "./testBackend";
import { createTestRuntime } from "./testRuntime";

export const UNREACHABLE_ERROR = new BackendError("unreachable", "Simulated timeout");

/** Runs the stand-in server for the calling test file and returns factories for its devices. */
export function setUpCloudTests() {
  let server;
  beforeAll(async () => {
    server = await startTestBackend();
  });
  afterAll(() => server.stop());

  /** Each method of the device's `backend` is a mock that calls the real client by default. */
  async function createDevice({ secrets, ...runtimeOptions } = {}) {
    const backend = Object.fromEntries(
      Object.entries(server.backend).map(([name, method]) => [name, jest.fn(method)]),
    );
    const services = { backend, secretStore: createMemorySecretStore(secrets) };
    const device = await createTestRuntime({ ...runtimeOptions, services });
    device.services.queryClient.setQueryDefaults(["backup"], { retryDelay: 0 });
    return device;
  }

  return {
    createDevice,
    getRealBackend: () => server.backend,
    /** A device that has the secrets of `device` and, by default, no journey. */
    async createLinkedDevice(device, runtimeOptions) {
      const secrets = await device.services.secretStore.listSecrets();
      return createDevice({ journey: null, secrets, ...runtimeOptions });
    },
  };
}

export async function enableAndSync(device) {
  await device.dispatch(enableBackup());
  await device.dispatch(syncCopy());
}

export async function restoreStoredCopy(device, preferredSide = "snapshot") {
  const copy = await device.dispatch(findStoredCopy());
  await device.dispatch(restoreCopy({ copy, preferredSide }));
}

export function countWriteRequests({ services: { backend } }) {
  const methods = [backend.putBackup, backend.putChunk, backend.deleteBackup, backend.deleteMedia];
  return methods.flatMap((method) => method.mock.calls).length;
}

/** Lets `mock` succeed `successCount` times, then rejects until the returned function is called. */
export function interruptAfter(mock, successCount) {
  const implementation = mock.getMockImplementation();
  for (let index = 0; index < successCount; index += 1) mock.mockImplementationOnce(implementation);
  mock.mockRejectedValue(UNREACHABLE_ERROR);
  return () => mock.mockClear().mockImplementation(implementation);
}
