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

const INITIAL_STATE = { access: null, date: null, samples: [], decidedSamples: [] };

/** The last read of the health store. It is never persisted. */
export const healthSlice = createSlice({
  name: "health",
  initialState: INITIAL_STATE,
  reducers: {
    healthRead: (state, { payload: result }) => ({ ...INITIAL_STATE, ...result }),
    samplesDecided(state, { payload: samples }) {
      state.decidedSamples.push(...samples);
    },
  },
  extraReducers: (builder) => builder.addCase(healthSwitched, () => INITIAL_STATE),
});

export const { healthRead, samplesDecided } = healthSlice.actions;
