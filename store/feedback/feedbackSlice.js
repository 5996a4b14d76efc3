import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

const messageSchema = v.object({
  id: v.string(),
  text: v.string(),
  diagnostics: v.nullable(v.record(v.string(), v.string())),
});

export const feedbackSchema = v.object({
  draftText: v.optional(v.string(), ""),
  queue: v.optional(v.array(messageSchema), []),
});

export const feedbackSlice = createSlice({
  name: "feedback",
  initialState: () => v.parse(feedbackSchema, {}),
  reducers: {
    feedbackDraftChanged(state, { payload: text }) {
      state.draftText = text;
    },
    feedbackQueued(state, { payload: message }) {
      state.queue.push(message);
      state.draftText = "";
    },
    feedbackDelivered(state, { payload: messageId }) {
      state.queue = state.queue.filter(({ id }) => id !== messageId);
    },
  },
});

export const { feedbackDelivered, feedbackDraftChanged, feedbackQueued } = feedbackSlice.actions;
export const selectFeedbackDraft = (state) => state.feedback.draftText;
export const selectFeedbackQueue = (state) => state.feedback.queue;
