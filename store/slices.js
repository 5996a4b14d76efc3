import { draftSchema, draftSlice } from "./draft/draftSlice";
import { journeySlice } from "./journey/journeySlice";
import { settingsSchema, settingsSlice } from "./settings/settingsSlice";
import { toastSlice } from "./toast/toastSlice";

export const SLICE_REDUCERS = {
  draft: draftSlice.reducer,
  journey: journeySlice.reducer,
  settings: settingsSlice.reducer,
  toast: toastSlice.reducer,
};

/** The slices that redux-persist stores, each with the schema that validates it on load. */
export const PERSISTED_SCHEMAS = {
  draft: draftSchema,
  settings: settingsSchema,
};
