import { accessSchema, accessSlice } from "./access/accessSlice";
import { backupSchema, backupSlice } from "./backup/backupSlice";
import { draftSchema, draftSlice } from "./draft/draftSlice";
import { feedbackSchema, feedbackSlice } from "./feedback/feedbackSlice";
import { healthSettingsSchema, healthSettingsSlice, healthSlice } from "./health/healthSlice";
import { journeySlice } from "./journey/journeySlice";
import { mediaSlice } from "./media/mediaSlice";
import { settingsSchema, settingsSlice } from "./settings/settingsSlice";
import { skySchema, skySlice } from "./sky/skySlice";
import { toastSlice } from "./toast/toastSlice";

export const SLICE_REDUCERS = {
  access: accessSlice.reducer,
  backup: backupSlice.reducer,
  // Constant: createStore preloads it from the services.
  capabilities: (state = {}) => state,
  draft: draftSlice.reducer,
  feedback: feedbackSlice.reducer,
  health: healthSlice.reducer,
  healthSettings: healthSettingsSlice.reducer,
  journey: journeySlice.reducer,
  media: mediaSlice.reducer,
  settings: settingsSlice.reducer,
  sky: skySlice.reducer,
  toast: toastSlice.reducer,
};

/** The slices that redux-persist stores, each with the schema that validates it on load. */
export const PERSISTED_SCHEMAS = {
  access: accessSchema,
  backup: backupSchema,
  draft: draftSchema,
  feedback: feedbackSchema,
  healthSettings: healthSettingsSchema,
  settings: settingsSchema,
  sky: skySchema,
};
