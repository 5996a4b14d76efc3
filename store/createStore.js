import { combineReducers, configureStore } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";
import { createPersistedReducer } from "./persistence";
import { SLICE_REDUCERS } from "./slices";

/**
 * Builds and rehydrates the store. Thunks receive `services` as their third argument.
 * Rejects, having written nothing, if the persisted state cannot be read.
 */
export async function createStore(services) {
  const store = configureStore({
    reducer: await createPersistedReducer(
      combineReducers(SLICE_REDUCERS),
      services.keyValueStorage,
    ),
    preloadedState: { capabilities: { hasBilling: Boolean(services.billing) } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole journey on every action in development.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  await new Promise((resolve) => {
    store.persistor = persistStore(store, null, resolve);
  });
  return store;
}
