import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

const createNullableField = (schema) => v.optional(v.nullable(schema), null);

const copySchema = v.object({
  keyId: v.string(),
  revision: v.string(),
  title: v.nullable(v.string()),
  dayIndex: v.number(),
  savedOn: v.string(),
});

export const backupSchema = v.object({
  // "deleting" lasts from switching off until the server has confirmed the deletion.
  mode: v.optional(v.picklist(["off", "on", "deleting"]), "off"),
  // Identifies the secret in use. Null until the user has chosen or declined a copy.
  keyId: createNullableField(v.string()),
  // The server revision that this device last wrote, restored or agreed to delete.
  revision: createNullableField(v.string()),
  lastSave: createNullableField(
    v.object({ at: v.string(), challengeId: v.string(), changeCount: v.number() }),
  ),
  // An upload that the server has not acknowledged, and the media sent for it.
  upload: createNullableField(v.object({ writeId: v.string(), mediaIds: v.array(v.string()) })),
  // A copy that this device did not write. Nothing is uploaded or deleted while it is set.
  conflict: createNullableField(copySchema),
  errorCode: createNullableField(v.string()),
  // Media files that an unfinished restore or import may have written.
  stagedPaths: v.optional(v.array(v.string()), []),
  // This device's copies under previous secrets, queued for deletion.
  obsoleteCopies: v.optional(
    v.array(v.object({ keyId: v.string(), revision: v.nullable(v.string()) })),
    [],
  ),
});

const NO_REMOTE_COPY = {
  revision: null,
  lastSave: null,
  upload: null,
  conflict: null,
  errorCode: null,
};

export const backupSlice = createSlice({
  name: "backup",
  initialState: () => v.parse(backupSchema, {}),
  reducers: {
    backupEnabled(state, { payload: keyId }) {
      Object.assign(state, { mode: "on", keyId, errorCode: null });
    },
    backupDisabled(state) {
      Object.assign(state, { mode: "deleting", errorCode: null });
    },
    deletionConfirmed(state) {
      Object.assign(state, { revision: state.conflict.revision, lastSave: null, conflict: null });
    },
    copyDetached(state) {
      Object.assign(state, NO_REMOTE_COPY, { mode: "off" });
    },
    copyMissing(state) {
      Object.assign(state, { revision: null, lastSave: null });
    },
    uploadStarted(state, { payload: upload }) {
      state.upload = upload;
    },
    uploadFinished(state, { payload: { revision, lastSave } }) {
      Object.assign(state, { revision, lastSave, upload: null });
    },
    conflictChanged(state, { payload: conflict }) {
      state.conflict = conflict;
    },
    copyDeclined(state, { payload: keyId }) {
      state.keyId ??= keyId;
      state.conflict = null;
    },
    copyRestored(state, { payload: { keyId, revision } }) {
      state.obsoleteCopies = state.obsoleteCopies.filter((copy) => copy.keyId !== keyId);
      if (state.mode !== "off" && state.keyId !== keyId) {
        state.obsoleteCopies.push({ keyId: state.keyId, revision: state.revision });
      }
      Object.assign(state, NO_REMOTE_COPY, { mode: "on", keyId, revision });
    },
    obsoleteCopyRemoved(state, { payload: keyId }) {
      state.obsoleteCopies = state.obsoleteCopies.filter((copy) => copy.keyId !== keyId);
    },
    syncErrorChanged(state, { payload: errorCode }) {
      state.errorCode = errorCode;
    },
    pathsStaged(state, { payload: paths }) {
      state.stagedPaths = [...new Set([...state.stagedPaths, ...paths])];
    },
    stagedPathsCleared(state) {
      state.stagedPaths = [];
    },
  },
});

export const {
  backupDisabled,
  backupEnabled,
  conflictChanged,
  copyDeclined,
  copyDetached,
  copyMissing,
  copyRestored,
  deletionConfirmed,
  obsoleteCopyRemoved,
  pathsStaged,
  stagedPathsCleared,
  syncErrorChanged,
  uploadFinished,
  uploadStarted,
} = backupSlice.actions;
