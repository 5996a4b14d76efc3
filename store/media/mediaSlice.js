import { createSlice } from "@reduxjs/toolkit";
import { journeyLoaded } from "../journey/journeySlice";

/** `revision` increases whenever the media or postcard rows may have changed. */
export const mediaSlice = createSlice({
  name: "media",
  initialState: { revision: 0 },
  reducers: {},
  extraReducers(builder) {
    builder.addCase(journeyLoaded, (state) => {
      state.revision += 1;
    });
  },
});
