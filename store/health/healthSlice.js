import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

export const healthSettingsSchema = v.object({ isEnabled: v.optional(v.boolean(), false) });

export const healthSettingsSlice = createSlice({
  name: "healthSettings",
  initialState: () => v.parse(healthSettingsSchema, {}),
  reducers: {
    healthSwitched(state, { payload: isEnabled }) {
      state.isEnabled = isEnabled;
    },
  },
});

export const { healthSwitched } = healthSettingsSlice.actions;

const EMPTY_READ = { access: null, date: null, samples: [], decidedSamples: [] };

/** The last read of the health store. It is never persisted. */
export const healthSlice = createSlice({
  name: "health",
  initialState: { ...EMPTY_READ, isSavingDecision: false },
  reducers: {
    healthRead: (state, { payload: result }) => ({ ...state, ...EMPTY_READ, ...result }),
    decisionRequested(state) {
      state.isSavingDecision = true;
    },
    decisionSettled(state, { payload: savedSamples }) {
      state.isSavingDecision = false;
      state.decidedSamples.push(...savedSamples);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(healthSwitched, (state) => ({ ...state, ...EMPTY_READ })),
});

export const { decisionRequested, decisionSettled, healthRead } = healthSlice.actions;
