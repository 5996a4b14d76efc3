import { getStoredState, KEY_PREFIX, persistReducer } from "redux-persist";
import * as v from "valibot";
import StorageError from "../storage/StorageError";
import { PERSISTED_SCHEMAS } from "./slices";

const PERSIST_KEY = "cairnlight";
const PERSIST_VERSION = 1;
export const PERSISTED_STATE_KEY = `${KEY_PREFIX}${PERSIST_KEY}`;

const persistedStateSchema = v.partial(v.looseObject(PERSISTED_SCHEMAS));

async function readPersistedState(storage) {
  try {
    const state = await getStoredState({ key: PERSIST_KEY, storage });
    if (state === undefined) return undefined;
    if (state._persist?.version > PERSIST_VERSION) {
      throw new StorageError(
        "newerVersion",
        `Persisted version ${state._persist.version} exceeds PERSIST_VERSION ${PERSIST_VERSION}`,
      );
    }
    return v.parse(persistedStateSchema, state);
  } catch (cause) {
    if (cause.name !== "SyntaxError" && !v.isValiError(cause)) throw cause;
    throw new StorageError("corruptSettings", `${PERSISTED_STATE_KEY} is not valid`, { cause });
  }
}

/**
 * Reads the persisted state before redux-persist starts. Left to itself, redux-persist responds
 * to a slow, rejected or corrupt read by overwriting storage with the initial state.
 */
export async function createPersistedReducer(reducer, storage) {
  const storedState = await readPersistedState(storage);
  const config = {
    key: PERSIST_KEY,
    version: PERSIST_VERSION,
    storage,
    whitelist: Object.keys(PERSISTED_SCHEMAS),
    timeout: 0,
    getStoredState: async () => storedState,
  };
  return persistReducer(config, reducer);
}

/** Moves corrupt persisted state to a separate key, so that the app starts with defaults. */
export async function archiveCorruptState(storage) {
  const serializedState = await storage.getItem(PERSISTED_STATE_KEY);
  await storage.setItem(`${PERSISTED_STATE_KEY}:corrupt`, serializedState);
  await storage.removeItem(PERSISTED_STATE_KEY);
}
