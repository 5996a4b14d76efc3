import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

const timeSchema = v.pipe(v.string(), v.isoTime());

// Each field has a default, so state stored before the field existed still loads.
export const settingsSchema = v.object({
  theme: v.optional(v.picklist(["system", "light", "dark"]), "system"),
  dismissedInvitations: v.optional(v.array(v.string()), []),
  isGuideMuted: v.optional(v.boolean(), false),
  reminders: v.optional(
    v.object({
      isReminderOn: v.optional(v.boolean(), false),
      reminderTime: v.optional(timeSchema, "08:00"),
      isNudgeOn: v.optional(v.boolean(), false),
      nudgeTime: v.optional(timeSchema, "20:00"),
    }),
    {},
  ),
});

export const settingsSlice = createSlice({
  name: "settings",
  initialState: () => v.parse(settingsSchema, {}),
  reducers: {
    themeChanged(state, { payload: theme }) {
      state.theme = theme;
    },
    invitationDismissed(state, { payload: invitationId }) {
      state.dismissedInvitations.push(invitationId);
    },
    guideMuteToggled(state) {
      state.isGuideMuted = !state.isGuideMuted;
    },
    remindersChanged(state, { payload: changes }) {
      Object.assign(state.reminders, changes);
    },
  },
});

export const { guideMuteToggled, invitationDismissed, remindersChanged, themeChanged } =
  settingsSlice.actions;
export const selectTheme = (state) => state.settings.theme;
export const selectIsGuideMuted = (state) => state.settings.isGuideMuted;
export const selectReminderSettings = (state) => state.settings.reminders;
export const selectAreRemindersOn = ({ settings: { reminders } }) =>
  reminders.isReminderOn || reminders.isNudgeOn;
export const selectDismissedInvitations = (state) => state.settings.dismissedInvitations;
