import { createSlice } from "@reduxjs/toolkit";

export const toastSlice = createSlice({
  name: "toast",
  initialState: { id: 0, message: null },
  reducers: {
    toastShown: (state, { payload: message }) => ({ id: state.id + 1, message }),
    toastDismissed(state) {
      state.message = null;
    },
  },
});

export const { toastDismissed, toastShown } = toastSlice.actions;
export const selectToast = (state) => state.toast;
