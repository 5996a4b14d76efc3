import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

// Each field has a default, so state stored before the field existed still loads.
export const settingsSchema = v.object({
  theme: v.optional(v.picklist(["system", "light", "dark"]), "system"),
  dismissedInvitations: v.optional(v.array(v.string()), []),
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
  },
});

export const { invitationDismissed, themeChanged } = settingsSlice.actions;
export const selectTheme = (state) => state.settings.theme;
