import { createSlice } from "@reduxjs/toolkit";
import { journeyLoaded } from "../journey/journeySlice";

/**
 * A cache of { status, items, postcards } by challenge id, read on demand. An entry for an earlier
 * challenge also holds its `challenge` and `days`. A change to an absent entry is ignored, because
 * the next read includes it.
 */
export const mediaSlice = createSlice({
  name: "media",
  initialState: {},
  reducers: {
    mediaRecordsRead(state, { payload: { challengeId, ...records } }) {
      state[challengeId] = { items: [], postcards: [], ...records };
    },
    mediaAdded(state, { payload: item }) {
      state[item.challengeId]?.items.push(item);
    },
    mediaNoteChanged(state, { payload: { challengeId, id, note } }) {
      const item = state[challengeId]?.items.find((candidate) => candidate.id === id);
      if (item) item.note = note;
    },
    mediaDeleted(state, { payload: { challengeId, id } }) {
      const records = state[challengeId];
      if (records) records.items = records.items.filter((item) => item.id !== id);
    },
    postcardRecorded(state, { payload: postcard }) {
      state[postcard.challengeId]?.postcards.push(postcard);
    },
  },
  extraReducers(builder) {
    builder.addCase(journeyLoaded, () => ({}));
  },
});

export const { mediaAdded, mediaDeleted, mediaNoteChanged, mediaRecordsRead, postcardRecorded } =
  mediaSlice.actions;
