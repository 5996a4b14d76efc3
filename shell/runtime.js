import { QueryClient } from "@tanstack/react-query";
import { openDatabase } from "../storage/database";
import { createStore } from "../store/createStore";
import { loadJourney } from "../store/journey/challengeThunks";
import { archiveCorruptState } from "../store/persistence";

/** Opens storage and builds the store. Resolves to the runtime: { services, store }. */
export async function createRuntime(baseServices) {
  const database = await openDatabase(await baseServices.openConnection());
  // Queries also read SQLite and assets, so they must not pause while the device is offline.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: "always" }, mutations: { networkMode: "always" } },
  });
  const services = { queryClient, ...baseServices, database };
  const store = await createStore(services);
  await store.dispatch(loadJourney());
  return { services, store };
}

/** Shares one runtime between the UI and headless tasks. A rejected load can be retried. */
export function createRuntimeLoader(createServices) {
  let servicesPromise = null;
  let runtimePromise = null;

  function loadServices() {
    servicesPromise ??= Promise.resolve(createServices());
    return servicesPromise;
  }

  return {
    loadRuntime() {
      runtimePromise ??= loadServices()
        .then(createRuntime)
        .catch((error) => {
          runtimePromise = null;
          throw error;
        });
      return runtimePromise;
    },
    async resetSettings() {
      const { keyValueStorage } = await loadServices();
      await archiveCorruptState(keyValueStorage);
    },
  };
}
