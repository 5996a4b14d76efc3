import { createSlice } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import * as v from "valibot";
import { entitlementSchema } from "../../services/billing";

export const accessSchema = v.object({
  entitlement: v.nullish(entitlementSchema, null),
  paywallShownOn: v.nullish(v.string(), null),
});

export const accessSlice = createSlice({
  name: "access",
  initialState: () => v.parse(accessSchema, {}),
  reducers: {
    entitlementReceived(state, { payload: entitlement }) {
      if (!shallowEqual(state.entitlement, entitlement)) state.entitlement = entitlement;
    },
    paywallShown(state, { payload: date }) {
      state.paywallShownOn = date;
    },
  },
});

export const { entitlementReceived, paywallShown } = accessSlice.actions;
